import { useClient } from '@downstage/client';
import { useUser } from '@downstage/client/account';
import { useSetting } from '@downstage/client/settings';
import Footprints from 'lucide-react-native/icons/footprints';
import Guitar from 'lucide-react-native/icons/guitar';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { DropboxRow } from '../../components/cloud/DropboxRow';
import { Group, Page, PageScroll, Row, TabHeader, Toggle } from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';
import { ScrollSpeedRow } from './ScrollSpeedRow';
import { SyncCard } from './SyncCard';

export function SettingsScreen() {
  const { settings, notices } = useClient();
  const navigation = useStackNavigation();
  return (
    <Page>
      <TabHeader title="Settings" />
      <PageScroll>
        <SyncCard />
        <Group label="On stage">
          <ScrollSpeedRow />
          <Row icon={Guitar} title="Show chords" hint="Turn off to read only the words">
            <Toggle
              label="Show chords"
              value={useSetting('showChords')}
              onChange={(showChords) => void notices.attempt(settings.change({ showChords }))}
            />
          </Row>
          <Row
            icon={Footprints}
            title="Pedal"
            hint="Choose what each pedal does"
            onPress={() => navigation.navigate('PedalSettings')}
          />
        </Group>
        <Group label="Your library">
          <Row
            icon={UserRound}
            title="Account"
            hint={useUser()?.email ?? 'Not signed in'}
            onPress={() => navigation.navigate('Account')}
          />
          <DropboxRow />
          <Row
            icon={Trash}
            title="Recently deleted"
            hint="Restore songs and setlists"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Group>
      </PageScroll>
    </Page>
  );
}
