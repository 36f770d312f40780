import type { SetGauge, SetOutline } from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import { WandSparkles } from 'lucide-react';

const COLOURS = { under: 'amber', exact: 'green', over: 'red' };

/** A set against its target. The time beyond it is red. */
export function Gauge({ state, miss, reading, within, beyond }: SetGauge) {
  return (
    <div className="gauge">
      <div className="gauge-track">
        <span style={{ width: `${within * 100}%` }} />
        <span style={{ width: `${beyond * 100}%` }} />
      </div>
      <span className="small">{reading}</span>
      <strong className={COLOURS[state]}>{miss}</strong>
    </div>
  );
}

export function SetHeading({
  set: { name, subtotal, hours, gauge },
  onFit,
}: {
  set: SetOutline;
  onFit: () => void;
}) {
  return (
    <div className="set-heading" data-testid="set-heading">
      <h2>{name}</h2>
      <span className="small">{dotted(subtotal, hours)}</span>
      {gauge && (
        <div className="set-fit">
          <Gauge {...gauge} />
          {gauge.state !== 'exact' && (
            <button type="button" className="chip" aria-label={`Fit ${name}`} onClick={onFit}>
              <WandSparkles />
              Fit
            </button>
          )}
        </div>
      )}
    </div>
  );
}
