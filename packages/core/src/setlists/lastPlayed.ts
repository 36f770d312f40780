import type { Setlist } from '../records';
import { compareText, foldText } from '../text';
import { formatDay } from '../time';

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

/** `atThisVenue` is set apart so that it can stand out: regulars notice a repeat. */
export function lastPlayedLabels(played: LastPlayed | undefined) {
  if (!played) return { when: null, atThisVenue: null };
  const { day, venue, dayAtThisVenue } = played;
  const when = `Last played ${formatDay(day)}`;
  if (dayAtThisVenue === day) return { when, atThisVenue: 'At this venue' };
  return {
    when: venue ? `${when} at ${venue}` : when,
    atThisVenue: dayAtThisVenue && `At this venue on ${formatDay(dayAtThisVenue)}`,
  };
}
