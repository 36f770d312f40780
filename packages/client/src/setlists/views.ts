import type { Setlist, SetlistItem } from '@downstage/core/records';
import {
  agendaOf,
  changesFromOriginal,
  distinctSongs,
  lastPlayedBySong,
  moveItem,
  offlineReadiness,
  outlineSetlist,
  planShow,
  type ShowPlan,
} from '@downstage/core/setlists';
import { localDay } from '@downstage/core/time';
import { startTransition, useCallback, useMemo, useOptimistic } from 'react';
import { useMissingFiles } from '../attachments';
import { useClient } from '../context';
import { useLibrary } from '../library';
import type { Stored } from '../storage';
import { moveRow } from './orderActions';

export interface PlannedSetlist {
  setlist: Stored<'setlists'>;
  plan: ShowPlan;
}

const useSongs = () => useLibrary(({ songs }) => songs);
const useSetlists = () => useLibrary(({ setlists }) => setlists);

const useToday = () => localDay(useClient().library.now());

/** Upcoming, undated and past setlists. */
export function useAgenda() {
  const setlists = useSetlists();
  const today = useToday();
  return useMemo(() => agendaOf(setlists.values(), today), [setlists, today]);
}

/** A setlist, deleted or not, with figures that follow every change to it or its songs. */
export function useSetlistPlan(setlistId: string | null | undefined): PlannedSetlist | null {
  const setlist = useLibrary(({ setlists }) => setlists.get(setlistId ?? ''));
  const songs = useSongs();
  return useMemo(() => (setlist ? { setlist, plan: planShow(setlist, songs) } : null), [setlist, songs]);
}

/** What the editor draws. A dropped row shows in its new place at once, and goes back if the save fails. */
export function useRunningOrder(setlist: Setlist) {
  const client = useClient();
  const songs = useSongs();
  const [items, show] = useOptimistic<SetlistItem[]>(setlist.items);
  const outline = useMemo(
    () => outlineSetlist(setlist, planShow({ ...setlist, items }, songs)),
    [setlist, items, songs],
  );

  const move = useCallback(
    (itemId: string, toIndex: number) =>
      startTransition(async () => {
        const library = client.library.store.getState();
        show(moveItem(library.setlists.get(setlist.id)?.items ?? [], library.songs, itemId, toIndex));
        await client.notices.attempt(moveRow(client, setlist.id, itemId, toIndex));
      }),
    [client, setlist.id, show],
  );
  return { outline, move };
}

/** Null unless this is a copy whose original is still known here. */
export function useChangesFromOriginal({ setlist, plan }: PlannedSetlist) {
  const original = useSetlistPlan(setlist.copiedFromId);
  return useMemo(
    () => original && { original: original.setlist, ...changesFromOriginal(original.plan, plan) },
    [original, plan],
  );
}

export function useReadiness({ setlist, plan }: PlannedSetlist) {
  const missingFiles = useMissingFiles(useMemo(() => distinctSongs(plan), [plan]));
  return offlineReadiness(setlist.items, useSongs(), missingFiles);
}

export function useLastPlayed({ id, venue }: Setlist) {
  const setlists = useSetlists();
  const today = useToday();
  return useMemo(
    () => lastPlayedBySong(setlists.values(), { id, venue }, today),
    [setlists, id, venue, today],
  );
}
