import { LIMITS } from '../records';
import type { PlannedSet, SongsById } from '../setlists';
import { formatLength } from '../time';
import { listedPage, type Position } from './moves';

/**
 * A set's time is the time that its songs were on screen. So a look at the next set during the break does
 * not start that set's clock running, and a slip back to the break does not reset it.
 */
export interface GigClock {
  /** By page id. */
  spentSec: Record<string, number>;
  /** By set number: requests, and whatever restarting the clock added or took away. */
  extraSec: Record<string, number>;
  /** Time until this moment, in milliseconds since 1970, has been counted. */
  countedTo: number;
}

export interface TimedGig extends Position {
  clock: GigClock;
  gapSec: number;
}

export interface ClockReading {
  /** "12:30 of 45:00" */
  time: string;
  /** "1:10 behind", or null with no lengths to go by. */
  pace: string | null;
  isLate: boolean;
}

const ON_TIME_SEC = 10;
/** A song that was on screen for less was passed over, not played. */
const SHORTEST_SONG_SEC = 30;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const plus = (totals: Record<string, number>, key: string | number, seconds: number) => ({
  ...totals,
  [key]: (totals[key] ?? 0) + seconds,
});

export const newClock = (now: number): GigClock => ({ spentSec: {}, extraSec: {}, countedTo: now });

/** Gives the time that has passed to whatever is on screen. */
export function countTime(gig: TimedGig, now: number): GigClock {
  const page = listedPage(gig);
  const seconds = Math.max(0, now - gig.clock.countedTo) / 1000;
  const clock = { ...gig.clock, countedTo: now };
  return gig.request && page.type === 'song' && page.listed
    ? { ...clock, extraSec: plus(clock.extraSec, page.listed.set.number, seconds) }
    : { ...clock, spentSec: plus(clock.spentSec, page.id, seconds) };
}

/**
 * An untimed song is allowed as long as it takes, so it puts the set neither ahead nor behind. So is a song that
 * was only paged past. It counts as dropped, which gains its time, once songs on both sides of it have been played.
 */
function setProgress(
  clock: GigClock,
  gapSec: number,
  { set, numberInSet }: { set: PlannedSet; numberInSet: number },
) {
  const spentOn = (id: string) => clock.spentSec[id] ?? 0;
  const reached = set.songs.slice(0, numberInSet);
  const played = reached.map(({ item }) => spentOn(item.id) >= SHORTEST_SONG_SEC);
  const [firstPlayed, lastPlayed] = [played.indexOf(true), played.lastIndexOf(true)];
  const allowed = reached.map(({ item, song }, index) => {
    if (song.durationSec === null) return spentOn(item.id);
    const isOver = index >= firstPlayed && index <= lastPlayed && index + 1 < numberInSet;
    return Math.min(song.durationSec + gapSec, isOver ? Infinity : spentOn(item.id));
  });
  const elapsedSec = sum(set.songs.map(({ item }) => spentOn(item.id))) + (clock.extraSec[set.number] ?? 0);
  return { elapsedSec, behindSec: elapsedSec - sum(allowed) };
}

/** Makes this the moment when the page on screen begins, as if its set had gone to plan until now. */
export function restartClock(gig: TimedGig, now: number): GigClock {
  const page = listedPage(gig);
  const clock = { ...gig.clock, spentSec: { ...gig.clock.spentSec, [page.id]: 0 }, countedTo: now };
  if (page.type === 'break' || !page.listed) return clock;
  const { set, numberInSet } = page.listed;
  set.songs.forEach(({ item, song: { durationSec } }, index) => {
    if (durationSec !== null)
      clock.spentSec[item.id] = index + 1 < numberInSet ? durationSec + gig.gapSec : 0;
  });
  const { behindSec } = setProgress(clock, gig.gapSec, page.listed);
  return { ...clock, extraSec: plus(clock.extraSec, set.number, -behindSec) };
}

const timeOf = (elapsedSec: number, wholeSec: number | null) =>
  formatLength(Math.max(0, Math.round(elapsedSec))) + (wholeSec ? ` of ${formatLength(wholeSec)}` : '');

const gapOf = (seconds: number, [under, over]: [string, string]) =>
  `${formatLength(Math.round(Math.abs(seconds)))} ${seconds > 0 ? over : under}`;

/** The time into the set or the break. A song played on its own has none. */
export function readClock(gig: TimedGig, now: number): ClockReading | null {
  const page = listedPage(gig);
  const clock = countTime(gig, now);
  if (page.type === 'break') {
    const { breakSec } = page.item;
    const elapsedSec = clock.spentSec[page.id] ?? 0;
    const overSec = breakSec ? elapsedSec - breakSec : 0;
    const pace = breakSec ? gapOf(overSec, ['left', 'over']) : null;
    return { time: timeOf(elapsedSec, breakSec), pace, isLate: overSec > 0 };
  }
  if (!page.listed) return null;

  const { targetSec, lengthSec, totals } = page.listed.set;
  const { elapsedSec, behindSec } = setProgress(clock, gig.gapSec, page.listed);
  const time = timeOf(elapsedSec, targetSec ?? (totals.untimedCount === 0 ? lengthSec : null));
  if (totals.untimedCount === totals.songCount) return { time, pace: null, isLate: false };
  if (Math.abs(behindSec) < ON_TIME_SEC) return { time, pace: 'On time', isLate: false };
  return { time, pace: gapOf(behindSec, ['ahead', 'behind']), isLate: behindSec > 0 };
}

export interface MeasuredLength {
  songId: string;
  title: string;
  durationSec: number;
}

/** How long each song took that the library still has no length for, less the gap between songs. */
export function measuredLengths(gig: TimedGig, library: SongsById, now: number): MeasuredLength[] {
  const { spentSec } = countTime(gig, now);
  const longest = new Map<string, MeasuredLength>();
  for (const page of gig.pages) {
    const song = page.type === 'song' && page.listed ? library.get(page.song.id) : undefined;
    if (!song || song.deleted || song.durationSec !== null) continue;
    const durationSec = Math.round((spentSec[page.id] ?? 0) - gig.gapSec);
    const toBeat = longest.get(song.id)?.durationSec ?? SHORTEST_SONG_SEC;
    if (durationSec >= toBeat && durationSec <= LIMITS.durationSec.max) {
      longest.set(song.id, { songId: song.id, title: song.title, durationSec });
    }
  }
  return [...longest.values()];
}
