import { readChart } from '@downstage/core/charts';
import { render, screen } from '@testing-library/react-native';
import { ChartView } from './ChartView';

test('every kind of line draws on React Native, and a screen reader hears whole words', () => {
  const chart = readChart(
    '{c: Vamp on [G]}\n{soc}\nAn[G]chor [C]down\n{eoc}\n\n{sot}\ne|--3--|\n{eot}\n{sog}\n| G . |',
  );
  render(<ChartView chart={chart} fontSize={20} />);
  expect(screen.getAllByTestId('chart-line')).toHaveLength(6);
  expect(screen.getByLabelText('Anchor down')).toBeTruthy();
});

test('a chart that fails to draw shows as plain text', () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const chart = readChart('An[G]chor [C]down');
  Object.defineProperty(chart.lines[0], 'inChorus', {
    get() {
      throw new Error('cannot draw');
    },
  });
  render(<ChartView chart={chart} fontSize={20} />);
  expect(screen.getByText('An[G]chor [C]down')).toBeTruthy();
  reported.mockRestore();
});
