import { alreadyListedLabel } from '@downstage/core/setlists';
import type { Setlist } from '@downstage/core/records';
import { useClient } from '../context';
import { addSongs } from './orderActions';
import { useSave } from './useSave';

/** Adds songs from the library to the end of whichever setlist is chosen. */
export function useAddToSetlist(songIds: readonly string[], onAdded: () => void) {
  const client = useClient();
  const { save } = useSave();
  return {
    markFor: ({ items }: Setlist) => alreadyListedLabel(items, songIds),
    addTo: ({ id }: Setlist) => save(() => addSongs(client, id, songIds).then(onAdded)),
  };
}
