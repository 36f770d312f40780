import { lastPlayedLabel, totalsLabel, totalsOf, untimedLabel } from '@downstage/core/setlists';
import { countOf, dotted } from '@downstage/core/text';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useClient } from '../context';
import { useLibrary } from '../library';
import { addSongs } from './orderActions';
import { useSave } from './useSave';
import { useLastPlayed, type PlannedSetlist } from './views';

const LEAVE_QUESTION = {
  title: 'Leave without adding?',
  message: 'The songs that you ticked are not in the setlist yet.',
  action: 'Leave',
  cancelLabel: 'Keep choosing',
};

/** A choice of songs that outlasts searches. They join the setlist in the order in which they were ticked. */
export function useSongPicker({ setlist, plan }: PlannedSetlist, onAdded: () => void) {
  const client = useClient();
  const songs = useLibrary((library) => library.songs);
  const played = useLastPlayed(setlist);
  const { saving, save } = useSave();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const isAdded = useRef(false);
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
      lastPlayed: lastPlayedLabel(played.get(songId)),
      wasPlayedHere: Boolean(played.get(songId)?.dayAtThisVenue),
    }),
    summary: dotted(totalsLabel(totals), untimedLabel(totals)),
    addLabel: pickedIds.length > 0 ? `Add ${countOf(pickedIds.length, 'song')}` : 'Add',
    saving,
    add: () =>
      save(async () => {
        await addSongs(client, setlist.id, pickedIds);
        isAdded.current = true;
        onAdded();
      }),
    /** Asks before ticked songs are thrown away. */
    mayLeave: async () =>
      isAdded.current || pickedIds.length === 0 || client.questions.confirm(LEAVE_QUESTION),
  };
}
