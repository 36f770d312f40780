import { pdfPlaceOf } from '@downstage/client/stage';
import { pdfPageNumber, shownPage, turnPaper, zoomedPaper } from '@downstage/core/stage';
import { memo, useEffect, useImperativeHandle, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { PdfPages } from '../../../components/media/PdfPages';
import type { ChartReader } from '../reading/useChartReading';
import { useScroller } from '../reading/useScroller';
import { useStage, useStageState } from '../StageContext';

interface PdfPageProps {
  pageId: string;
  pdfId: string;
  zoom: number;
  reader: RefObject<ChartReader | null>;
}

/** Zooms by giving the viewer more room, which scrolls. The pedal reads down a page before turning it. */
export const PdfPage = memo(function PdfPage({ pageId, pdfId, zoom, reader }: PdfPageProps) {
  const stage = useStage();
  const page = useStageState((state) => pdfPageNumber(pdfPlaceOf(state, pageId)));
  const showsMessage = useStageState((state) => pdfPlaceOf(state, pageId).count === 0);
  const isShown = useStageState((state) => shownPage(state).id === pageId);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const paper = zoomedPaper(frame, showsMessage ? 1 : zoom);
  const down = useScroller();
  const across = useRef<ScrollView>(null);

  useEffect(() => {
    if (down.restingOffset() > 0) down.jumpTo(0);
  }, [down, page, isShown]);

  useImperativeHandle(isShown ? reader : null, () => ({
    turn(direction) {
      const offset = turnPaper(down.restingOffset(), direction, frame, paper);
      if (offset !== null) down.glideTo(offset);
      return offset !== null;
    },
    linesToScroll: () => 0,
  }));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={across}
        horizontal
        scrollEnabled={paper.width > frame.width}
        // Centred, the first thing to leave the screen is the page's margins.
        onContentSizeChange={(width) =>
          across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
        }
      >
        <Animated.ScrollView
          ref={down.ref}
          testID="stage-scroll"
          scrollsToTop={false}
          alwaysBounceVertical={false}
          scrollEventThrottle={1}
          style={{ width: paper.width, height: frame.height }}
        >
          <View style={paper}>
            <PdfPages
              attachmentId={pdfId}
              page={page}
              onPageCount={(count) => stage.notePdfPageCount(pageId, count)}
            />
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});
