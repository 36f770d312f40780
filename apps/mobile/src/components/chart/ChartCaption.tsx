import { chartCaption, type Chart, type ShownFields } from '@downstage/core/charts';
import { GAPS } from '@downstage/core/design';
import { StyleSheet } from 'react-native';
import { Label } from '../ui';

/** What a chart's header says beyond the song's own fields, and where the capo goes. */
export function ChartCaption({ chart, song }: { chart: Chart; song: ShownFields }) {
  const caption = chartCaption(chart, song);
  if (!caption) return null;
  return (
    <Label variant="strong" tone="second" style={styles.caption}>
      {caption}
    </Label>
  );
}

const styles = StyleSheet.create({ caption: { marginBottom: GAPS.medium } });
