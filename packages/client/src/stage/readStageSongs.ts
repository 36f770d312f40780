import type { Song } from '@downstage/core/records';
import type { Library } from '../library';

/** Whole songs that are not deleted, each with the key and capo that its text gives where its fields are empty. */
export async function readStageSongs(library: Library, ids: string[]): Promise<Map<string, Song>> {
  const songs = new Map<string, Song>();
  for (const song of await library.readSongs(ids)) {
    const { key, capo } = library.store.getState().songs.get(song.id) ?? song;
    if (!song.deleted) songs.set(song.id, { ...song, key, capo });
  }
  return songs;
}
