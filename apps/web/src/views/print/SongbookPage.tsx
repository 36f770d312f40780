import type { PlannedSetlist } from '@downstage/client/setlists';
import { gigLabel, playedKey, setName, totalsLabel } from '@downstage/core/setlists';
import { ChordsSwitch } from '../../components/chart/ChordsSwitch';
import { CONTENTS_LAYOUTS } from './layouts';
import { PrintPage } from './PrintPage';
import { Sheet } from './Sheet';
import { SongSheet } from './SongSheet';

function Songbook({ setlist, plan }: PlannedSetlist) {
  return (
    <>
      <Sheet
        title={setlist.name}
        subtitle={gigLabel(setlist)}
        corner={<p>{totalsLabel(plan.totals)}</p>}
        layouts={CONTENTS_LAYOUTS}
        source={plan}
      >
        {plan.sets.map((set) => (
          <section key={set.number} className="contents">
            {plan.sets.length > 1 && <h3>{setName(set.number)}</h3>}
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
      </Sheet>
      {plan.songs.map((entry) => (
        <SongSheet key={entry.item.id} entry={entry} />
      ))}
    </>
  );
}

export function SongbookPage() {
  return (
    <PrintPage
      description="Every chart in running order, in the keys of this gig."
      options={<ChordsSwitch />}
      Sheets={Songbook}
    />
  );
}
