import { isInUse } from '@downstage/core/attachments';
import type { Attachment } from '@downstage/core/records';
import { countOf, formatCount } from '@downstage/core/text';
import { localPathOf } from '../attachments/localFiles';
import type { LibraryState } from '../library';
import type { SyncState } from './createSync';
import type { SyncProgress } from './exchange';

interface Backlog {
  /** Records and files that the server does not have yet, refused ones included. */
  waiting: number;
  refused: { id: string; name: string; message: string }[];
}

export function backlogOf(
  { songs, setlists, attachments }: Pick<LibraryState, 'songs' | 'setlists' | 'attachments'>,
  uncheckedPaths: ReadonlySet<string> | null,
) {
  const backlog: Backlog = { waiting: 0, refused: [] };
  const awaitsUpload = (file: Attachment) =>
    isInUse(file, songs) && (!file.remoteKey || uncheckedPaths?.has(localPathOf(file)));
  for (const record of [...songs.values(), ...setlists.values(), ...attachments.values()]) {
    if (record.syncState !== 'synced' || ('remoteKey' in record && awaitsUpload(record))) backlog.waiting++;
    if (record.syncState !== 'conflict') continue;
    const name = 'title' in record ? record.title : 'name' in record ? record.name : record.fileName;
    backlog.refused.push({ id: record.id, name, message: record.syncMessage ?? '' });
  }
  return backlog;
}

export const progressLabel = (progress: SyncProgress) =>
  progress.direction === 'up'
    ? `Backing up: ${formatCount(progress.done)} of ${formatCount(progress.total)}`
    : `Fetching your library: ${countOf(progress.done, 'song')} so far`;

interface SyncHeadline {
  tone: 'good' | 'waiting' | 'bad';
  title: string;
  detail: string;
}

export type Standing = 'signedIn' | 'expired' | 'signedOut';

export function syncHeadline(
  standing: Standing,
  sync: SyncState,
  { waiting, refused }: Backlog,
): SyncHeadline {
  const queue = waiting > 0 ? `${countOf(waiting, 'change')} waiting` : 'Nothing waiting';
  if (standing === 'signedOut') {
    return { tone: 'waiting', title: 'Not backed up', detail: 'Sign in to keep a copy and use the website.' };
  }
  if (standing === 'expired') return { tone: 'bad', title: 'Sign in again to sync', detail: queue };
  if (sync.progress) return { tone: 'waiting', title: 'Syncing…', detail: progressLabel(sync.progress) };
  if (!sync.online) return { tone: 'waiting', title: 'Offline', detail: queue };
  if (sync.problem) return { tone: 'bad', title: 'Sync will try again', detail: `${sync.problem} ${queue}.` };
  if (refused.length > 0) {
    return {
      tone: 'bad',
      title: `${countOf(refused.length, 'change')} refused`,
      detail: 'Edit it to try again.',
    };
  }
  return waiting > 0
    ? { tone: 'waiting', title: 'Sync pending', detail: queue }
    : { tone: 'good', title: 'Backed up', detail: queue };
}
