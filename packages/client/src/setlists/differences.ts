/** What a form changed. Saving only that leaves alone whatever synced in while it was open. */
export function differences<Values extends object>(
  opened: Values | undefined,
  saved: Values,
): Partial<Values> {
  const names = Object.keys(saved) as (keyof Values)[];
  const changed: Partial<Values> = {};
  for (const name of names) if (saved[name] !== opened?.[name]) changed[name] = saved[name];
  return changed;
}
