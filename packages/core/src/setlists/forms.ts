import { z } from 'zod';
import type { SongSummary } from '../library';
import { itemFieldSchemas, LIMITS, setlistFieldSchemas, shownNotes, type Setlist } from '../records';
import { typedDuration } from '../songs';
import type { BreakValues, SongItemValues } from './order';
import type { ShowPlan } from './plan';
import { minutesText, parseClock, parseSpan } from './typedTimes';

/** A form's text as it opens, and how that text becomes values or a message for each bad field. */
export interface FormRules<Name extends string, Values> {
  initial: Record<Name, string>;
  schema: z.ZodType<Values>;
}

const optionalText = (schema: z.ZodType<string | null, string | null>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema);

/** An empty field is null. Text that `read` cannot make sense of gets the advice. */
const typed = <Value>(read: (text: string) => Value | null, advice: string) =>
  z
    .string()
    .refine((text) => text.trim() === '' || read(text) !== null, advice)
    .transform(read);

const span = (unitSec: 1 | 60, { max }: { max: number }, advice: string) =>
  typed((text) => parseSpan(text, unitSec), advice).refine(
    (seconds) => (seconds ?? 0) <= max,
    `This can be up to ${max / 60} minutes.`,
  );

const minutes = span(60, LIMITS.slotSec, 'Enter minutes, such as 45.');

export const detailsForm = (setlist: Setlist | null) => ({
  initial: {
    name: setlist?.name ?? '',
    gigDate: setlist?.gigDate ?? '',
    venue: setlist?.venue ?? '',
    notes: setlist ? shownNotes(setlist) : '',
  },
  schema: z.object({
    name: z.string().trim().pipe(setlistFieldSchemas.name),
    gigDate: optionalText(setlistFieldSchemas.gigDate),
    venue: optionalText(setlistFieldSchemas.venue),
    notes: setlistFieldSchemas.notes,
  }),
});

export const breakForm = (item: BreakValues | null) => ({
  initial: {
    breakLabel: item?.breakLabel ?? '',
    breakSec: minutesText(item?.breakSec ?? null),
    setTargetSec: minutesText(item?.setTargetSec ?? null),
  },
  schema: z.object({
    breakLabel: optionalText(itemFieldSchemas.breakLabel),
    breakSec: minutes,
    setTargetSec: minutes,
  }),
});

export const noteForm = ({ note }: SongItemValues) => ({
  initial: { note: note ?? '' },
  schema: z.object({ note: optionalText(itemFieldSchemas.note) }),
});

/** One field for each song, named by its id. */
export const lengthsForm = (songs: SongSummary[]) => ({
  initial: Object.fromEntries(songs.map(({ id }) => [id, ''])),
  schema: z.record(z.string(), typedDuration),
});

type BreakTiming = { id: string } & Pick<BreakValues, 'breakSec' | 'setTargetSec'>;
type ShowTiming = Pick<Setlist, 'startTime' | 'gapSec' | 'setTargetSec'>;
export type Timing = ShowTiming & { breaks: BreakTiming[] };

/** A break at the end is left out: it starts no set, and the show is over before it. */
export function timingOf({ startTime, gapSec, setTargetSec }: ShowTiming, { entries }: ShowPlan): Timing {
  const breaks = entries.flatMap((entry) =>
    entry.type === 'break' && entry.nextSetNumber ? entry.item : [],
  );
  return { startTime, gapSec, setTargetSec, breaks };
}

/** The timing form's fields for one break: its length, and the target of the set after it. */
export const breakFieldNames = (id: string) => ({ length: `${id} length`, target: `${id} target` });

export function timingForm({ startTime, gapSec, setTargetSec, breaks }: Timing): FormRules<string, Timing> {
  const initial: Record<string, string> = {
    startTime: startTime ?? '',
    gapSec: gapSec === null ? '' : String(gapSec),
    setTargetSec: minutesText(setTargetSec),
  };
  for (const item of breaks) {
    initial[breakFieldNames(item.id).length] = minutesText(item.breakSec);
    initial[breakFieldNames(item.id).target] = minutesText(item.setTargetSec);
  }
  const schema = z
    .object({
      startTime: typed(parseClock, 'Enter a time such as 20:30 or 8:30 pm.'),
      gapSec: span(1, LIMITS.gapSec, 'Enter seconds, such as 30.'),
      setTargetSec: minutes,
    })
    .catchall(minutes)
    .transform((values) => ({
      startTime: values.startTime,
      gapSec: values.gapSec,
      setTargetSec: values.setTargetSec,
      breaks: breaks.map(({ id }) => ({
        id,
        breakSec: values[breakFieldNames(id).length] ?? null,
        setTargetSec: values[breakFieldNames(id).target] ?? null,
      })),
    }));
  return { initial, schema };
}
