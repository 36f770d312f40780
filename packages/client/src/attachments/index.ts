import type { AttachmentKind } from '@downstage/core/records';
import type { PickedFile } from '../services';

export * from './hooks';
export { checkFile } from './localFiles';

/** An editor's unsaved choice for each kind: a new file, null to remove the old one, or absent to keep it. */
export type FileChoices = Partial<Record<AttachmentKind, PickedFile | null>>;
