import { createHash } from 'node:crypto';

/** Everything random in a history, so that its seed replays it exactly. */
export function createDice(seed) {
  let rolls = 0;
  const bytes = () => createHash('sha256').update(`${seed} ${rolls++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    oneOf: (choices) => choices[below(choices.length)],
    uuid: () =>
      bytes()
        .toString('hex', 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    /** Picks a key of `weights`, each as often as its value says. */
    weighted(weights) {
      const tickets = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
      return tickets[below(tickets.length)];
    },
  };
}
