import { ATTACHMENT_FIELD, ATTACHMENT_KINDS } from '@downstage/core/attachments';
import {
  onlyWhatIsLacking,
  updatesIn,
  type ImportPlan,
  type PlannedFiles,
  type Work,
} from '@downstage/core/importing';
import { byId, type SongFields } from '@downstage/core/records';
import { editedRecords, newRecord, type Library } from '../library';
import type { Client } from '../openClient';
import type { PickedFile } from '../services';
import { createSlicer } from '../pacing';
import type { Stored } from '../storage';

interface Change {
  id: string;
  fields: Partial<SongFields>;
  files: PlannedFiles;
}

interface Confirmed {
  plan: ImportPlan;
  fillsIn: boolean;
  files: readonly PickedFile[];
}

function* mapped<From, To>(items: From[], convert: (item: From) => To): Work<To[]> {
  const results = [];
  for (const item of items) {
    results.push(convert(item));
    yield;
  }
  return results;
}

/** Copies the files, then stores every record in one transaction. Copies left by a failure are swept later. */
export async function savePlan(
  { library, attachments }: Pick<Client, 'library' | 'attachments'>,
  { plan, fillsIn, files }: Confirmed,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const run = createSlicer();
  const added = await run(
    mapped(plan.songs, ({ song, files }): Change => ({ id: library.newId(), fields: { ...song }, files })),
  );
  const updated = updatesIn(plan, fillsIn).map(({ song, fillIn, files }): Change => ({
    id: song.id,
    fields: fillsIn ? { ...fillIn } : {},
    files,
  }));
  const copies = [...added, ...updated].flatMap((change) =>
    ATTACHMENT_KINDS.flatMap((kind) => {
      const file = files[change.files[kind] ?? -1];
      return file ? { change, kind, file } : [];
    }),
  );
  const report = (steps: number) => onProgress(steps / (copies.length + added.length + updated.length));

  const kept: Stored<'attachments'>[] = [];
  for (const { change, kind, file } of copies) {
    const attachment = await attachments.keep(file, kind, change.id);
    change.fields[ATTACHMENT_FIELD[kind]] = attachment.id;
    report(kept.push(attachment));
  }

  const songs = await run(mapped(added, ({ id, fields }) => newRecord(library, 'songs', fields, id)));
  await store(library, songs, byId(updated), kept, (written) => report(copies.length + written));
}

function store(
  library: Library,
  added: Stored<'songs'>[],
  updates: Map<string, Change>,
  kept: Stored<'attachments'>[],
  onProgress: (songs: number) => void,
) {
  return library.commit({
    read: { songs: [...updates.keys()] },
    onProgress,
    decide(found) {
      // A sync may have changed or deleted these songs since the preview, and what it brought stays.
      const edited = editedRecords(library, 'songs', found.songs.values(), (song) =>
        song.deleted ? {} : onlyWhatIsLacking(song, updates.get(song.id)?.fields ?? {}),
      );
      const songs = [...added, ...edited];
      const inUse = new Set(songs.flatMap(({ audioId, pdfId }) => [audioId, pdfId]));
      return { songs, attachments: kept.filter(({ id }) => inUse.has(id)) };
    },
  });
}
