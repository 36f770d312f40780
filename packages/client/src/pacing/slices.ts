import type { Work } from '@downstage/core/importing';

const SLICE_MS = 24;

/** Lets the screen draw and take input. Awaiting a promise alone does not. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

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
