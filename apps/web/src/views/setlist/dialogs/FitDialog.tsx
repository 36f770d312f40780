import { useFit } from '@downstage/client/setlists';
import { gaugeOf, setName, type PlannedSet } from '@downstage/core/setlists';
import { HINTS } from '@downstage/core/wording';
import { ArrowLeftRight, Minus, Plus } from 'lucide-react';
import { Banner, Dialog, Words } from '../../../components/ui';
import { Gauge } from '../SetHeading';
import type { SetlistDialogProps } from './types';

const ICONS = { drop: <Minus />, add: <Plus />, swap: <ArrowLeftRight /> };

export function FitDialog({ planned, set, onClose }: SetlistDialogProps & { set: PlannedSet }) {
  const { suggestions, caution } = useFit(planned, set, onClose);
  const gauge = gaugeOf(set);
  return (
    <Dialog title={`Fit ${setName(set.number)}`} onClose={onClose}>
      {gauge && <Gauge {...gauge} />}
      <Banner tone="amber" text={caution} />
      {suggestions.length === 0 ? (
        <p className="quiet">{HINTS.noFit}</p>
      ) : (
        <fieldset className="dialog-list">
          <legend className="kicker">Closest first</legend>
          {suggestions.map(({ kind, offer, outcome, apply }, rank) => (
            <button key={rank} type="button" className="list-choice" onClick={apply}>
              <span className="tile green">{ICONS[kind]}</span>
              <Words title={offer} hint={outcome} />
            </button>
          ))}
        </fieldset>
      )}
    </Dialog>
  );
}
