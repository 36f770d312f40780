import { ATTACHMENT_FIELD, ATTACHMENT_KINDS } from '@downstage/core/attachments';
import type { Song, SongFields } from '@downstage/core/records';
import type { FileChoices } from '../attachments';
import { editedRecords, editorResult, newRecord } from '../library';
import type { Client } from '../openClient';
import type { Stored } from '../storage';

/** Saves an editor's fields and files in one transaction, and gives the song's id. */
export async function saveSong(
  { library, attachments }: Client,
  opened: Song | null,
  typed: Partial<SongFields>,
  files: FileChoices = {},
): Promise<string> {
  const id = opened?.id ?? library.newId();
  const changes = { ...typed };
  const added: Stored<'attachments'>[] = [];
  const replacedIds: string[] = [];

  for (const kind of ATTACHMENT_KINDS) {
    const file = files[kind];
    if (file === undefined) continue;
    const attachment = file && (await attachments.keep(file, kind, id));
    const replacedId = opened?.[ATTACHMENT_FIELD[kind]];
    changes[ATTACHMENT_FIELD[kind]] = attachment?.id ?? null;
    if (attachment) added.push(attachment);
    if (replacedId) replacedIds.push(replacedId);
  }

  await library.commit({
    read: { songs: [id], attachments: replacedIds },
    decide: (found) => ({
      songs: opened
        ? editorResult(library, 'songs', { opened, current: found.songs.get(id) }, changes)
        : [newRecord(library, 'songs', changes, id)],
      attachments: [
        ...added,
        ...editedRecords(library, 'attachments', found.attachments.values(), () => ({ deleted: true })),
      ],
    }),
  });
  return id;
}
