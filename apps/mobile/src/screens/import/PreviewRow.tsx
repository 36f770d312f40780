import { CORNERS, GAPS } from '@downstage/core/design';
import type { PreviewItem } from '@downstage/core/importing';
import { memo } from 'react';
import { View } from 'react-native';
import { KeyTile } from '../../components/songs/KeyTile';
import { Label } from '../../components/ui';
import { themedStyles } from '../../theme';
import { GROUP_TONES } from './CountCards';

export const PreviewRow = memo(function PreviewRow({ item }: { item: PreviewItem }) {
  const styles = useStyles();
  if (item.type === 'heading')
    return (
      <Label variant="kicker" tone="third" role="heading" style={styles.heading}>
        {item.text}
      </Label>
    );

  if (item.type === 'remark')
    return (
      <View accessible testID={`import-${item.group}`} style={[styles.remark, styles[item.group]]}>
        <Label variant="label" tone={GROUP_TONES[item.group]}>
          {item.place}
        </Label>
        <Label variant="hint">{item.message}</Label>
      </View>
    );

  return (
    <View accessible testID="import-songs" style={styles.song}>
      <KeyTile name={item.songKey} size={40} />
      <View style={styles.words}>
        <Label variant="strong" numberOfLines={1} style={styles.start}>
          {item.title}
        </Label>
        {item.details !== '' && (
          <Label variant="small" tone="second" numberOfLines={1} style={styles.start}>
            {item.details}
          </Label>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  heading: { paddingHorizontal: GAPS.tight, paddingTop: GAPS.large, paddingBottom: GAPS.hair },
  remark: { gap: GAPS.hair, marginTop: 6, padding: GAPS.medium, borderRadius: CORNERS.field },
  errors: { backgroundColor: palette.redWash },
  warnings: { backgroundColor: palette.amberWash },
  skipped: { backgroundColor: palette.quietFill },
  song: { flexDirection: 'row', alignItems: 'center', gap: GAPS.medium, paddingVertical: 6 },
  words: { flex: 1, gap: GAPS.hair },
  start: { textAlign: 'left' },
}));
