import type { Work } from '@downstage/core/importing';
import { breathe } from './queue';

const SLICE_MS = 24;

export type RunInSlices = ReturnType<typeof createSlicer>;

/** Runs long work, letting the screen draw after each slice of time. Short pieces of work share a slice. */
export function createSlicer(isWanted = () => true) {
  let sliceStart = Date.now();
  return async function run<Result>(work: Work<Result>): Promise<Result> {
    for (;;) {
      if (Date.now() - sliceStart >= SLICE_MS) {
        await breathe();
        sliceStart = Date.now();
      }
      if (!isWanted()) throw new Error('Cancelled.');
      const step = work.next();
      if (step.done) return step.value;
    }
  };
}
