import { useAgenda } from '@downstage/client/setlists';
import type { Setlist } from '@downstage/core/records';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton, MenuSheet, Page, TabHeader } from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';
import { Agenda } from './list/Agenda';
import { SetlistRow } from './list/SetlistRow';
import { NewSetlistSheet } from './sheets/DetailsSheet';
import { useSetlistMenu } from './useSetlistMenu';
import { useSheet } from './useSheet';

export function SetlistsScreen() {
  const navigation = useStackNavigation();
  const openEditor = (setlistId: string) => navigation.navigate('SetlistEditor', { setlistId });
  const { copy, actionsFor } = useSetlistMenu({ onCopied: openEditor });
  const hasSetlists = useAgenda().length > 0;
  const menu = useSheet<Setlist>();
  const creation = useSheet<true>();
  const create = () => creation.open(true);

  return (
    <Page>
      <TabHeader title="Setlists">
        {hasSetlists && <IconButton icon={Plus} label="New setlist" kind="solid" onPress={create} />}
      </TabHeader>
      <Agenda
        emptyAction={<Button kind="solid" label="New setlist" icon={Plus} onPress={create} />}
        renderRow={(setlist, isPast) => (
          <SetlistRow setlistId={setlist.id} isPast={isPast} onPress={() => openEditor(setlist.id)}>
            {isPast && (
              <IconButton
                icon={Copy}
                label={`Copy ${setlist.name}`}
                tone="second"
                onPress={() => copy(setlist)}
              />
            )}
            <IconButton
              icon={Ellipsis}
              label={`More for ${setlist.name}`}
              tone="second"
              onPress={() => menu.open(setlist)}
            />
          </SetlistRow>
        )}
      />
      {menu.subject && (
        <MenuSheet {...menu.control} title={menu.subject.name} actions={actionsFor(menu.subject)} />
      )}
      <NewSetlistSheet key={creation.opening} {...creation.control} songIds={[]} onCreated={openEditor} />
    </Page>
  );
}
