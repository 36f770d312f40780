import equal from 'fast-deep-equal';
import type { SongSummary } from '../library';
import { LIMITS, type BreakItem, type SetlistItem, type SongItem } from '../records';
import { formatCount } from '../text';
import { tidyBreaks, visibleItems, type SongsById } from './visibleOrder';

/**
 * Edits of a running order. People edit what they see, but each edit is made on the stored order,
 * so that a deleted song keeps its place and returns to it when restored.
 */

type Order = readonly SetlistItem[];

export type SongItemValues = Pick<SongItem, 'transpose' | 'pickedKey' | 'capo' | 'note'>;
export type BreakValues = Pick<BreakItem, 'breakLabel' | 'breakSec' | 'setTargetSec'>;

export const FOLLOWS_SONG = { transpose: null, pickedKey: null, capo: null };

export const newSongItem = (id: string, song: Pick<SongSummary, 'id' | 'title'>): SongItem => ({
  id,
  type: 'song',
  songId: song.id,
  songTitle: song.title,
  ...FOLLOWS_SONG,
  note: null,
});

/** An order as it is saved: the break rules hold, and the titles are today's. */
export function settleOrder(items: Order, songs: SongsById): SetlistItem[] {
  return tidyBreaks(items).map((item) =>
    item.type === 'song' ? { ...item, songTitle: songs.get(item.songId)?.title ?? item.songTitle } : item,
  );
}

export const orderProblem = (items: Order) =>
  items.length > LIMITS.itemsPerSetlist
    ? `A setlist can hold up to ${formatCount(LIMITS.itemsPerSetlist)} songs and breaks.`
    : null;

function insertBefore(items: Order, added: Order, follower: SetlistItem | undefined): Order {
  const index = items.findIndex(({ id }) => id === follower?.id);
  return index < 0 ? [...items, ...added] : [...items.slice(0, index), ...added, ...items.slice(index)];
}

/** A break on screen may stand for several with only deleted songs between. They go where it goes. */
function replaceVisible(items: Order, songs: SongsById, itemId: string, replacements: Order): Order {
  const visibleIds = new Set(visibleItems(items, songs).map(({ id }) => id));
  let lastVisibleId: string | null = null;
  return items.flatMap((item) => {
    if (visibleIds.has(item.id)) lastVisibleId = item.id;
    if (item.id === itemId) return replacements;
    return item.type === 'break' && lastVisibleId === itemId ? [] : [item];
  });
}

const findVisible = (items: Order, songs: SongsById, itemId: string) =>
  visibleItems(items, songs).find(({ id }) => id === itemId);

/** Adds items before the one that shows at `atIndex`, or at the end. */
export function insertItems(items: Order, songs: SongsById, added: Order, atIndex = Infinity) {
  return settleOrder(insertBefore(items, added, visibleItems(items, songs)[atIndex]), songs);
}

export function insertAfter(items: Order, songs: SongsById, added: Order, afterId: string | undefined) {
  const index = visibleItems(items, songs).findIndex(({ id }) => id === afterId);
  return insertItems(items, songs, added, index < 0 ? undefined : index + 1);
}

export const removeItem = (items: Order, songs: SongsById, itemId: string) =>
  settleOrder(replaceVisible(items, songs, itemId, []), songs);

/** `toIndex` counts visible items. A break that is dropped at the top stays where it was. */
export function moveItem(items: Order, songs: SongsById, itemId: string, toIndex: number): SetlistItem[] {
  const visible = visibleItems(items, songs);
  const moved = visible.find(({ id }) => id === itemId);
  const stays = !moved || moved === visible[toIndex] || (moved.type === 'break' && toIndex === 0);
  if (stays) return settleOrder(items, songs);

  const follower = visible.filter((item) => item !== moved)[toIndex];
  return settleOrder(insertBefore(replaceVisible(items, songs, itemId, []), [moved], follower), songs);
}

export function changeItem(
  items: Order,
  songs: SongsById,
  itemId: string,
  changes: Partial<SongItemValues> | Partial<BreakValues>,
): SetlistItem[] {
  const item = findVisible(items, songs, itemId);
  const changed = item && { ...item, ...changes };
  const differs = changed && !equal(changed, item);
  return settleOrder(differs ? replaceVisible(items, songs, itemId, [changed]) : items, songs);
}

/** Takes back one edit. Edits made since stay: only the items that it added or removed are put right. */
export function undoOrderEdit(
  items: Order,
  songs: SongsById,
  { before, after }: { before: Order; after: Order },
): SetlistItem[] {
  if (equal(items, after)) return settleOrder(before, songs);

  const has = (order: Order, { id }: SetlistItem) => order.some((item) => item.id === id);
  let order: Order = items.filter((item) => has(before, item) || !has(after, item));
  before.forEach((item, index) => {
    if (has(after, item) || has(order, item)) return;
    const follower = before.slice(index + 1).find((later) => has(order, later));
    order = insertBefore(order, [item], follower);
  });
  return settleOrder(order, songs);
}

/** Why a move did not leave the order exactly as it was dropped, or null when it did. */
export function breakRuleAtMove(items: Order, songs: SongsById, itemId: string, toIndex: number) {
  const dropped = visibleItems(items, songs);
  const fromIndex = dropped.findIndex(({ id }) => id === itemId);
  if (fromIndex < 0) return null;
  dropped.splice(toIndex, 0, ...dropped.splice(fromIndex, 1));
  if (dropped[0]?.type === 'break') {
    return dropped[0].id === itemId
      ? 'A break can’t come first.'
      : 'A break can’t come first, so it was removed.';
  }
  return tidyBreaks(dropped).length < dropped.length ? 'Two breaks in a row became one.' : null;
}
