import { ATTACHMENT_FIELD, formatSize } from '@downstage/core/attachments';
import { KIND_LABELS, whereaboutsLabel } from '@downstage/core/media';
import { LIMITS, type AttachmentKind, type Song } from '@downstage/core/records';
import { dotted } from '@downstage/core/text';
import { useState } from 'react';
import { useUser } from '../account';
import { checkFile, useFileStatus, type FileChoices, type FileStatus } from '../attachments';
import { useClient } from '../context';
import type { PickedFile } from '../services';

export interface AttachmentDraft {
  /** Null for a song that has not been saved yet. */
  song: Pick<Song, 'audioId' | 'pdfId'> | null;
  changes: FileChoices;
  /** Given the draft as it stands by then: the other kind may change while a large file is fetched. */
  onChange: (change: (changes: FileChoices) => FileChoices) => void;
}

const UNREADABLE = 'This file could not be read. Try picking it again.';

/** What an editor shows for one kind of attachment, and how it changes the draft. Saving is the editor's job. */
export function useAttachmentSlot(kind: AttachmentKind, { song, changes, onChange }: AttachmentDraft) {
  const { attachments } = useClient();
  const signedIn = useUser() !== null;
  const chosen = changes[kind];
  const savedId = song?.[ATTACHMENT_FIELD[kind]] ?? null;
  const keptId = chosen === undefined ? savedId : null;
  const status = useFileStatus(keptId);
  const [refusal, setRefusal] = useState<string | null>(null);

  function words() {
    const { name, purpose } = KIND_LABELS[kind];
    if (chosen)
      return { title: chosen.name, hint: dotted(formatSize(chosen.sizeBytes), 'Attached when you save') };
    if (status) {
      const { fileName, sizeBytes } = status.attachment;
      return { title: fileName, hint: dotted(formatSize(sizeBytes), whereaboutsLabel(status, signedIn)) };
    }
    if (keptId) return { title: name, hint: 'Arrives with the next sync' };
    const hint = savedId
      ? 'The old one is removed when you save'
      : `${purpose}, up to ${formatSize(LIMITS.fileBytes)}`;
    return { title: `Attach ${name}`, hint };
  }

  // Another failure shows in the file's status.
  const retry = ({ attachment, onDevice }: FileStatus) =>
    onDevice ? attachments.transferAll() : attachments.open(attachment).catch(() => undefined);

  return {
    ...words(),
    hasFile: Boolean(chosen ?? keptId),
    progress: status?.progress ?? null,
    /** Why the last file was not taken. */
    refusal,
    /** Present while a transfer stands failed. */
    retry: signedIn && status?.problem ? () => retry(status) : null,

    async take(file: PickedFile) {
      const problem = await checkFile(file, kind).catch(() => UNREADABLE);
      setRefusal(problem);
      if (!problem) onChange((latest) => ({ ...latest, [kind]: file }));
    },

    remove() {
      setRefusal(null);
      onChange(({ [kind]: dropped, ...others }) => (savedId ? { ...others, [kind]: null } : others));
    },
  };
}
