import { lastPlayedLabels, totalsLabel, totalsOf, untimedLabel } from '@downstage/core/setlists';
import { countOf, dotted } from '@downstage/core/text';
import { useCallback, useMemo, useState } from 'react';
import { useClient } from '../context';
import { useLibrary } from '../library';
import { addSongs } from './orderActions';
import { useSave } from './useForm';
import { useLastPlayed, type PlannedSetlist } from './views';

/** A choice of songs that outlasts searches. They join the setlist in the order in which they were ticked. */
export function useSongPicker({ setlist, plan }: PlannedSetlist, onAdded: () => void) {
  const client = useClient();
  const songs = useLibrary((library) => library.songs);
  const played = useLastPlayed(setlist);
  const { saving, save } = useSave();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const listedIds = useMemo(() => new Set(plan.songs.map(({ song }) => song.id)), [plan]);

  const toggle = useCallback(
    (songId: string) =>
      setPickedIds((ids) => (ids.includes(songId) ? ids.filter((id) => id !== songId) : [...ids, songId])),
    [],
  );
  const totals = totalsOf(pickedIds.flatMap((id) => songs.get(id) ?? []));

  return {
    pickedIds,
    toggle,
    clear: () => setPickedIds([]),
    /** `position` counts from 1, and is 0 for a song that is not ticked. */
    marksFor: (songId: string) => ({
      position: pickedIds.indexOf(songId) + 1,
      isListed: listedIds.has(songId),
      ...lastPlayedLabels(played.get(songId)),
    }),
    summary: dotted(totalsLabel(totals), untimedLabel(totals)),
    addLabel: pickedIds.length > 0 ? `Add ${countOf(pickedIds.length, 'song')}` : 'Add',
    saving,
    add: () => save(() => addSongs(client, setlist.id, pickedIds).then(onAdded)),
  };
}
