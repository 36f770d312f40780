import { useSetting } from '@downstage/client/settings';
import { useChart } from '@downstage/client/transposing';
import { CORNERS, GAPS } from '@downstage/core/design';
import { pixelsPerSecond, type SongPage, type StagePage } from '@downstage/core/stage';
import { memo, type RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ChartCaption } from '../../../components/chart/ChartCaption';
import { ChartView } from '../../../components/chart/ChartView';
import { chartLineHeight } from '../../../components/chart/metrics';
import { Label } from '../../../components/ui';
import { themedStyles } from '../../../theme';
import { ChartDriver } from '../reading/ChartDriver';
import { useChartReading, type ChartReader } from '../reading/useChartReading';
import { useStage } from '../StageContext';
import { useStageLayout } from '../useStageLayout';
import { UpNext } from './UpNext';

interface ChartPageProps {
  page: SongPage;
  next?: StagePage;
  reader: RefObject<ChartReader | null>;
}

const ChartEnd = memo(function ChartEnd({ isListed, next }: { isListed: boolean; next?: StagePage }) {
  const styles = useStyles();
  if (!next && !isListed) return null;
  return (
    <View style={styles.end}>
      {next ? (
        <UpNext heading={isListed ? 'Next' : 'Then back to'} page={next} />
      ) : (
        <Label variant="lead" tone="second">
          That was the last song.
        </Label>
      )}
    </View>
  );
});

export const ChartPage = memo(function ChartPage({ page, next, reader }: ChartPageProps) {
  const styles = useStyles();
  const { song, listed } = page;
  const { stopScrolling } = useStage();
  const { wordsSize, margin, pageWidth } = useStageLayout();
  const chart = useChart(song, listed?.item);
  const lineHeight = chartLineHeight(wordsSize) * useWindowDimensions().fontScale;
  const reading = useChartReading(chart, lineHeight * song.zoomScale);
  const defaultSpeed = useSetting('defaultScrollSpeed');
  const rate = pixelsPerSecond(song.scrollSpeed ?? defaultSpeed, lineHeight, song.zoomScale);

  return (
    <>
      <View ref={reading.views.frame} collapsable={false} style={styles.frame}>
        <Animated.ScrollView
          ref={reading.scroller.ref}
          testID="stage-scroll"
          indicatorStyle="white"
          // On iOS a tap that strays from a zoom corner onto the status bar would lose the player's place.
          scrollsToTop={false}
          onScrollBeginDrag={stopScrolling}
          {...reading.scrollProps}
        >
          <View
            ref={reading.views.content}
            collapsable={false}
            style={[styles.content, { paddingHorizontal: margin }]}
          >
            {!!listed?.item.note && (
              <View style={styles.note}>
                <Label variant="lead" tone="amber">
                  {listed.item.note}
                </Label>
              </View>
            )}
            <ChartCaption chart={chart} song={song} />
            <ChartView
              ref={reading.views.chart}
              chart={chart}
              fontSize={wordsSize * song.zoomScale}
              width={pageWidth}
              lineLimit={reading.lineLimit}
            />
            {chart.lines.length === 0 && (
              <Label variant="hero" tone="second">
                This song has no lyrics.
              </Label>
            )}
            {reading.lineLimit >= chart.lines.length && <ChartEnd isListed={listed !== null} next={next} />}
          </View>
        </Animated.ScrollView>
      </View>
      <ChartDriver pageId={page.id} reading={reading} rate={rate} reader={reader} />
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1 },
  content: { paddingTop: GAPS.large, paddingBottom: GAPS.wide },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginBottom: GAPS.medium,
    paddingHorizontal: GAPS.medium,
    paddingVertical: GAPS.small,
    borderRadius: CORNERS.field,
    backgroundColor: palette.amberWash,
  },
  end: { marginTop: GAPS.section },
}));
