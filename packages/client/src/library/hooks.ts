import { useEffect, useState } from 'react';
import { useClient } from '../context';
import { useLiveState } from '../useLiveState';
import type { LibraryState } from './state';

/** The selector must return a value that is already in the state, or a primitive. */
export function useLibrary<Selected>(select: (state: LibraryState) => Selected): Selected {
  return useLiveState(useClient().library.store, select);
}

export const useSongSummary = (id: string) => useLibrary(({ songs }) => songs.get(id));

/** A whole song, deleted or not. It is undefined while it loads, and when there is no such song. */
export function useSong(id: string) {
  const { library } = useClient();
  const song = useLibrary(({ opened }) => opened.get(id));
  const wanted = useLibrary(({ songs }) => songs.has(id)) && !song;
  const [failure, setFailure] = useState<Error | null>(null);
  useEffect(() => {
    if (wanted) library.openSong(id).catch(setFailure);
  }, [library, id, wanted]);
  // The screen's error boundary shows it, with a way to try again.
  if (failure) throw failure;
  return song;
}
