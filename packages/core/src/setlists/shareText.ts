import { resolveTransposition } from '../chords';
import type { SetlistFields } from '../records';
import { dotted } from '../text';
import { formatLength } from '../time';
import { gigLabel, setName } from './labels';
import { outlineSetlist } from './outline';
import { planShow, playedKey, type PlannedBreak, type PlannedSong } from './plan';
import type { SongsById } from './visibleOrder';

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

function songLine(planned: PlannedSong): string {
  const { number, song, item } = planned;
  const { capo } = resolveTransposition(song, item);
  const key = [playedKey(planned), capo && `capo ${capo}`].filter(Boolean).join(', ');
  return `${number}. ${song.title}${key && ` (${key})`}${item.note ? ` – ${item.note}` : ''}`;
}

function breakLines({ item: { breakLabel, breakSec }, nextSetNumber }: PlannedBreak): string[] {
  const label = breakLabel ? `: ${breakLabel}` : '';
  const length = breakSec ? ` (${formatLength(breakSec)})` : '';
  return ['', `--- Break${label}${length} ---`, ...(nextSetNumber ? ['', setName(nextSetNumber)] : [])];
}

/** A setlist as plain text for the band. The setlist's own notes stay private: they may hold the fee. */
export function setlistAsText(setlist: SetlistFields, songs: SongsById): string {
  const plan = planShow(setlist, songs);
  const { totals, untimed, show } = outlineSetlist(setlist, plan);
  const heading = [setlist.name, gigLabel(setlist)].filter(Boolean);
  const order = plan.entries.flatMap((entry) =>
    entry.type === 'song' ? songLine(entry) : breakLines(entry),
  );
  const figures = [`Total: ${dotted(totals, untimed)}`, ...(show ? [show] : [])];
  return [heading, plan.sets.length > 1 ? [setName(1), ...order] : order, figures]
    .map((lines) => lines.map(oneLine).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
