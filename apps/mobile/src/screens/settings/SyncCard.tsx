import { useClient } from '@downstage/client';
import { useUser } from '@downstage/client/account';
import { useSyncStatus } from '@downstage/client/sync';
import { GAPS } from '@downstage/core/design';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Glyph, Label, Tile } from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';

const LOOKS = {
  good: { icon: CloudCheck, tone: 'green' },
  waiting: { icon: CloudUpload, tone: 'amber' },
  bad: { icon: CloudAlert, tone: 'red' },
} as const;

const REFUSALS_SHOWN = 5;

export function SyncCard() {
  const { sync } = useClient();
  const navigation = useStackNavigation();
  const user = useUser();
  const status = useSyncStatus();
  return (
    <Card>
      <View style={styles.status}>
        <Tile green={status.tone === 'good'}>
          <Glyph {...LOOKS[status.tone]} size={24} />
        </Tile>
        <View style={styles.words}>
          <Label variant="lead">{status.title}</Label>
          <Label variant="hint" tone="second">
            {status.detail}
          </Label>
          {user && (
            <Label variant="small" tone="third">
              {status.lastSync}
            </Label>
          )}
        </View>
      </View>
      {user &&
        status.refused
          .slice(0, REFUSALS_SHOWN)
          .map(({ id, name, message }) => <Banner key={id} text={`“${name}”: ${message}`} />)}
      {user ? (
        <Button kind="solid" icon={RefreshCw} label="Sync now" busy={status.syncing} onPress={sync.syncNow} />
      ) : (
        <Button kind="solid" label="Sign in" onPress={() => navigation.navigate('Account')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: GAPS.medium },
  words: { flex: 1, gap: GAPS.hair },
});
