import type { Transposition, TranspositionChange } from '@downstage/core/chords';
import { startTransition, useOptimistic } from 'react';

/** Return the promise of a save that takes time. It must not reject: wrap it in `notices.attempt`. */
export type SaveTransposition = (change: TranspositionChange) => unknown;

/** The value with the changes that are still being saved, so that quick taps add up. */
export function useInstantTransposition(saved: Transposition, save: SaveTransposition) {
  const [value, show] = useOptimistic(saved, (shown, change: TranspositionChange) => ({
    ...shown,
    ...change,
  }));
  const apply = (change: TranspositionChange) =>
    startTransition(async () => {
      show(change);
      await save(change);
    });
  return [value, apply] as const;
}
