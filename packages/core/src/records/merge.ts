import equal from 'fast-deep-equal';
import { compareText } from '../text';
import { fieldNames, KIND_RULES, type KindRules } from './kinds';
import type { ConflictCopy, FieldsByKind, History, RecordKind, RecordOf, Seen, Stamp } from './types';

const NEVER: Stamp = { at: 0, by: '' };

interface FieldVersion<Value> {
  value: Value;
  stamp: Stamp;
  seen: Seen | undefined;
}

function beats<Value>(one: FieldVersion<Value>, other: FieldVersion<Value>): boolean {
  if (one.stamp.at !== other.stamp.at) return one.stamp.at > other.stamp.at;
  if (one.stamp.by !== other.stamp.by) return one.stamp.by > other.stamp.by;
  // A script that pushes two values under one `updatedAt` must not leave devices disagreeing.
  return equal(one.value, other.value) || JSON.stringify(one.value) > JSON.stringify(other.value);
}

function mergeSeen(one: Seen = {}, other: Seen = {}): Seen {
  const merged = new Map(Object.entries(one));
  for (const [writer, at] of Object.entries(other)) merged.set(writer, Math.max(at, merged.get(writer) ?? 0));
  return Object.fromEntries(merged);
}

const hasSeen = (seen: Seen | undefined, { at, by }: Stamp) => (seen?.[by] ?? 0) >= at;

/** Of two values with one time, neither can have seen the other. */
const isTie = <Value>(one: FieldVersion<Value>, other: FieldVersion<Value>) =>
  one.stamp.at === other.stamp.at && !equal(one.value, other.value);

/** Of two copies of one edit the shorter stays, so a copy that the user has dealt with never returns. */
function mergeCopies(copies: ConflictCopy[]): ConflictCopy[] {
  const textByKey = new Map<string, string>();
  for (const { key, text } of copies) {
    const rival = textByKey.get(key) ?? text;
    const rivalStays = rival.length === text.length ? rival < text : rival.length < text.length;
    textByKey.set(key, rivalStays ? rival : text);
  }
  return [...textByKey]
    .map(([key, text]) => ({ key, text }))
    .sort((one, other) => compareText(one.key, other.key));
}

/**
 * Merges two versions of one record, field by field. The order of the two does not matter.
 * Words that lose to an edit which had not seen them become a conflict copy.
 */
export function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  one: RecordOf<Kind>,
  other: RecordOf<Kind>,
): RecordOf<Kind> {
  type Fields = FieldsByKind[Kind];
  const rules: KindRules<Fields> = KIND_RULES[kind];
  const fields: Fields = { ...rules.blank };
  const stamps: History['stamps'] = {};
  const seen: History['seen'] = {};
  const copies = [...one.history.copies, ...other.history.copies];

  for (const field of fieldNames(kind)) {
    const versionIn = (values: Fields, history: History) => ({
      value: values[field],
      stamp: history.stamps[field] ?? NEVER,
      seen: history.seen[field],
    });
    const [first, second] = [versionIn(one, one.history), versionIn(other, other.history)];
    const [winner, loser] = beats(first, second) ? [first, second] : [second, first];

    fields[field] = winner.value;
    if (winner.stamp !== NEVER) stamps[field] = winner.stamp;
    if (winner.seen || loser.seen) seen[field] = mergeSeen(winner.seen, loser.seen);
    if (!hasSeen(winner.seen, loser.stamp) || isTie(winner, loser)) {
      const text = rules.lostWords[field]?.(loser.value, winner.value);
      if (text?.trim()) copies.push({ key: `${loser.stamp.at} ${loser.stamp.by} ${field}`, text });
    }
  }
  return { ...fields, id: one.id, history: { stamps, seen, copies: mergeCopies(copies) } };
}

/** Whether two versions agree in every field and in their history. What a device adds is ignored. */
export function sameVersion<Kind extends RecordKind>(kind: Kind, one: RecordOf<Kind>, other: RecordOf<Kind>) {
  return (
    equal(one.history, other.history) && fieldNames(kind).every((field) => equal(one[field], other[field]))
  );
}
