import { byId, type RecordKind } from '@downstage/core/records';
import type { Found, RecordIds, Stored } from './types';

type ReadRecords = <Kind extends RecordKind>(kind: Kind, ids?: readonly string[]) => Promise<Stored<Kind>[]>;

/** Reads what a transaction asked for, through the storage's own reader inside that transaction. */
export const readFound = async (wanted: RecordIds, read: ReadRecords): Promise<Found> => ({
  songs: byId(await read('songs', wanted.songs)),
  setlists: byId(await read('setlists', wanted.setlists)),
  attachments: byId(await read('attachments', wanted.attachments)),
});
