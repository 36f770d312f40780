import {
  fitCandidates,
  fitLabels,
  fitSteps,
  missLabel,
  suggestFits,
  type PlannedSet,
} from '@downstage/core/setlists';
import { countOf, dotted } from '@downstage/core/text';
import { formatLength } from '@downstage/core/time';
import { useState } from 'react';
import { useClient } from '../context';
import { fitSet } from './orderActions';
import { useSave } from './useSave';
import { useLastPlayed, type PlannedSetlist } from './views';

/** Suggestions for one set. They are worked out once, so that none changes under a finger. */
export function useFit({ setlist, plan }: PlannedSetlist, set: PlannedSet, onApplied: () => void) {
  const client = useClient();
  const played = useLastPlayed(setlist);
  const { save } = useSave();
  const [fits] = useState(() => {
    const candidates = fitCandidates(plan, client.library.store.getState().songs, played.keys());
    return suggestFits({ set, gapSec: setlist.gapSec ?? 0, candidates });
  });
  const { untimedCount } = set.totals;
  return {
    caution:
      untimedCount > 0
        ? `With its ${countOf(untimedCount, 'untimed song')}, the set will run longer than this.`
        : null,
    suggestions: fits.map((fit) => ({
      offer: fitLabels(fit).offer,
      kind: fitLabels(fit).kind,
      steps: fitSteps(fit),
      outcome: dotted(formatLength(fit.lengthSec), missLabel(fit.lengthSec, set.targetSec ?? 0)),
      apply: () => save(() => fitSet(client, setlist.id, set, fit).then(onApplied)),
    })),
  };
}
