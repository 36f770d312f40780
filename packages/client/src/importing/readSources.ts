import { bytesNeeded, checkSelection, readSource, type Source } from '@downstage/core/importing';
import type { PickedFile } from '../services';
import { inBatches, type RunInSlices } from '../pacing';

const FILES_AT_ONCE = 50;
const UNREADABLE = 'This file could not be opened. Check that it is still there, and pick it again.';

function bytesOf(file: PickedFile) {
  const needed = bytesNeeded(file);
  return needed === 0 ? new Uint8Array() : file.read(needed).catch(() => null);
}

/** One source for each file, in their order. It rejects only past the limits. */
export async function readSources(
  files: readonly PickedFile[],
  run: RunInSlices,
  onProgress?: (fraction: number) => void,
) {
  checkSelection(files);
  const sources: Source[] = [];
  for (const batch of inBatches(files, FILES_AT_ONCE)) {
    const opened = await Promise.all(batch.map(async (file) => ({ file, bytes: await bytesOf(file) })));
    for (const { file, bytes } of opened)
      sources.push(
        bytes
          ? await run(readSource(file, bytes))
          : { kind: 'refused', name: file.name, message: UNREADABLE },
      );
    onProgress?.(sources.length / files.length);
  }
  return sources;
}
