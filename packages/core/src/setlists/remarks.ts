import { notesWithCopy, type Setlist, type SetlistFields, type SetlistItem } from '../records';
import { orderAsText, remarkOf } from '../records/kinds';

/** A form is saving `items`. If that replaces a note or label which synced in after it opened, the notes keep it. */
export function keepUnseenRemark(
  setlist: Setlist,
  items: SetlistItem[],
  opened: SetlistItem,
): Partial<SetlistFields> {
  const [stored, saved] = [setlist.items, items].map((order) => order.find(({ id }) => id === opened.id));
  if (!stored || !saved || [null, remarkOf(opened), remarkOf(saved)].includes(remarkOf(stored))) return {};
  return { notes: notesWithCopy(setlist, orderAsText([stored])) };
}
