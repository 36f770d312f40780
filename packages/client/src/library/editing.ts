import {
  createRecord,
  editRecord,
  mergeRecords,
  type FieldsByKind,
  type RecordKind,
  type RecordOf,
} from '@downstage/core/records';
import type { Stored, SyncMark } from '../storage';
import type { Library } from './openLibrary';

type Changes<Kind extends RecordKind> = Partial<FieldsByKind[Kind]>;

export const PENDING: SyncMark = { syncState: 'pending', syncMessage: null };

/** A record that is not stored yet, for a transaction to write. */
export function newRecord<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  fields: Changes<Kind>,
  id = library.newId(),
): Stored<Kind> {
  return { ...createRecord(kind, id, fields, library.author()), ...PENDING };
}

/** The records that the changes really alter, for a transaction to write. */
export function editedRecords<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  records: Iterable<Stored<Kind>>,
  changesTo: (record: Stored<Kind>) => Changes<Kind>,
): Stored<Kind>[] {
  return [...records].flatMap((record) => {
    const edited = editRecord(kind, record, changesTo(record), library.author());
    return edited === record ? [] : [{ ...edited, ...PENDING }];
  });
}

/** An editor's changes, applied to the version that it opened and merged with what is stored now. */
export function editorResult<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  { opened, current }: { opened: RecordOf<Kind>; current: RecordOf<Kind> | undefined },
  changes: Changes<Kind>,
): Stored<Kind>[] {
  // Only removing the library removes a record, and the one here now may be somebody else's.
  if (!current) throw new Error('What you were editing is no longer on this device.');
  const edited = editRecord(kind, opened, changes, library.editorAuthor());
  return edited === opened ? [] : [{ ...mergeRecords(kind, current, edited), ...PENDING }];
}

export async function addRecord<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  fields: Changes<Kind>,
) {
  const record = newRecord(library, kind, fields);
  await library.commit({ decide: () => ({ [kind]: [record] }) });
  return record;
}

/** Edits records in one transaction. A function sees each as it stands then, so quick taps add up. */
export async function changeRecords<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  ids: readonly string[],
  changes: Changes<Kind> | ((record: Stored<Kind>) => Changes<Kind>),
): Promise<void> {
  const changesTo = typeof changes === 'function' ? changes : () => changes;
  await library.commit({
    read: { [kind]: ids },
    decide: (found) => ({ [kind]: editedRecords(library, kind, found[kind].values(), changesTo) }),
  });
}

/** Saves a form that was filled from `opened`. What arrived from other devices since then is kept. */
export async function saveFromEditor<Kind extends RecordKind>(
  library: Library,
  kind: Kind,
  opened: RecordOf<Kind>,
  changes: Changes<Kind>,
): Promise<void> {
  await library.commit({
    read: { [kind]: [opened.id] },
    decide: (found) => ({
      [kind]: editorResult(library, kind, { opened, current: found[kind].get(opened.id) }, changes),
    }),
  });
}
