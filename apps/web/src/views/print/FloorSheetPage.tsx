import type { PlannedSetlist } from '@downstage/client/setlists';
import { capoLabel, resolveTransposition } from '@downstage/core/chords';
import {
  gigLabel,
  outlineSetlist,
  playedKey,
  setName,
  totalsLabel,
  type PlannedSet,
} from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import { useLayoutEffect, useRef } from 'react';
import { PrintPage } from './PrintPage';

/** Type sizes in hundredths of the sheet's width, so that screen and paper agree: about 44 pt down to 12 pt. */
const LARGEST_TYPE = 8.4;
const SMALLEST_TYPE = 2.3;
const TYPE_STEP = 0.96;
/** Height over width of the room that both A4 and US Letter leave inside the margins. */
const PAGE_SHAPE = 1.28;

/** Sets the largest type at which the whole set stays on one page. */
function fitToPage(content: HTMLElement) {
  for (let size = LARGEST_TYPE; size >= SMALLEST_TYPE; size *= TYPE_STEP) {
    content.style.setProperty('--title-size', `${size}cqw`);
    if (content.offsetHeight <= content.offsetWidth * PAGE_SHAPE) return;
  }
}

function SetSheet({ planned: { setlist, plan }, set }: { planned: PlannedSetlist; set: PlannedSet }) {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => fitToPage(content.current as HTMLElement));

  const { firstSet, rows } = outlineSetlist(setlist, plan);
  const breaks = rows.filter((row) => row.type === 'break');
  const hours = [firstSet, ...breaks.map(({ nextSet }) => nextSet)][set.number - 1]?.hours;
  const pause = breaks[set.number - 1];

  return (
    <article aria-label={setName(set.number)} className="sheet">
      <div ref={content}>
        <header className="sheet-header">
          <div>
            <h2>{setlist.name}</h2>
            <p>{gigLabel(setlist)}</p>
          </div>
          <div>
            {plan.sets.length > 1 && <strong>{setName(set.number)}</strong>}
            <p>{dotted(totalsLabel(set.totals), hours ?? setlist.startTime)}</p>
          </div>
        </header>
        <ol className="floor-songs">
          {set.songs.map((entry) => {
            const remark = dotted(capoLabel(resolveTransposition(entry.song, entry.item)), entry.item.note);
            return (
              <li key={entry.item.id}>
                <span className="floor-number">{entry.number}</span>
                <span className="floor-title">
                  <bdi>{entry.song.title}</bdi>
                  {remark && <small>{remark}</small>}
                </span>
                <span>{playedKey(entry)}</span>
              </li>
            );
          })}
        </ol>
        {pause && <p className="floor-break">{dotted(pause.title, pause.length)}</p>}
      </div>
    </article>
  );
}

export function FloorSheetPage() {
  return (
    <PrintPage description="A page for each set, in type that can be read standing up.">
      {(planned) => planned.plan.sets.map((set) => <SetSheet key={set.number} planned={planned} set={set} />)}
    </PrintPage>
  );
}
