import { lastEditedAt } from '@downstage/core/records';
import { countOf } from '@downstage/core/text';
import { useMemo } from 'react';
import type { Client } from '../openClient';
import { changeRecords } from './editing';
import { useLibrary } from './hooks';

type Deletable = 'songs' | 'setlists';

const CONSEQUENCE: Record<Deletable, string> = {
  songs: 'Deleted songs leave every setlist.',
  setlists: 'Its songs stay in your library.',
};

function nameOf({ library }: Client, kind: Deletable, ids: readonly string[]): string {
  const [id = ''] = ids;
  const { songs, setlists } = library.store.getState();
  if (ids.length > 1) return countOf(ids.length, kind === 'songs' ? 'song' : 'setlist');
  return `“${kind === 'songs' ? songs.get(id)?.title : setlists.get(id)?.name}”`;
}

const setDeleted = (
  { library, notices }: Client,
  kind: Deletable,
  ids: readonly string[],
  deleted: boolean,
) => notices.attempt(changeRecords(library, kind, ids, { deleted }));

export async function restoreRecords(client: Client, kind: Deletable, ids: readonly string[]) {
  if (await setDeleted(client, kind, ids, false))
    client.notices.show(`Restored ${nameOf(client, kind, ids)}`);
}

/** Asks, deletes and offers Undo. Resolves to whether they were deleted, and never rejects. */
export async function confirmAndDelete(
  client: Client,
  kind: Deletable,
  ids: readonly string[],
): Promise<boolean> {
  const name = nameOf(client, kind, ids);
  const message = `${CONSEQUENCE[kind]} You can undo this from Recently deleted.`;
  const agreed = await client.questions.confirm({ title: `Delete ${name}?`, message, action: 'Delete' });
  if (!agreed || !(await setDeleted(client, kind, ids, true))) return false;
  client.notices.show(`Deleted ${name}`, {
    label: 'Undo',
    run: () => void restoreRecords(client, kind, ids),
  });
  return true;
}

export interface DeletedRecord {
  kind: Deletable;
  id: string;
  name: string;
  deletedAt: number;
}

/** Deleted songs and setlists, the latest first. */
export function useRecentlyDeleted(): DeletedRecord[] {
  const songs = useLibrary((library) => library.songs);
  const setlists = useLibrary((library) => library.setlists);
  return useMemo(() => {
    const found: DeletedRecord[] = [];
    for (const { id, title, deleted, updatedAt } of songs.values()) {
      if (deleted) found.push({ kind: 'songs', id, name: title, deletedAt: updatedAt });
    }
    for (const { id, name, deleted, history } of setlists.values()) {
      if (deleted) found.push({ kind: 'setlists', id, name, deletedAt: lastEditedAt(history) });
    }
    return found.sort((one, other) => other.deletedAt - one.deletedAt);
  }, [songs, setlists]);
}
