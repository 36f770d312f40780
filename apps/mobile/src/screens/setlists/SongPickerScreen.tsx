import { useLibrary } from '@downstage/client/library';
import { useSetlistPlan, useSongPicker, type PlannedSetlist } from '@downstage/client/setlists';
import { useSongSearch } from '@downstage/client/songs';
import { GAPS } from '@downstage/core/design';
import { usePreventRemove } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SongList } from '../../components/songs/SongList';
import {
  Button,
  IconButton,
  Label,
  Page,
  PageScroll,
  PushedHeader,
  SearchField,
  StateCard,
} from '../../components/ui';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionBar } from './ActionBar';
import { MissingSetlist } from './MissingSetlist';
import { PickerRow } from './picker/PickerRow';

function EmptyLibrary() {
  const navigation = useStackNavigation();
  return (
    <PageScroll>
      <StateCard
        icon={Music}
        title="Your library is empty"
        message="Write a song here, or bring in your songbook from the Import tab."
      >
        <Button kind="solid" label="Add song" onPress={() => navigation.navigate('SongEditor', {})} />
      </StateCard>
    </PageScroll>
  );
}

function Picker({ planned }: { planned: PlannedSetlist }) {
  const navigation = useStackNavigation();
  const picker = useSongPicker(planned, navigation.goBack);
  const [query, setQuery] = useState('');
  const search = useSongSearch(query);
  const hasPicked = picker.pickedIds.length > 0;

  usePreventRemove(hasPicked, ({ data }) => {
    void picker.mayLeave().then((may) => may && navigation.dispatch(data.action));
  });

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <SongList
        search={search}
        resetKey={query}
        renderSong={(songId, lyricQuery) => (
          <PickerRow
            songId={songId}
            lyricQuery={lyricQuery}
            {...picker.marksFor(songId)}
            onToggle={picker.toggle}
          />
        )}
      />
      <ActionBar>
        {hasPicked && <IconButton icon={X} label="Clear selection" kind="filled" onPress={picker.clear} />}
        <Label variant="hint" tone="second" figures style={styles.summary}>
          {hasPicked ? picker.summary : 'Tick songs in the order that you’ll play them.'}
        </Label>
        <Button
          kind="solid"
          label={picker.addLabel}
          disabled={!hasPicked}
          busy={picker.saving}
          onPress={picker.add}
        />
      </ActionBar>
    </>
  );
}

export function SongPickerScreen({ route }: ScreenProps<'SongPicker'>) {
  const planned = useSetlistPlan(route.params.setlistId);
  const hasSongs = useLibrary(({ catalogue }) => catalogue.length > 0);
  if (!planned) return <MissingSetlist />;
  return (
    <Page>
      <PushedHeader title="Add songs" />
      {hasSongs ? <Picker planned={planned} /> : <EmptyLibrary />}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GAPS.page, paddingBottom: GAPS.small },
  summary: { flex: 1 },
});
