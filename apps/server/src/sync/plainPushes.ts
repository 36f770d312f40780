import type { Push, WireItem } from '@downstage/core/api';
import { typedNotes, type History, type RecordSet } from '@downstage/core/records';

interface NotedRecord {
  id: string;
  notes?: string | null;
  history?: History;
}

/** Pulled notes end in their conflict copies. Taken for typed text, those would show once more after each push. */
function withTypedNotes<Pushed extends NotedRecord>(pushed: Pushed[] = [], stored: NotedRecord[]): Pushed[] {
  const copies = new Map(stored.map(({ id, history }) => [id, history?.copies]));
  return pushed.map((record) =>
    record.notes && !record.history
      ? { ...record, notes: typedNotes(record.notes, copies.get(record.id) ?? []) }
      : record,
  );
}

/** An item keeps the stored fields that it leaves out, and a new one takes its song's title. */
function completedItems({ items, songs = [] }: Push, stored: RecordSet): WireItem[] | undefined {
  const songTitles = new Map([...stored.songs, ...songs].map(({ id, title }) => [id, title]));
  const storedItems = new Map<string, Partial<WireItem>>(
    stored.setlists.flatMap((setlist) => setlist.items.map((item) => [setlist.id + item.id, item] as const)),
  );
  return items?.map((item) => {
    const known = storedItems.get(item.setlistId + item.id);
    const kept = item.type === 'break' || known?.songId === item.songId ? known : undefined;
    return { ...kept, songTitle: kept?.songTitle || songTitles.get(item.songId ?? ''), ...item };
  });
}

/** Fills in from the stored records what a script leaves out. The apps' own pushes lack nothing. */
export const completePush = (push: Push, stored: RecordSet): Push => ({
  ...push,
  songs: withTypedNotes(push.songs, stored.songs),
  setlists: withTypedNotes(push.setlists, stored.setlists),
  items: completedItems(push, stored),
});
