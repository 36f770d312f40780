import { fileKindOf } from '@downstage/core/importing';
import { compareText, foldText } from '@downstage/core/text';
import type { CloudEntry, FilePicker } from '../../device/types';

export type Wanted = Parameters<FilePicker['pick']>[0];

/** Folders, then the files that can be picked, each by name. */
export function entriesToShow(entries: CloudEntry[], kind: Wanted['kind']): CloudEntry[] {
  return entries
    .filter(
      ({ isFolder, name }) => isFolder || (kind === 'any' ? fileKindOf(name) : fileKindOf(name) === kind),
    )
    .map((entry) => ({ entry, order: `${entry.isFolder ? 0 : 1}${foldText(entry.name)}` }))
    .sort((one, other) => compareText(one.order, other.order))
    .map(({ entry }) => entry);
}
