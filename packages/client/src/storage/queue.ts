/** Runs tasks one after another. A failed task does not stop those behind it. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Lets the screen draw and take input. Awaiting a promise alone does not. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
