import { readChart, type Chart } from '@downstage/core/charts';
import { resolveTransposition, type Transposition, type TranspositionOverride } from '@downstage/core/chords';
import { useMemo } from 'react';
import { useSetting } from '../settings';

/** A song's chart in its own key, or in a setlist item's. It is the same object until the drawing changes. */
export function useChart(
  song: Transposition & { lyrics: string },
  item?: TranspositionOverride | null,
): Chart {
  const showChords = useSetting('showChords');
  const { key, transpose, pickedKey, capo } = resolveTransposition(song, item);
  return useMemo(
    () => readChart(song.lyrics, { key, transpose, pickedKey, capo, showChords }),
    [song.lyrics, key, transpose, pickedKey, capo, showChords],
  );
}
