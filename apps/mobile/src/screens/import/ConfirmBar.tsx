import { useConfirmLabel, useImport } from '@downstage/client/importing';
import { GAPS } from '@downstage/core/design';
import { View } from 'react-native';
import { Banner, Button, ProgressBar } from '../../components/ui';
import { themedStyles } from '../../theme';

export function ConfirmBar({ onConfirm }: { onConfirm: () => void }) {
  const styles = useStyles();
  const label = useConfirmLabel();
  const { activity, progress, failure } = useImport((state) => state);
  const saving = activity === 'saving';
  return (
    <View style={styles.bar}>
      {failure !== null && <Banner text={failure} />}
      {saving && <ProgressBar fraction={progress} label="Songs saved" />}
      <Button
        kind="solid"
        large
        label={saving ? 'Importing' : (label ?? 'Nothing to import')}
        busy={activity !== null}
        disabled={label === null}
        onPress={onConfirm}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: GAPS.medium,
    paddingHorizontal: GAPS.page,
    paddingVertical: GAPS.medium,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
