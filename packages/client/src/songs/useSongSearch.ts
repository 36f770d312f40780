import { matchingLine, matchNames, sortSongs, type SongSort } from '@downstage/core/library';
import { foldText } from '@downstage/core/text';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from '../context';
import { useLibrary, useSong } from '../library';
import { createQueue } from '../pacing';

interface LyricHits {
  query: string;
  ids: ReadonlySet<string>;
}

const NO_HITS: LyricHits = { query: '', ids: new Set() };

/** The latest answer from storage. Keystrokes that are overtaken while it works are never searched. */
function useLyricHits(query: string): LyricHits {
  const { library, notices } = useClient();
  const songs = useLibrary((state) => (query === '' ? null : state.songs));
  const [hits, setHits] = useState(NO_HITS);
  const [inTurn] = useState(createQueue);

  useEffect(() => {
    if (!songs) return;
    let wanted = true;
    void inTurn(async () => {
      if (!wanted) return;
      const ids = await library.songsContaining(query).catch(() => {
        notices.showError('Couldn’t search the lyrics on this device.');
        return [];
      });
      if (wanted) setHits({ query, ids: new Set(ids) });
    });
    return () => {
      wanted = false;
    };
  }, [library, notices, inTurn, query, songs]);

  return hits;
}

export interface SongSearch {
  /** Title matches, then artist matches, then lyric matches. Without a query, every song. */
  ids: readonly string[];
  /** The folded query when the song at this index matched by its lyrics alone. */
  lyricQueryFor: (index: number) => string | null;
  /** Whether the lyric matches belong to this query yet. */
  settled: boolean;
}

export function useSongSearch(typed: string, sort: SongSort = 'title', descending = false): SongSearch {
  const catalogue = useLibrary((library) => library.catalogue);
  const sorted = useMemo(() => sortSongs(catalogue, sort, descending), [catalogue, sort, descending]);
  const query = foldText(typed);
  const named = useMemo(
    () => (query ? matchNames(sorted, query) : sorted.map(({ id }) => id)),
    [sorted, query],
  );
  const listed = useMemo(() => new Set(query ? named : []), [named, query]);
  const hits = useLyricHits(query);
  const hitsInOrder = useMemo(
    () => (hits.ids.size === 0 ? [] : sorted.map(({ id }) => id).filter((id) => hits.ids.has(id))),
    [sorted, hits],
  );

  return useMemo(() => {
    const lyricQueryFor = (index: number) => (index < named.length ? null : hits.query);
    if (query === '') return { ids: named, lyricQueryFor, settled: true };
    // While a word is being typed, the last answer stands in for the next, so that rows do not blink.
    const isRelated = query.startsWith(hits.query) || hits.query.startsWith(query);
    const sung = isRelated ? hitsInOrder.filter((id) => !listed.has(id)) : [];
    return { ids: named.concat(sung), lyricQueryFor, settled: hits.query === query };
  }, [named, listed, hits, hitsInOrder, query]);
}

/** For a search field's focus: the lyrics are then in memory by the first keystroke, which reports any failure. */
export function useSearchWarmUp() {
  const { library } = useClient();
  return () => void library.songsContaining('').catch(() => undefined);
}

/** The line that a search found, in quotes, or an ellipsis until it is known. */
export function useMatchingLine(songId: string, query: string) {
  const lyrics = useSong(songId)?.lyrics;
  const line = useMemo(() => (lyrics ? matchingLine(lyrics, query) : null), [lyrics, query]);
  return { text: line ? `“${line}”` : '…', busy: line === null };
}
