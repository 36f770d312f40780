import { LIMITS, shownNotes, type Setlist, type SetlistFields, type SetlistItem } from '../records';
import { shorten } from '../text';
import { settleOrder } from './order';
import type { SongsById } from './visibleOrder';

const SUFFIX = ' copy';

interface SetlistCopy {
  fields: SetlistFields;
  /** Titles of the deleted songs that were left out, each once. */
  leftOut: string[];
}

/** A song that has not synced to this device yet is not deleted, so it comes along. */
export function copyOfSetlist(
  source: Setlist,
  songs: SongsById,
  { today, newId }: { today: string; newId: () => string },
): SetlistCopy {
  const { id, history, ...carried } = source;
  const deletedSongOf = (item: SetlistItem) => {
    const song = item.type === 'song' ? songs.get(item.songId) : undefined;
    return song?.deleted ? song : undefined;
  };
  const kept = settleOrder(
    source.items.filter((item) => !deletedSongOf(item)),
    songs,
  );
  return {
    fields: {
      ...carried,
      name: shorten(source.name, LIMITS.setlistNameLength - SUFFIX.length) + SUFFIX,
      gigDate: today,
      notes: shownNotes(source),
      copiedFromId: id,
      items: kept.map((item) => ({ ...item, id: newId() })),
      deleted: false,
    },
    leftOut: [...new Set(source.items.flatMap((item) => deletedSongOf(item) ?? []))].map(
      ({ title }) => title,
    ),
  };
}
