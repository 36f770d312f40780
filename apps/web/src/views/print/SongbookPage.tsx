import type { PlannedSetlist } from '@downstage/client/setlists';
import { gigLabel, playedKey, setName, totalsLabel } from '@downstage/core/setlists';
import { ChordsSwitch } from '../../components/chart/ChordsSwitch';
import { PrintPage } from './PrintPage';
import { SongSheet } from './SongSheet';

function Contents({ planned: { setlist, plan } }: { planned: PlannedSetlist }) {
  return (
    <article aria-label="Contents" className="sheet">
      <header className="sheet-header">
        <div>
          <h2>{setlist.name}</h2>
          <p>{gigLabel(setlist)}</p>
        </div>
        <p>{totalsLabel(plan.totals)}</p>
      </header>
      {plan.sets.map((set) => (
        <section key={set.number} className="contents">
          {plan.sets.length > 1 && <h3 className="kicker">{setName(set.number)}</h3>}
          <ol>
            {set.songs.map((entry) => (
              <li key={entry.item.id}>
                <span>{entry.number}</span> <span>{entry.song.title}</span>{' '}
                <strong>{playedKey(entry)}</strong>
              </li>
            ))}
          </ol>
        </section>
      ))}
    </article>
  );
}

export function SongbookPage() {
  return (
    <PrintPage
      description="Every chart in running order, in the keys of this gig."
      options={<ChordsSwitch />}
    >
      {(planned) => (
        <>
          <Contents planned={planned} />
          {planned.plan.songs.map((entry) => (
            <SongSheet key={entry.item.id} entry={entry} />
          ))}
        </>
      )}
    </PrintPage>
  );
}
