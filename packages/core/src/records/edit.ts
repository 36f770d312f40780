import equal from 'fast-deep-equal';
import { fieldNames, KIND_RULES, type KindRules } from './kinds';
import { shownNotes } from './notes';
import type { FieldsByKind, History, RecordKind, RecordOf } from './types';

/** Who edits and when. A writer is new for each launch, browser tab and editor. */
export interface Author {
  writer: string;
  now: number;
}

export const NO_HISTORY: History = { stamps: {}, seen: {}, copies: [] };

/** Dates each field after its previous edit, so that a wrong clock cannot freeze it. */
export function stampFields(kind: RecordKind, history: History, fields: string[], author: Author): History {
  const stamps = { ...history.stamps };
  const seen = { ...history.seen };
  for (const field of fields) {
    const at = Math.max(author.now, (history.stamps[field]?.at ?? 0) + 1);
    stamps[field] = { at, by: author.writer };
    if (field in KIND_RULES[kind].lostWords) seen[field] = { ...seen[field], [author.writer]: at };
  }
  const copies = fields.includes('notes')
    ? history.copies.map(({ key }) => ({ key, text: '' }))
    : history.copies;
  return { stamps, seen, copies };
}

/**
 * The one way to change a record. It returns the same object when nothing differs.
 * `changes.notes` is the text as shown, conflict copies included.
 */
export function editRecord<Kind extends RecordKind, Version extends RecordOf<Kind>>(
  kind: Kind,
  record: Version,
  changes: Partial<FieldsByKind[Kind]>,
  author: Author,
): Version {
  const rules: KindRules<FieldsByKind[Kind]> = KIND_RULES[kind];
  const wanted: Partial<FieldsByKind[Kind]> = { ...rules.implied?.(record, changes), ...changes };
  const changed = fieldNames(kind).filter(
    (field) =>
      wanted[field] !== undefined &&
      !equal(wanted[field], field === 'notes' ? shownNotes(record) : record[field]),
  );
  if (changed.length === 0) return record;

  const edited = { ...record, ...Object.fromEntries(changed.map((field) => [field, wanted[field]])) };
  const revives =
    wanted.deleted !== true && changed.some((field) => !rules.leavesContent(field, record, edited));
  return {
    ...edited,
    deleted: revives ? false : edited.deleted,
    history: stampFields(kind, record.history, revives ? [...changed, 'deleted'] : changed, author),
  };
}

export function createRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: Partial<FieldsByKind[Kind]>,
  author: Author,
): RecordOf<Kind> {
  return editRecord(kind, { ...KIND_RULES[kind].blank, id, history: NO_HISTORY }, fields, author);
}

/** A record's `updatedAt`, in milliseconds. */
export function lastEditedAt({ stamps }: History): number {
  return Object.values(stamps).reduce((latest, stamp) => Math.max(latest, stamp.at), 0);
}
