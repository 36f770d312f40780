import { useLibrary } from '@downstage/client/library';
import { useMemo, useRef, useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** Ticks outlast a search, and keep the order in which they were made. A deleted song drops out. */
export function useSelection(listedIds: readonly string[]) {
  const songs = useLibrary((library) => library.songs);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const lastTicked = useRef('');
  const ids = useMemo(() => [...ticked].filter((id) => songs.get(id)?.deleted === false), [ticked, songs]);
  const hasAll = ids.length > 0 && listedIds.every((id) => ticked.has(id));

  function mark(changed: readonly string[], isTicked: boolean) {
    const next = new Set(ticked);
    for (const id of changed) {
      if (isTicked) next.add(id);
      else next.delete(id);
    }
    setTicked(next);
  }

  return {
    ids,
    hasAll,
    has: (id: string) => ticked.has(id),
    clear: () => setTicked(new Set()),
    toggleAll: () => mark(listedIds, !hasAll),
    /** With `asRange`, every row back to the one last ticked changes too. */
    toggle(id: string, asRange: boolean) {
      const from = asRange ? listedIds.indexOf(lastTicked.current) : -1;
      const to = listedIds.indexOf(id);
      mark(from === -1 ? [id] : listedIds.slice(Math.min(from, to), Math.max(from, to) + 1), !ticked.has(id));
      lastTicked.current = id;
    },
  };
}
