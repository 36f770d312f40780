import type { SetlistItem } from '@downstage/core/records';
import {
  applyFit,
  breakRuleAtMove,
  changeItem,
  fitLabels,
  insertAfter,
  insertItems,
  keepUnseenRemark,
  moveItem,
  newSongItem,
  orderProblem,
  removeItem,
  undoOrderEdit,
  type BreakValues,
  type Fit,
  type PlannedSet,
  type RowOutline,
  type SongItemValues,
  type SongsById,
} from '@downstage/core/setlists';
import { countOf } from '@downstage/core/text';
import { editedRecords, type Library } from '../library';
import type { Client } from '../openClient';

export const SETLIST_GONE = 'This setlist is no longer on this device.';

type OrderEdit = (items: SetlistItem[], songs: SongsById) => SetlistItem[];

export function checkedOrder(items: SetlistItem[]): SetlistItem[] {
  const problem = orderProblem(items);
  if (problem) throw new Error(problem);
  return items;
}

export function itemsFor({ store, newId }: Library, songIds: readonly string[]): SetlistItem[] {
  const { songs } = store.getState();
  return songIds.flatMap((id) => songs.get(id) ?? []).map((song) => newSongItem(newId(), song));
}

/** Edits the order as it stands inside one transaction. Resolves to its Undo, if anything changed. */
async function editOrder(client: Client, setlistId: string, edit: OrderEdit, openedInForm?: SetlistItem) {
  const { library, notices } = client;
  let before: SetlistItem[] = [];
  const written = await library.commit({
    read: { setlists: [setlistId] },
    decide(found) {
      const setlist = found.setlists.get(setlistId);
      if (!setlist) throw new Error(SETLIST_GONE);
      before = setlist.items;
      const items = checkedOrder(edit(before, library.store.getState().songs));
      const kept = openedInForm && keepUnseenRemark(setlist, items, openedInForm);
      return { setlists: editedRecords(library, 'setlists', [setlist], () => ({ items, ...kept })) };
    },
  });
  const after = written.setlists?.[0]?.items;
  if (!after) return undefined;

  const undo: OrderEdit = (items, songs) => undoOrderEdit(items, songs, { before, after });
  return { label: 'Undo', run: (): void => void notices.attempt(editOrder(client, setlistId, undo)) };
}

export const addedNotice = (added: SetlistItem[], name = '') =>
  `Added ${countOf(added.length, 'song')} to “${name}”`;

/** Adds at the end, or before the row that shows at `atIndex`. */
export async function addSongs(
  client: Client,
  setlistId: string,
  songIds: readonly string[],
  atIndex?: number,
) {
  const { library, notices } = client;
  const added = itemsFor(library, songIds);
  const undo = await editOrder(client, setlistId, (items, songs) =>
    insertItems(items, songs, added, atIndex),
  );
  const name = library.store.getState().setlists.get(setlistId)?.name;
  notices.show(addedNotice(added, name), undo);
}

export async function insertBreak(
  client: Client,
  setlistId: string,
  afterItemId: string | undefined,
  values: BreakValues,
) {
  const item = { id: client.library.newId(), type: 'break' as const, ...values };
  await editOrder(client, setlistId, (items, songs) => insertAfter(items, songs, [item], afterItemId));
}

/** Saves a form that was filled from `opened`. */
export async function saveItemForm(
  client: Client,
  setlistId: string,
  opened: SetlistItem,
  changes: Partial<SongItemValues> | Partial<BreakValues>,
) {
  await editOrder(client, setlistId, (items, songs) => changeItem(items, songs, opened.id, changes), opened);
}

/** Changes one place in one setlist. The library's song stays as it is. */
export async function editSongItem(
  client: Client,
  setlistId: string,
  itemId: string,
  changes: Partial<SongItemValues>,
) {
  await editOrder(client, setlistId, (items, songs) => changeItem(items, songs, itemId, changes));
}

export async function removeRow(
  client: Client,
  setlistId: string,
  { itemId, title }: Pick<RowOutline, 'itemId' | 'title'>,
) {
  const undo = await editOrder(client, setlistId, (items, songs) => removeItem(items, songs, itemId));
  client.notices.show(`Removed “${title}”`, undo);
}

/** Says nothing, unless a break rule changed what was dropped. */
export async function moveRow(client: Client, setlistId: string, itemId: string, toIndex: number) {
  let rule: string | null = null;
  const undo = await editOrder(client, setlistId, (items, songs) => {
    rule = breakRuleAtMove(items, songs, itemId, toIndex);
    return moveItem(items, songs, itemId, toIndex);
  });
  if (rule) client.notices.show(rule, undo);
}

export async function fitSet(client: Client, setlistId: string, set: PlannedSet, fit: Fit) {
  const { newId } = client.library;
  const undo = await editOrder(client, setlistId, (items, songs) =>
    applyFit(items, songs, { set, fit, newId }),
  );
  client.notices.show(fitLabels(fit).done, undo);
}
