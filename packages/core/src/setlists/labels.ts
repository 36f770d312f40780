import type { SongSummary } from '../library';
import type { SetlistFields, SetlistItem } from '../records';
import { durationLabel } from '../songs';
import { countOf, dotted } from '../text';
import { formatDay, formatLength, formatTotal, twoDigits } from '../time';
import type { Fit } from './fit';
import type { Totals } from './plan';

const DAY_SEC = 24 * 3600;

/** "3 songs · 0:07:30" */
export const totalsLabel = ({ songCount, musicSec }: Totals) =>
  dotted(countOf(songCount, 'song'), formatTotal(musicSec));

export const untimedLabel = ({ untimedCount }: Totals) =>
  untimedCount > 0 ? `${countOf(untimedCount, 'song')} untimed` : null;

export const setName = (number: number) => `Set ${number}`;

/** "Fri 8 Jan 2027 · The Anchor" */
export const gigLabel = ({ gigDate, venue }: Pick<SetlistFields, 'gigDate' | 'venue'>) =>
  dotted(gigDate && formatDay(gigDate), venue);

export function missLabel(lengthSec: number, targetSec: number): string {
  if (lengthSec === targetSec) return 'On target';
  return `${formatLength(Math.abs(lengthSec - targetSec))} ${lengthSec > targetSec ? 'over' : 'to fill'}`;
}

function secondsSinceMidnight(startTime: string, intoShowSec: number): number {
  const [hours = 0, minutes = 0] = startTime.split(':').map(Number);
  return hours * 3600 + minutes * 60 + intoShowSec;
}

/** What the clock on the wall reads at a point in the show. */
export function clockAt(startTime: string, intoShowSec: number): string {
  const minutes = Math.floor((secondsSinceMidnight(startTime, intoShowSec) % DAY_SEC) / 60);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** "23:40", or "00:15 next day" past midnight. */
export function endClock(startTime: string, showSec: number): string {
  const days = Math.floor(secondsSinceMidnight(startTime, showSec) / DAY_SEC);
  const clock = clockAt(startTime, showSec);
  if (days === 0) return clock;
  return `${clock} ${days === 1 ? 'next day' : `${days} days later`}`;
}

/** “A”, “B” and “C” */
function listTitles(titles: string[]): string {
  const quoted = titles.map((title) => `“${title}”`);
  return [quoted.slice(0, -1).join(', '), quoted.at(-1)].filter(Boolean).join(' and ');
}

export const leftOutLabel = (titles: string[]) =>
  `Left out ${countOf(titles.length, 'deleted song')}: ${listTitles(titles)}.`;

/** A song may be listed twice, so this warns and does not forbid. */
export function alreadyListedLabel(items: readonly SetlistItem[], songIds: readonly string[]): string | null {
  const listed = new Set(items.map((item) => item.type === 'song' && item.songId));
  const count = songIds.filter((id) => listed.has(id)).length;
  if (count === 0) return null;
  return songIds.length === 1 ? 'Already has this song' : `Already has ${count} of these songs`;
}

/** A fit as it is offered, and as it is reported once applied. */
export function fitLabels({ drop, add }: Fit): {
  kind: 'drop' | 'add' | 'swap';
  offer: string;
  done: string;
} {
  const leaving = listTitles(drop.map(({ song }) => song.title));
  const joining = listTitles(add.map(({ title }) => title));
  if (!joining) return { kind: 'drop', offer: `Drop ${leaving}`, done: `Dropped ${leaving}` };
  if (!leaving) return { kind: 'add', offer: `Add ${joining}`, done: `Added ${joining}` };
  return { kind: 'swap', offer: `Swap ${leaving} for ${joining}`, done: `Swapped ${leaving} for ${joining}` };
}

/** A fit song by song, for where long titles would crowd one sentence. */
export function fitSteps({ drop, add }: Fit) {
  const step = (verb: 'Drop' | 'Add', song: SongSummary) => ({
    verb,
    title: song.title,
    length: durationLabel(song),
  });
  return [...drop.map(({ song }) => step('Drop', song)), ...add.map((song) => step('Add', song))];
}
