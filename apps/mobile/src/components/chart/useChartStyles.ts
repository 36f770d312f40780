import { GAPS, PHONE_TEXT, type Palette } from '@downstage/core/design';
import { useMemo } from 'react';
import { I18nManager, Platform, StyleSheet } from 'react-native';
import { usePalette } from '../../theme';
import { chartLineHeight } from './metrics';

const MONOSPACED = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

function chartStyles(palette: Palette, fontSize: number, smallPrintSize: number) {
  const sized = (scale: number) => ({
    fontSize: fontSize * scale,
    lineHeight: chartLineHeight(fontSize * scale),
  });
  return StyleSheet.create({
    line: { paddingBottom: fontSize * 0.25 },
    chorus: { paddingStart: GAPS.medium, borderStartWidth: 3, borderStartColor: palette.accent },
    blank: { height: fontSize * 0.7 },
    // Words rest on the foot of their row, so a row without chords takes no room for any.
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
    backwardRow: { flexDirection: 'row-reverse' },
    words: { ...sized(1), maxWidth: '100%', color: palette.text },
    // Keeps a chord closer to its own words than to the row above.
    underChord: { paddingTop: fontSize * 0.15 },
    rightToLeft: { writingDirection: 'rtl', textAlign: I18nManager.getConstants().isRTL ? 'left' : 'right' },
    chord: { fontSize: fontSize * 0.88, fontWeight: '700', color: palette.greenText },
    cue: { fontSize: fontSize * 0.8, fontStyle: 'italic', color: palette.amberText },
    heading: { ...sized(0.72), fontWeight: '700', letterSpacing: 0.6, color: palette.secondText },
    comment: { ...sized(0.8), fontStyle: 'italic', color: palette.secondText },
    smallPrint: sized(Math.min(smallPrintSize / fontSize, 0.8)),
    inlineChord: { fontStyle: 'normal', fontWeight: '700', color: palette.greenText },
    grid: { ...sized(0.8), fontFamily: MONOSPACED, color: palette.text },
    tab: { ...sized(0.65), fontFamily: MONOSPACED, color: palette.text },
  });
}

export type ChartStyles = ReturnType<typeof chartStyles>;

/**
 * The system's text size is applied here, and every text turns `allowFontScaling` off. Android scales
 * larger sizes less, which would crowd the rows and put auto-scroll's line height out.
 */
export function useChartStyles(fontSize: number, fontScale: number): ChartStyles {
  const palette = usePalette();
  return useMemo(
    () => chartStyles(palette, fontSize * fontScale, PHONE_TEXT.body * fontScale),
    [palette, fontSize, fontScale],
  );
}
