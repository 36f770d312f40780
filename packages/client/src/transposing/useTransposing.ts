import { outlineChart, suggestKey } from '@downstage/core/charts';
import { resolveTransposition, type Transposition, type TranspositionOverride } from '@downstage/core/chords';
import { useMemo } from 'react';
import { useClient } from '../context';
import { changeRecords } from '../library';

export interface Transposing {
  value: Transposition;
  /** For a song with no key, the one that its chords suggest. */
  suggestedKey: string | null;
  /** Saves the key that a song is written in. That belongs to the song, even when an item is being changed. */
  onNameKey: (key: string) => void;
}

/** What a transpose control needs to know about a song, or about a setlist item over its song. */
export function useTransposing(
  song: Transposition & { id: string; lyrics: string },
  item?: TranspositionOverride | null,
): Transposing {
  const { library, notices } = useClient();
  const written = useMemo(() => outlineChart(song.lyrics), [song.lyrics]);
  const key = song.key ?? written.key;
  return {
    value: resolveTransposition({ ...song, key, capo: song.capo ?? written.capo }, item),
    suggestedKey: useMemo(() => (key === null ? suggestKey(song.lyrics) : null), [key, song.lyrics]),
    onNameKey: (named) => void notices.attempt(changeRecords(library, 'songs', [song.id], { key: named })),
  };
}
