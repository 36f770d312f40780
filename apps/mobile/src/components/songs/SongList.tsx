import type { SongSearch } from '@downstage/client/songs';
import { GAPS } from '@downstage/core/design';
import { EMPTY_STATES } from '@downstage/core/wording';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StateCard } from '../ui';
import { useSongRowHeight } from './SongRow';

interface SongListProps {
  search: SongSearch;
  /** The list returns to its top when this changes. */
  resetKey: string;
  /** Draws a SongRow. */
  renderSong: (songId: string, lyricQuery: string | null) => ReactElement;
}

/** A keystroke then changes the rows' text, which costs far less than making new rows. */
const placeAsKey = (_id: string, index: number) => String(index);

/** Every list has at least a header, a search field and a bar around it. */
const LEAST_AROUND_LIST = 160;

function NoMatches() {
  return (
    <View style={styles.empty}>
      <StateCard icon={SearchX} {...EMPTY_STATES.search} />
    </View>
  );
}

export function SongList({ search, resetKey, renderSong }: SongListProps) {
  const list = useRef<FlatList<string>>(null);
  const rowHeight = useSongRowHeight();
  const rowsOnScreen = Math.ceil((useWindowDimensions().height - LEAST_AROUND_LIST) / rowHeight);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  // After a keystroke the first screenful is drawn at once, and the rows below it a moment later.
  const trailing = useDeferredValue(search);
  function renderRow(songId: string, index: number) {
    const trailingId = index >= rowsOnScreen && trailing.ids[index];
    return trailingId
      ? renderSong(trailingId, trailing.lyricQueryFor(index))
      : renderSong(songId, search.lyricQueryFor(index));
  }

  return (
    <FlatList
      ref={list}
      testID="song-list"
      aria-busy={!search.settled}
      data={search.ids}
      keyExtractor={placeAsKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialNumToRender={rowsOnScreen}
      windowSize={3}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={search.settled ? NoMatches : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: GAPS.large }, empty: { padding: GAPS.page } });
