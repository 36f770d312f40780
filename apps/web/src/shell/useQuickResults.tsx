import { useLibrary } from '@downstage/client/library';
import { useAgenda } from '@downstage/client/setlists';
import { useSongSearch } from '@downstage/client/songs';
import { soundingKey } from '@downstage/core/chords';
import { gigLabel } from '@downstage/core/setlists';
import { countOf, dotted, foldText } from '@downstage/core/text';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { MatchingLine } from '../components/MatchingLine';
import { DateTile, KeyTile } from '../components/Tiles';
import { setlistPath, songPath } from '../paths';

const SONGS_SHOWN = 6;
const SETLISTS_SHOWN = 3;

interface QuickResult {
  to: string;
  tile: ReactNode;
  title: string;
  hint?: ReactNode;
}

/** The best few songs, then setlists by name or venue, then the way to the rest of the songs. */
export function useQuickResults(typed: string): QuickResult[] {
  const { ids, lyricQueryFor } = useSongSearch(typed);
  const summaries = useLibrary(({ songs }) => songs);
  const agenda = useAgenda();
  const query = foldText(typed);
  if (query === '') return [];

  const songs = ids
    .slice(0, SONGS_SHOWN)
    .flatMap((id) => summaries.get(id) ?? [])
    .map((song, index) => {
      const sung = lyricQueryFor(index);
      return {
        to: songPath(song.id),
        tile: <KeyTile name={soundingKey(song)} />,
        title: song.title,
        hint: sung ? <MatchingLine songId={song.id} query={sung} /> : song.artist,
      };
    });

  const setlists = agenda
    .flatMap((section) => section.setlists)
    .filter(({ name, venue }) => foldText(dotted(name, venue)).includes(query))
    .slice(0, SETLISTS_SHOWN)
    .map((setlist) => ({
      to: setlistPath(setlist.id),
      tile: <DateTile day={null} isPast />,
      title: setlist.name,
      hint: dotted('Setlist', gigLabel(setlist)),
    }));

  const rest = {
    to: `/songs?${new URLSearchParams({ q: typed })}`,
    tile: (
      <span className="tile">
        <ArrowRight />
      </span>
    ),
    title: `Show all ${countOf(ids.length, 'song')}`,
  };
  return [...songs, ...setlists, ...(ids.length > SONGS_SHOWN ? [rest] : [])];
}
