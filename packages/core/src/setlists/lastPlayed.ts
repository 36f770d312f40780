import type { Setlist } from '../records';
import { compareText, dotted, foldText } from '../text';
import { formatShortDay } from '../time';

export interface LastPlayed {
  day: string;
  venue: string | null;
  /** The latest day at the venue of the setlist being built. */
  dayAtThisVenue: string | null;
}

type Gig = Pick<Setlist, 'id' | 'gigDate' | 'venue' | 'items' | 'deleted'>;

/** By song id: the latest date, before today, of another setlist that holds the song. */
export function lastPlayedBySong(
  setlists: Iterable<Gig>,
  current: Pick<Gig, 'id' | 'venue'>,
  today: string,
): Map<string, LastPlayed> {
  const thisVenue = foldText(current.venue ?? '');
  const pastGigs = [...setlists]
    .flatMap(({ id, deleted, gigDate: day, venue, items }) =>
      day && day < today && !deleted && id !== current.id ? [{ day, venue, items }] : [],
    )
    .sort((one, other) => compareText(other.day, one.day));

  const played = new Map<string, LastPlayed>();
  for (const { day, venue, items } of pastGigs) {
    const wasHere = thisVenue !== '' && foldText(venue ?? '') === thisVenue;
    for (const item of items) {
      if (item.type !== 'song') continue;
      const latest = played.get(item.songId) ?? { day, venue, dayAtThisVenue: null };
      if (wasHere) latest.dayAtThisVenue ??= day;
      played.set(item.songId, latest);
    }
  }
  return played;
}

export function lastPlayedLabel(played: LastPlayed | undefined): string | null {
  if (!played) return null;
  const { day, venue, dayAtThisVenue } = played;
  const when = `Last played ${formatShortDay(day)}`;
  if (dayAtThisVenue === null) return venue ? `${when} at ${venue}` : when;
  return dayAtThisVenue === day
    ? `${when} at this venue`
    : dotted(when, `here on ${formatShortDay(dayAtThisVenue)}`);
}
