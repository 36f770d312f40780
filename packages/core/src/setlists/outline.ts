import { capoLabel, resolveTransposition } from '../chords';
import type { SetlistFields, SongItem } from '../records';
import { durationLabel } from '../songs';
import { dotted } from '../text';
import { formatLength, formatTotal } from '../time';
import { clockAt, endClock, missLabel, setName, totalsLabel, untimedLabel } from './labels';
import { playedKey, type PlannedBreak, type PlannedSet, type PlannedSong, type ShowPlan } from './plan';

export interface SetGauge {
  state: 'under' | 'exact' | 'over';
  /** "2:40 over", "5:10 to fill" or "On target" */
  miss: string;
  /** "47:40 of 45:00" */
  reading: string;
  /** Shares of the bar, from 0 to 1: the time inside the target, and the time beyond it. */
  within: number;
  beyond: number;
}

export interface SetOutline {
  number: number;
  name: string;
  /** "4 songs · 0:15:30 · 1 song untimed" */
  subtotal: string;
  /** "20:00–20:45" */
  hours: string | null;
  gauge: SetGauge | null;
}

export interface SongOutline {
  type: 'song';
  itemId: string;
  number: number;
  title: string;
  playedKey: string | null;
  /** The key or capo is this item's, and not the song's. */
  isOwnKey: boolean;
  /** The capo and the artist. */
  details: string;
  note: string | null;
  /** Null for an untimed song. */
  length: string | null;
  /** By the clock, or as time into the show when there is no start time. */
  startsAt: string | null;
}

export interface BreakOutline {
  type: 'break';
  itemId: string;
  title: string;
  length: string | null;
  startsAt: string | null;
  nextSet: SetOutline | null;
}

export type RowOutline = SongOutline | BreakOutline;

/** Every figure and label of a setlist's page. What the setlist does not use is null. */
export interface SetlistOutline {
  totals: string;
  untimed: string | null;
  /** "0:22:30 show · 20:00 to 20:22" */
  show: string | null;
  /** The heading above the first song. A lone set without a target needs none. */
  firstSet: SetOutline | null;
  rows: RowOutline[];
}

type ShowClock = Pick<SetlistFields, 'startTime' | 'gapSec'>;

export const hasOwnKey = ({ transpose, pickedKey, capo }: SongItem) =>
  (transpose ?? pickedKey ?? capo) !== null;

export function gaugeOf({
  lengthSec,
  targetSec,
}: Pick<PlannedSet, 'lengthSec' | 'targetSec'>): SetGauge | null {
  if (targetSec === null) return null;
  const whole = Math.max(lengthSec, targetSec);
  return {
    state: lengthSec === targetSec ? 'exact' : lengthSec > targetSec ? 'over' : 'under',
    miss: missLabel(lengthSec, targetSec),
    reading: `${formatLength(lengthSec)} of ${formatLength(targetSec)}`,
    within: Math.min(lengthSec, targetSec) / whole,
    beyond: (whole - targetSec) / whole,
  };
}

function usesTiming({ startTime, gapSec }: ShowClock, plan: ShowPlan): boolean {
  const hasTarget = plan.sets.some(({ targetSec }) => targetSec !== null);
  return (
    plan.songs.length > 0 && (!!startTime || !!gapSec || hasTarget || plan.showSec > plan.totals.musicSec)
  );
}

function songOutline(planned: PlannedSong, startsAt: string | null): SongOutline {
  const { item, song, number } = planned;
  return {
    type: 'song',
    itemId: item.id,
    number,
    title: song.title,
    playedKey: playedKey(planned),
    isOwnKey: hasOwnKey(item),
    details: dotted(capoLabel(resolveTransposition(song, item)), song.artist),
    note: item.note,
    length: durationLabel(song),
    startsAt,
  };
}

export function outlineSetlist(timing: ShowClock, plan: ShowPlan): SetlistOutline {
  const { startTime } = timing;
  const isTimed = usesTiming(timing, plan);
  const momentAt = (sec: number) =>
    !isTimed ? null : startTime ? clockAt(startTime, sec) : formatTotal(sec);

  const sets = plan.sets.map((set) => ({
    number: set.number,
    name: setName(set.number),
    subtotal: dotted(totalsLabel(set.totals), untimedLabel(set.totals)),
    hours: startTime && `${momentAt(set.startSec)}–${momentAt(set.startSec + set.lengthSec)}`,
    gauge: gaugeOf(set),
  }));
  const breakOutline = ({ item, startSec, nextSetNumber }: PlannedBreak): BreakOutline => ({
    type: 'break',
    itemId: item.id,
    title: item.breakLabel || 'Break',
    length: item.breakSec ? formatLength(item.breakSec) : null,
    startsAt: momentAt(startSec),
    nextSet: nextSetNumber === null ? null : (sets[nextSetNumber - 1] ?? null),
  });
  const hours = startTime && `${startTime} to ${endClock(startTime, plan.showSec)}`;
  const [first] = sets;

  return {
    totals: totalsLabel(plan.totals),
    untimed: untimedLabel(plan.totals),
    show: isTimed ? dotted(`${formatTotal(plan.showSec)} show`, hours) : null,
    firstSet: first && (first.gauge || plan.entries.length > plan.songs.length) ? first : null,
    rows: plan.entries.map((entry) =>
      entry.type === 'song' ? songOutline(entry, momentAt(entry.startSec)) : breakOutline(entry),
    ),
  };
}
