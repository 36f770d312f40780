import { isInUse } from '@downstage/core/attachments';
import { byId } from '@downstage/core/records';
import { DAY, LONGEST_REQUEST_MS, MINUTE } from '../limits';
import type { FileEntry, Stores } from '../stores';
import { recordsIn } from '../sync/rows';

const UNUSED_FILES_STAY_MS = 30 * DAY;
/** After this long, no instance can still be receiving the file. */
const UNFINISHED_FILES_STAY_MS = LONGEST_REQUEST_MS + 5 * MINUTE;

export async function removeFile({ media, files }: Stores, key: string): Promise<void> {
  await media.remove(key);
  await files.remove(key);
}

export async function removeOwnerlessFiles(stores: Stores): Promise<void> {
  for (const { key } of await stores.files.ownedBy(null)) await removeFile(stores, key);
}

async function keysInUse({ records }: Stores, ownerId: string): Promise<Set<string | null>> {
  const { attachments } = recordsIn(await records.list(ownerId, 'attachments'));
  const songIds = attachments.filter(({ deleted }) => deleted).map(({ songId }) => songId);
  const songs = byId(recordsIn(await records.list(ownerId, 'songs', songIds)).songs);
  return new Set(attachments.filter((one) => isInUse(one, songs)).map(({ remoteKey }) => remoteKey));
}

async function sweepAccount(stores: Stores, ownerId: string, now: number): Promise<void> {
  const entries = await stores.files.ownedBy(ownerId);
  const inUse = await keysInUse(stores, ownerId);
  const keysWhere = (test: (entry: FileEntry) => boolean) => entries.filter(test).map(({ key }) => key);

  const usedAgain = keysWhere(({ key, unusedSince }) => inUse.has(key) && unusedSince !== null);
  const newlyUnused = keysWhere(({ key, unusedSince }) => !inUse.has(key) && unusedSince === null);
  const expired = keysWhere(({ key, kind, startedAt, unusedSince }) =>
    kind === null
      ? now - startedAt >= UNFINISHED_FILES_STAY_MS
      : !inUse.has(key) && now - (unusedSince ?? now) >= UNUSED_FILES_STAY_MS,
  );

  await stores.files.change(usedAgain, { unusedSince: null });
  await stores.files.change(newlyUnused, { unusedSince: now });
  for (const key of expired) await removeFile(stores, key);
}

/** Works from the index alone, so a server started on the wrong database cannot empty the media folder. */
export async function sweepFiles(stores: Stores, now: number): Promise<void> {
  await removeOwnerlessFiles(stores);
  for (const ownerId of await stores.files.owners()) await sweepAccount(stores, ownerId, now);
}
