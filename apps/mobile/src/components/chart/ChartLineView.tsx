import { directionOf, lineText, type ChartLine, type LyricLine } from '@downstage/core/charts';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { LyricLineView } from './LyricLineView';
import type { ChartStyles } from './useChartStyles';

function drawContent(line: Exclude<ChartLine, LyricLine>, styles: ChartStyles) {
  if (line.kind === 'blank') return null;
  if (line.kind === 'tab') {
    // Gesture Handler's scroll view, so that sliding a wide tab is not also a swipe to the next song.
    return (
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <Text allowFontScaling={false} style={styles.tab}>
          {line.text}
        </Text>
      </ScrollView>
    );
  }
  const style = [styles[line.kind], directionOf(lineText(line)) === 'rtl' && styles.rightToLeft];
  if ('text' in line) {
    return (
      <Text role="heading" allowFontScaling={false} style={style}>
        {line.text}
      </Text>
    );
  }
  return (
    <Text allowFontScaling={false} style={[style, line.isSmallPrint && styles.smallPrint]}>
      {line.spans.map(({ text, isChord }, index) => (
        <Text key={index} style={isChord && styles.inlineChord}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

interface ChartLineViewProps {
  line: ChartLine;
  sureColumns: number;
  styles: ChartStyles;
}

export const ChartLineView = memo(function ChartLineView({ line, sureColumns, styles }: ChartLineViewProps) {
  const frame = {
    testID: 'chart-line',
    style: [line.kind === 'blank' ? styles.blank : styles.line, line.inChorus && styles.chorus],
  };
  return line.kind === 'lyric' ? (
    <LyricLineView line={line} sureColumns={sureColumns} styles={styles} {...frame} />
  ) : (
    <View {...frame}>{drawContent(line, styles)}</View>
  );
});
