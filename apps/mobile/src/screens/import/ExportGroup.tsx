import { useLibraryExport } from '@downstage/client/exporting';
import { GAPS } from '@downstage/core/design';
import { EXPORT_CHOICES, exportNote } from '@downstage/core/exporting';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Group, Label, Row } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { usePalette } from '../../theme';

export function ExportGroup() {
  const { shareSheet } = useDevice();
  const { songCount, underWay, exportAs } = useLibraryExport(shareSheet.shareFile);
  const { accent } = usePalette();
  return (
    <View style={styles.block}>
      <Group label="Export">
        {EXPORT_CHOICES.map(({ format, title, hint }) => (
          <Row
            key={format}
            icon={Share}
            title={title}
            hint={hint}
            disabled={songCount === 0 || underWay !== null}
            onPress={() => exportAs(format)}
          >
            {underWay === format && <ActivityIndicator color={accent} aria-label="Exporting" />}
          </Row>
        ))}
      </Group>
      <Label variant="small" tone="third" style={styles.note}>
        {exportNote(songCount)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: GAPS.small }, note: { paddingHorizontal: GAPS.tight } });
