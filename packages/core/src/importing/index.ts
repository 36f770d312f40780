export type { PlannedFiles } from './catalogue';
export { fileKindOf, IMPORT_CHOICES } from './fileKinds';
export * from './job';
export { onlyWhatIsLacking, planImport, type ImportPlan } from './plan';
export * from './preview';
export {
  columnChoices,
  columnsLabel,
  mapColumn,
  unusedColumnsNote,
  type ColumnChoice,
  type ColumnMapping,
} from './sheets/mapping';
export {
  bytesNeeded,
  checkSelection,
  isTooLarge,
  readSource,
  type SheetSource,
  type Source,
} from './sources';
export { FIELD_LABELS, IMPORT_FIELDS, type ImportedSong, type ImportField, type Remark } from './types';
export type { Work } from './work';
