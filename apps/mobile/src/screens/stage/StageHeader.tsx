import { pdfPlaceOf, type StageState } from '@downstage/client/stage';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { pageLabel } from '@downstage/core/media';
import { tempoLabel } from '@downstage/core/songs';
import { pageKey, pageTitle, pdfPageNumber, placeLabel, shownPage } from '@downstage/core/stage';
import { dotted } from '@downstage/core/text';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, Label, Touchable } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme';
import { FlashPill } from './FlashPill';
import { useStage, useStageState } from './StageContext';
import { useStageLayout } from './useStageLayout';

/** Beyond this, the system's text size would take the song's room. The words themselves follow it fully. */
const MOST_FONT_SCALE = 1.4;

function detailsOf(state: StageState): string {
  const page = shownPage(state);
  if (page.type === 'break') return '';
  const pdf = pdfPlaceOf(state, page.id);
  const pdfPage =
    page.showsPdf && pdf.count !== null && pdf.count > 1 && pageLabel(pdfPageNumber(pdf), pdf.count);
  return dotted(tempoLabel(page.song), placeLabel(state) ?? page.song.artist, pdfPage);
}

const ZoomCorner = memo(function ZoomCorner({ way }: { way: 'in' | 'out' }) {
  const styles = useStyles();
  const stage = useStage();
  return (
    <Touchable
      aria-label={`Zoom ${way}`}
      onPress={() => stage.zoom(way === 'in' ? 1 : -1)}
      style={[styles.corner, styles[way]]}
    >
      <Glyph icon={way === 'in' ? ZoomIn : ZoomOut} tone="third" />
    </Touchable>
  );
});

/** Its corners zoom, as do those of the song below, so no tap meant for zoom can leave the stage. */
export const StageHeader = memo(function StageHeader() {
  const styles = useStyles();
  const page = useStageState(shownPage);
  const details = useStageState(detailsOf);
  const { isTablet } = useStageLayout();
  const key = pageKey(page);
  const title = page.type === 'break' ? 'Break' : pageTitle(page);
  useAnnouncement(title);
  return (
    <View testID="stage-header" style={styles.header}>
      <Label
        variant={isTablet ? 'hero' : 'lead'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        style={styles.centred}
      >
        {title}
      </Label>
      {!!(key || details) && (
        <Label
          variant={isTablet ? 'strong' : 'label'}
          tone="second"
          figures
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          style={styles.centred}
        >
          <Label variant={isTablet ? 'lead' : 'strong'} tone="green" maxFontSizeMultiplier={MOST_FONT_SCALE}>
            {key}
          </Label>
          {key && details ? ` · ${details}` : details}
        </Label>
      )}
      {page.type === 'song' && (
        <>
          <ZoomCorner way="out" />
          <ZoomCorner way="in" />
        </>
      )}
      <FlashPill />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  header: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: TOUCH_TARGET,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.line,
  },
  centred: { textAlign: 'center' },
  corner: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '30%',
    justifyContent: 'center',
    paddingHorizontal: GAPS.large,
  },
  out: { left: 0, alignItems: 'flex-start' },
  in: { right: 0, alignItems: 'flex-end' },
}));
