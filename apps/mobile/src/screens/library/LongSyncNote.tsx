import { useLongSync } from '@downstage/client/sync';
import { GAPS } from '@downstage/core/design';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { Banner, ProgressBar } from '../../components/ui';

export function LongSyncNote() {
  const sync = useLongSync();
  if (!sync) return null;
  return (
    <View style={styles.note}>
      <Banner tone="green" icon={RefreshCw} text={sync.label} />
      {sync.fraction !== null && <ProgressBar fraction={sync.fraction} label="Sync progress" />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: GAPS.small, paddingHorizontal: GAPS.page, paddingBottom: GAPS.medium },
});
