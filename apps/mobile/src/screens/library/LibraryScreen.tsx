import { useClient } from '@downstage/client';
import { useLibrary } from '@downstage/client/library';
import { useSongSearch } from '@downstage/client/songs';
import { GAPS } from '@downstage/core/design';
import { countOf } from '@downstage/core/text';
import { EMPTY_STATES } from '@downstage/core/wording';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SongList } from '../../components/songs/SongList';
import {
  Button,
  Chip,
  IconButton,
  Label,
  Page,
  PageScroll,
  SearchField,
  StateCard,
  TabHeader,
} from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';
import { LibraryRow } from './LibraryRow';
import { LongSyncNote } from './LongSyncNote';

const SORTS = [
  ['title', 'Title'],
  ['artist', 'Artist'],
  ['key', 'Key'],
] as const;

const renderSong = (songId: string, lyricQuery: string | null) => (
  <LibraryRow songId={songId} lyricQuery={lyricQuery} />
);

function SearchableSongs() {
  const [query, setQuery] = useState('');
  const { settings, notices } = useClient();
  // Held here as well, so that the list still sorts when the choice cannot be saved.
  const [sort, setSort] = useState(settings.store.getState().librarySort);
  const search = useSongSearch(query, sort);

  function sortBy(librarySort: typeof sort) {
    setSort(librarySort);
    void notices.attempt(settings.change({ librarySort }));
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChangeText={setQuery} />
        <View style={styles.sorts} role="radiogroup" aria-label="Sort by">
          {SORTS.map(([value, label]) => (
            <Chip key={value} label={label} selected={sort === value} onPress={() => sortBy(value)} />
          ))}
          {query.trim() !== '' && (
            <Label variant="small" tone="third" figures style={styles.count}>
              {countOf(search.ids.length, 'match', 'matches')}
            </Label>
          )}
        </View>
      </View>
      <SongList search={search} resetKey={`${sort} ${query}`} renderSong={renderSong} />
    </>
  );
}

export function LibraryScreen() {
  const navigation = useStackNavigation();
  const count = useLibrary(({ complete, catalogue }) => (complete ? catalogue.length : null));
  const addSong = () => navigation.navigate('SongEditor', {});
  return (
    <Page>
      <TabHeader title="Library" above={count ? countOf(count, 'song') : undefined}>
        {count !== 0 && <IconButton kind="solid" icon={Plus} label="Add song" onPress={addSong} />}
      </TabHeader>
      <LongSyncNote />
      {count === 0 ? (
        <PageScroll>
          <StateCard icon={Music} {...EMPTY_STATES.library}>
            <Button kind="solid" icon={Plus} label="Add song" onPress={addSong} />
            <Button
              icon={FolderInput}
              label="Import"
              onPress={() => navigation.navigate('Tabs', { screen: 'Import' })}
            />
          </StateCard>
        </PageScroll>
      ) : (
        <SearchableSongs />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: GAPS.tight, paddingHorizontal: GAPS.page },
  sorts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAPS.small },
  count: { marginLeft: 'auto' },
});
