import type { PlannedSetlist } from '@downstage/client/setlists';
import { capoLabel, resolveTransposition } from '@downstage/core/chords';
import {
  gigLabel,
  outlineSetlist,
  playedKey,
  setName,
  totalsLabel,
  type PlannedSong,
} from '@downstage/core/setlists';
import { dotted } from '@downstage/core/text';
import { FLOOR_LAYOUTS } from './layouts';
import { PrintPage } from './PrintPage';
import { Sheet } from './Sheet';

function FloorSong({ entry }: { entry: PlannedSong }) {
  const { number, song, item } = entry;
  const remark = dotted(capoLabel(resolveTransposition(song, item)), item.note);
  return (
    <li>
      <span className="floor-number">{number}</span>
      <span className="floor-title">
        <bdi>{song.title}</bdi>
        {remark && <small>{remark}</small>}
      </span>
      <span>{playedKey(entry)}</span>
    </li>
  );
}

function SetSheets({ setlist, plan }: PlannedSetlist) {
  const { firstSet, rows } = outlineSetlist(setlist, plan);
  const breaks = rows.filter((row) => row.type === 'break');
  const headings = [firstSet, ...breaks.map(({ nextSet }) => nextSet)];

  return plan.sets.map(({ number, songs, totals }, index) => {
    const pause = breaks[index];
    const corner = (
      <>
        {plan.sets.length > 1 && <strong>{setName(number)}</strong>}
        <p>{dotted(totalsLabel(totals), headings[index]?.hours ?? setlist.startTime)}</p>
      </>
    );
    return (
      <Sheet
        key={number}
        title={setlist.name}
        subtitle={gigLabel(setlist)}
        corner={corner}
        layouts={FLOOR_LAYOUTS}
        source={plan}
      >
        <ol className="floor-songs">
          {songs.map((entry) => (
            <FloorSong key={entry.item.id} entry={entry} />
          ))}
        </ol>
        {pause && <p className="floor-break">{dotted(pause.title, pause.length)}</p>}
      </Sheet>
    );
  });
}

export function FloorSheetPage() {
  return (
    <PrintPage description="A page for each set, in type that can be read standing up." Sheets={SetSheets} />
  );
}
