import type { FastifyInstance } from 'fastify';
import { TOKEN_LAPSES_AFTER_MS } from './auth/tokens';
import { sweepFiles } from './files/sweep';
import { HOUR } from './limits';
import type { Stores } from './stores';

/** Removes whatever has run out. Several instances may do so at once. */
export async function keepHouse(stores: Stores, now: number): Promise<void> {
  await stores.tokens.removeUnusedSince(now - TOKEN_LAPSES_AFTER_MS);
  await stores.attempts.removeEnded(now);
  await sweepFiles(stores, now);
}

/** Keeps house at start and then hourly, until the app closes. */
export function scheduleHousekeeping(app: FastifyInstance, stores: Stores, now = Date.now): void {
  let round = Promise.resolve();
  let timer: ReturnType<typeof setInterval> | undefined;

  function startRound() {
    round = round
      .then(() => keepHouse(stores, now()))
      .catch((err: unknown) => app.log.error({ err }, 'housekeeping failed'));
  }

  app.addHook('onListen', async () => {
    startRound();
    timer = setInterval(startRound, HOUR);
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await round;
  });
}
