import { groupWords, lineText, type Direction, type LyricLine, type Segment } from '@downstage/core/charts';
import { I18nManager, Text, View, type ViewProps } from 'react-native';
import type { ChartStyles } from './useChartStyles';

const HARD_SPACE = '\u00a0';
const CHORD_GAP = HARD_SPACE.repeat(2);
const LONGEST_NAME = 14;
const RIGHT_TO_LEFT_MARK = '\u200f';

const keptLeftToRight = (chord: string) => `\u202a${chord}\u202c`;

interface LyricLineViewProps extends ViewProps {
  line: LyricLine;
  sureColumns: number;
  styles: ChartStyles;
}

/** A chord and its words are two rows of one text, so they cannot drift apart and take a single view. */
export function LyricLineView({ line, sureColumns, styles, style, ...view }: LyricLineViewProps) {
  const { direction, hasText, words } = groupWords(line, sureColumns);

  const rowStyle = (runs: Direction) => [
    styles.row,
    (runs === 'rtl') !== I18nManager.getConstants().isRTL && styles.backwardRow,
  ];

  /** At the largest zooms a long name would not fit the page. It shrinks, since it cannot be read in halves. */
  function chordStyle(name: string) {
    const fontSize = (styles.words.fontSize * sureColumns) / Math.min(name.length, LONGEST_NAME);
    return [styles.chord, fontSize < styles.chord.fontSize && !name.includes(' ') && { fontSize }];
  }

  function drawSegment({ above, isCue, text }: Segment, runs: Direction, key: number) {
    const mark = runs === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
    const name = mark && !isCue ? keptLeftToRight(above ?? '') : above;
    // An ordinary space would hang outside right-aligned text, and part no words.
    const sung = mark ? text.replace(/ $/, HARD_SPACE) : text;
    return (
      <Text
        key={key}
        allowFontScaling={false}
        style={[styles.words, above !== null && styles.underChord, runs === 'rtl' && styles.rightToLeft]}
      >
        {above !== null && (
          <Text testID="chord" style={isCue ? styles.cue : chordStyle(above)}>
            {`${mark}${name}${CHORD_GAP}${hasText ? '\n' : ''}`}
          </Text>
        )}
        {hasText && mark + (sung || HARD_SPACE)}
      </Text>
    );
  }

  return (
    <View accessible aria-label={lineText(line) || undefined} style={[style, rowStyle(direction)]} {...view}>
      {words.map(({ direction: runs, segments }, index) =>
        segments.length === 1 && segments[0] ? (
          drawSegment(segments[0], runs, index)
        ) : (
          <View key={index} style={rowStyle(runs)}>
            {segments.map((segment, position) => drawSegment(segment, runs, position))}
          </View>
        ),
      )}
    </View>
  );
}
