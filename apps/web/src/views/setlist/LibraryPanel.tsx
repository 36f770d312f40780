import { useLastPlayed, type PlannedSetlist } from '@downstage/client/setlists';
import { useSongSearch } from '@downstage/client/songs';
import { EMPTY_STATES } from '@downstage/core/wording';
import { useVirtualizer } from '@tanstack/react-virtual';
import { Music, SearchX } from 'lucide-react';
import { useRef, useState, type KeyboardEvent } from 'react';
import { SearchField } from '../../components/SearchField';
import { LinkButton, StateCard, VirtualRows } from '../../components/ui';
import { LibrarySong } from './LibrarySong';

const ROW_HEIGHT = 52;

interface LibraryPanelProps {
  planned: PlannedSetlist;
  isDraggable: boolean;
  onAdd: (songId: string) => void;
}

export function LibraryPanel({ planned: { setlist, plan }, isDraggable, onAdd }: LibraryPanelProps) {
  const [query, setQuery] = useState('');
  const { ids, lyricQueryFor, settled } = useSongSearch(query);
  const played = useLastPlayed(setlist);
  const listed = new Set(plan.songs.map(({ song }) => song.id));
  const scroller = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: ids.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 6,
    useFlushSync: false,
  });
  const bestMatch = query.trim() === '' ? undefined : ids[0];

  function search(text: string) {
    setQuery(text);
    scroller.current?.scrollTo({ top: 0 });
  }

  /** So that a whole list can be typed in: a few letters, Enter, and on to the next. */
  function addBestMatch(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing || !bestMatch) return;
    onAdd(bestMatch);
    search('');
  }

  return (
    <>
      <SearchField label="Search your songs" value={query} onChangeText={search} onKeyDown={addBestMatch}>
        {bestMatch && <kbd>Enter adds</kbd>}
      </SearchField>
      <div ref={scroller} className="library-songs">
        <VirtualRows virtualizer={virtualizer}>
          {(index) => {
            const id = ids[index] ?? '';
            return (
              <LibrarySong
                key={id}
                songId={id}
                lyricQuery={lyricQueryFor(index)}
                isListed={listed.has(id)}
                played={played.get(id)}
                isDraggable={isDraggable}
                onAdd={onAdd}
              />
            );
          }}
        </VirtualRows>
        {ids.length === 0 && query !== '' && settled && <StateCard icon={SearchX} {...EMPTY_STATES.search} />}
        {ids.length === 0 && query === '' && (
          <StateCard icon={Music} {...EMPTY_STATES.library}>
            <LinkButton to="/songs/new">Add song</LinkButton>
          </StateCard>
        )}
      </div>
    </>
  );
}
