import type { SetlistFields } from '@downstage/core/records';
import { changeItem, copyOfSetlist, leftOutLabel, type Timing } from '@downstage/core/setlists';
import { localDay } from '@downstage/core/time';
import { addRecord, changeRecords, newRecord } from '../library';
import type { Client } from '../openClient';
import { differences } from './differences';
import { addedNotice, checkedOrder, itemsFor, SETLIST_GONE } from './orderActions';

/** Resolves to the new setlist's id. */
export async function createSetlist(
  { library, notices }: Client,
  details: Partial<SetlistFields>,
  songIds: readonly string[] = [],
): Promise<string> {
  const items = checkedOrder(itemsFor(library, songIds));
  const { id, name } = await addRecord(library, 'setlists', { ...details, items });
  if (items.length > 0) notices.show(addedNotice(items, name));
  return id;
}

/** Resolves to the copy's id. */
export async function copySetlist({ library, notices }: Client, setlistId: string): Promise<string> {
  const copyId = library.newId();
  let notice = '';
  await library.commit({
    read: { setlists: [setlistId] },
    decide(found) {
      const source = found.setlists.get(setlistId);
      if (!source) throw new Error(SETLIST_GONE);
      const { fields, leftOut } = copyOfSetlist(source, library.store.getState().songs, {
        today: localDay(library.now()),
        newId: library.newId,
      });
      notice = leftOut.length > 0 ? `Copied. ${leftOutLabel(leftOut)}` : `Copied “${source.name}”`;
      return { setlists: [newRecord(library, 'setlists', fields, copyId)] };
    },
  });
  notices.show(notice);
  return copyId;
}

export function saveTiming(
  { library }: Client,
  setlistId: string,
  opened: Timing,
  { breaks, ...show }: Timing,
) {
  return changeRecords(library, 'setlists', [setlistId], (setlist) => {
    const { songs } = library.store.getState();
    const items = breaks.reduce((order, item, index) => {
      const changes = differences(opened.breaks[index], item);
      return Object.keys(changes).length > 0 ? changeItem(order, songs, item.id, changes) : order;
    }, setlist.items);
    return { ...differences(opened, show), items };
  });
}

/** Lengths by song id. A song that was left blank stays as it is. */
export function saveSongLengths({ library }: Client, lengths: Record<string, number | null>) {
  const timed = Object.keys(lengths).filter((id) => lengths[id] !== null);
  return changeRecords(library, 'songs', timed, ({ id }) => ({ durationSec: lengths[id] }));
}
