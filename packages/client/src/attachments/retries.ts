const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30 * 60_000;

/** Spaces out the tries at each file that keeps failing, or every poll would send its megabytes again. */
export function createRetries(now: () => number) {
  const failed = new Map<string, { waitMs: number; dueAt: number }>();
  return {
    isDue: (id: string) => now() >= (failed.get(id)?.dueAt ?? 0),

    noteFailure(id: string) {
      const last = failed.get(id);
      const waitMs = last ? Math.min(last.waitMs * 4, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
      failed.set(id, { waitMs, dueAt: now() + waitMs });
    },

    makeAllDue() {
      for (const retry of failed.values()) retry.dueAt = 0;
    },
  };
}
