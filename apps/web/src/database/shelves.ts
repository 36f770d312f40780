import { indexStoredSong, type IndexedSong, type SearchEntry, type Stored } from '@downstage/client/storage';
import type { Reading, Writing } from './schema';

/**
 * IndexedDB's cost is in the number of requests, so songs are stored in groups, which imports a large
 * library ten times faster. A new song goes at the end of the last shelf, and never moves.
 * This number is part of the stored format.
 */
const SHELF_SIZE = 40;

type Song = Stored<'songs'>;

/** Each song's place, counted through all the shelves. */
async function readPlaces(reading: Reading) {
  const places = new Map<string, number>();
  for (const { ids } of await reading.objectStore('shelves').getAll()) {
    for (const id of ids) places.set(id, places.size);
  }
  return places;
}

function byShelf<Item>(placed: [place: number, item: Item][]) {
  const shelves = new Map<number, Map<number, Item>>();
  for (const [place, item] of placed) {
    const shelf = Math.floor(place / SHELF_SIZE);
    shelves.set(shelf, (shelves.get(shelf) ?? new Map()).set(place % SHELF_SIZE, item));
  }
  return [...shelves];
}

export async function readShelf(
  reading: Reading,
  shelf: number,
  isWanted: (slot: number) => boolean = () => true,
) {
  const texts = (await reading.objectStore('songs').get(shelf)) ?? [];
  return texts.filter((_, slot) => isWanted(slot)).map((text) => JSON.parse(text) as Song);
}

export async function readSongs(reading: Reading, ids: readonly string[] = []): Promise<Song[]> {
  if (ids.length === 0) return [];
  const places = await readPlaces(reading);
  const placed = ids
    .map((id): [number, string] => [places.get(id) ?? -1, id])
    .filter(([place]) => place >= 0);
  const shelves = byShelf(placed).map(([shelf, wanted]) =>
    readShelf(reading, shelf, (slot) => wanted.has(slot)),
  );
  return (await Promise.all(shelves)).flat();
}

export async function readSearchEntries(reading: Reading): Promise<SearchEntry[]> {
  const places = await readPlaces(reading);
  const texts = (await reading.objectStore('songSearch').getAll()).flat();
  return [...places].map(([id, place]) => [id, texts[place] ?? '']);
}

export async function writeShelf(writing: Writing, shelf: number, songsBySlot: Map<number, Song>) {
  const [records = [], summaries = [], searchTexts = []] = await Promise.all([
    writing.objectStore('songs').get(shelf),
    writing.objectStore('songSummaries').get(shelf),
    writing.objectStore('songSearch').get(shelf),
  ]);
  const written = [...songsBySlot].map(([slot, song]) => {
    const indexed = indexStoredSong(song);
    records[slot] = JSON.stringify(song);
    summaries[slot] = indexed.summary;
    searchTexts[slot] = indexed.searchText;
    return indexed;
  });
  const ids = summaries.map(({ id }) => id);
  const pendingIds = ids.filter((_, slot) => summaries[slot]?.syncState === 'pending');
  await Promise.all([
    writing.objectStore('shelves').put({ ids, pendingIds }, shelf),
    writing.objectStore('songs').put(records, shelf),
    writing.objectStore('songSummaries').put(summaries, shelf),
    writing.objectStore('songSearch').put(searchTexts, shelf),
  ]);
  return written;
}

/** The page draws while each shelf is being stored. */
export async function writeSongs(writing: Writing, songs: Song[] = [], onProgress?: (songs: number) => void) {
  if (songs.length === 0) return [];
  const places = await readPlaces(writing);
  const placed = songs.map((song): [number, Song] => {
    const place = places.get(song.id) ?? places.size;
    places.set(song.id, place);
    return [place, song];
  });
  const written: IndexedSong[] = [];
  for (const [shelf, songsBySlot] of byShelf(placed)) {
    written.push(...(await writeShelf(writing, shelf, songsBySlot)));
    onProgress?.(written.length);
  }
  return written;
}
