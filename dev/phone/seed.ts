import { PENDING } from '@downstage/client/library';
import { openSqliteStorage } from '../../apps/mobile/src/database/openSqliteStorage';
import { localPathOf } from '../../packages/client/src/attachments/localFiles';
import { buildLibrary, type LibraryPlan } from '../samples/library';
import { fetchAsPicked, files, type FileLink } from './standIns/files';
import { openDatabase } from './standIns/storage';

export type SeedPlan = LibraryPlan<FileLink>;

const pending = <Item>(records: Item[]) => records.map((record) => ({ ...record, ...PENDING }));

/** Adds to the library through the app's own storage code. The app must not be running. */
export async function seed({ songs = [], setlists }: SeedPlan) {
  const withFiles = songs.map(async ({ mp3, pdf, ...song }) => ({
    ...song,
    mp3: mp3 && (await fetchAsPicked(mp3)),
    pdf: pdf && (await fetchAsPicked(pdf)),
  }));
  const { records, attached } = buildLibrary({ songs: await Promise.all(withFiles), setlists });

  for (const { attachment, file } of attached) await files.keep(file, localPathOf(attachment));
  const storage = await openSqliteStorage(await openDatabase());
  await storage.transact({
    decide: () => ({
      songs: pending(records.songs),
      setlists: pending(records.setlists),
      attachments: pending(records.attachments),
    }),
  });
}
