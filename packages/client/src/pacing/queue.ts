/** Runs tasks one after another. A failed task does not stop those behind it. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Gathers the items that are asked for while a task waits its turn, and runs it once for them all. */
export function gathering<Item>(
  inTurn: ReturnType<typeof createQueue>,
  task: (items: Item[]) => Promise<void>,
) {
  const waiting: Item[] = [];
  let done = Promise.resolve();
  return (item: Item) => {
    if (waiting.push(item) === 1) done = inTurn(() => task(waiting.splice(0)));
    return done;
  };
}
