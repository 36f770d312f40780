import { ErrorBoundary } from '@downstage/client';
import { plainText, type Chart } from '@downstage/core/charts';
import { memo, type Ref } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { READING_WIDTH } from '../../theme';
import { ChartLineView } from './ChartLineView';
import { columnsSureToFit } from './metrics';
import { useChartStyles } from './useChartStyles';

interface ChartViewProps {
  chart: Chart;
  /** The size of the words, zoom included. */
  fontSize: number;
  /** The width of the scroll view, where that is not an ordinary page's. */
  width?: number;
  /** Draws only this many lines. Raising it leaves those already drawn alone. */
  lineLimit?: number;
  /** A view with one child for each line drawn, so a line's position can be measured. */
  ref?: Ref<View>;
}

/** A chart, for the inside of a scroll view. If it fails to draw, it shows as plain text. */
export const ChartView = memo(function ChartView({ chart, fontSize, width, lineLimit, ref }: ChartViewProps) {
  const screen = useWindowDimensions();
  const sureColumns = columnsSureToFit(
    width ?? Math.min(screen.width, READING_WIDTH),
    fontSize * screen.fontScale,
  );
  const styles = useChartStyles(fontSize, screen.fontScale);
  const lines = chart.lines.slice(0, lineLimit);

  const drawPlainly = () =>
    lines.map((line, index) => (
      <Text key={index} allowFontScaling={false} style={styles.words}>
        {plainText(line) || ' '}
      </Text>
    ));

  return (
    <View ref={ref} collapsable={false} testID="chart">
      <ErrorBoundary fallback={drawPlainly}>
        {lines.map((line, index) => (
          <ChartLineView key={index} line={line} sureColumns={sureColumns} styles={styles} />
        ))}
      </ErrorBoundary>
    </View>
  );
});
