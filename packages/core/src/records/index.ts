export { byId } from './byId';
export { createRecord, editRecord, lastEditedAt, type Author } from './edit';
export * from './fieldSchemas';
export { RECORD_KINDS } from './kinds';
export { FILE_TOO_LARGE, LIMITS } from './limits';
export { mergeRecords, sameVersion } from './merge';
export { notesWithCopy, shownNotes, typedNotes } from './notes';
export type * from './types';
export * from './formReading';
