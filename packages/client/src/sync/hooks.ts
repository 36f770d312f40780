import { formatMoment } from '@downstage/core/time';
import { useMemo } from 'react';
import { useStanding } from '../account/hooks';
import { uncheckedFiles } from '../attachments/filesState';
import { useClient } from '../context';
import { useLiveState } from '../useLiveState';
import { useLibrary } from '../library';
import { useSetting } from '../settings';
import type { SyncMark } from '../storage';
import { backlogOf, progressLabel, syncHeadline } from './status';

export function useSyncStatus() {
  const { sync, services, attachments: files } = useClient();
  const state = useLiveState(sync.store, (whole) => whole);
  const songs = useLibrary((library) => library.songs);
  const setlists = useLibrary((library) => library.setlists);
  const attachments = useLibrary((library) => library.attachments);
  const signInId = useLibrary(({ link }) => link?.signInId);
  const unchecked = useLiveState(files.store, (here) => uncheckedFiles(here, signInId));
  const backlog = useMemo(
    () => backlogOf({ songs, setlists, attachments }, unchecked),
    [songs, setlists, attachments, unchecked],
  );
  const lastSyncAt = useSetting('lastSyncAt');
  return {
    ...syncHeadline(useStanding(), state, backlog),
    syncing: state.syncing,
    refused: backlog.refused,
    lastSync: lastSyncAt
      ? `Last sync: ${formatMoment(Date.parse(lastSyncAt), services.now())}`
      : 'Not synced yet',
  };
}

/** A sync that takes more than one request, such as the first. `fraction` is null while the total is unknown. */
export function useLongSync(): { label: string; fraction: number | null } | null {
  const { store } = useClient().sync;
  const progress = useLiveState(store, (sync) => (sync.progress?.done ? sync.progress : null));
  const hasPulled = useLibrary(({ link }) => !!link?.cursor);
  const isFirst = useLiveState(store, ({ syncing }) => syncing && !hasPulled);
  if (!progress) return isFirst ? { label: 'Syncing your library', fraction: null } : null;
  return {
    label: progressLabel(progress),
    fraction: progress.direction === 'up' ? progress.done / progress.total : null,
  };
}

/** A record's state as the user should see it: without an account nothing is pending, only local. */
export function useShownSyncState({ syncState }: SyncMark): SyncMark['syncState'] | 'local' {
  return useStanding() === 'signedOut' ? 'local' : syncState;
}
