import { soundingKey } from '@downstage/core/chords';
import type { Song, SongItem } from '@downstage/core/records';
import { FOLLOWS_SONG, hasOwnKey, type SongItemValues } from '@downstage/core/setlists';
import { useClient } from '../context';
import { useSongSummary } from '../library';
import { useTransposing } from '../transposing';
import { editSongItem } from './orderActions';

/** A transpose control that changes one item, and the way back to following its song. */
export function useItemKey(setlistId: string, song: Song, item: SongItem) {
  const client = useClient();
  const transposing = useTransposing(song, item);
  const summary = useSongSummary(song.id);
  const libraryKey = summary && soundingKey(summary);
  const save = (changes: Partial<SongItemValues>) =>
    client.notices.attempt(editSongItem(client, setlistId, item.id, changes));

  const control = { ...transposing, onChange: save, caption: 'This setlist only' };
  if (!hasOwnKey(item)) return { control, explanation: 'Follows the song’s key and capo.', followSong: null };
  return {
    control,
    explanation: `The library’s song stays ${libraryKey ? `in ${libraryKey}` : 'as it is'}.`,
    followSong: () => save(FOLLOWS_SONG),
  };
}
