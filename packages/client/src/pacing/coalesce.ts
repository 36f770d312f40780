/**
 * Never runs the task twice at once. Calls that come during a run share one more run after it,
 * and resolve when that has ended.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function runWhileWanted() {
    try {
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    wanted = true;
    return (running ??= Promise.resolve().then(runWhileWanted));
  };
}
