import { ATTACHMENT_FIELD, ATTACHMENT_KINDS } from '@downstage/core/attachments';
import type { SongSummary } from '@downstage/core/library';
import type { Whereabouts } from '@downstage/core/media';
import type { AttachmentKind } from '@downstage/core/records';
import { useMemo } from 'react';
import { useClient } from '../context';
import { useLiveState } from '../useLiveState';
import { useLibrary } from '../library';
import type { Stored } from '../storage';
import { uncheckedFiles } from './filesState';
import { localPathOf } from './localFiles';

export interface FileStatus extends Whereabouts {
  attachment: Stored<'attachments'>;
}

/** Null without an id, and while the attachment's record has not reached this device. */
export function useFileStatus(attachmentId: string | null): FileStatus | null {
  const { store } = useClient().attachments;
  const attachment = useLibrary(({ attachments }) => attachments.get(attachmentId ?? ''));
  const onDevice = useLiveState(
    store,
    (files) => !!attachment && files.onDevice.has(localPathOf(attachment)),
  );
  const transfer = useLiveState(store, ({ transfers }) => transfers[attachmentId ?? '']);
  const signInId = useLibrary(({ link }) => link?.signInId);
  const isUnchecked = useLiveState(store, (files) => onDevice && uncheckedFiles(files, signInId) !== null);
  if (!attachment) return null;

  const progress = transfer && 'fraction' in transfer ? transfer.fraction : null;
  const problem = transfer && 'problem' in transfer ? transfer.problem : null;
  const unfinished = problem ? 'failed' : progress === null ? 'pending' : 'uploading';
  const uploadState = attachment.remoteKey && !isUnchecked ? 'done' : unfinished;
  return { attachment, onDevice, uploadState, progress, problem };
}

interface MissingFile {
  song: SongSummary;
  kind: AttachmentKind;
}

/** The files of these songs that would not open offline. */
export function useMissingFiles(songs: readonly SongSummary[]): MissingFile[] {
  const attachments = useLibrary((library) => library.attachments);
  const onDevice = useLiveState(useClient().attachments.store, (files) => files.onDevice);
  return useMemo(() => {
    const isMissing = (id: string | null) => {
      const attachment = attachments.get(id ?? '');
      return id !== null && !(attachment && onDevice.has(localPathOf(attachment)));
    };
    return [...new Set(songs)].flatMap((song) =>
      ATTACHMENT_KINDS.filter((kind) => isMissing(song[ATTACHMENT_FIELD[kind]])).map((kind) => ({
        song,
        kind,
      })),
    );
  }, [songs, attachments, onDevice]);
}
