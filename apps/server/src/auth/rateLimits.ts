import { countOf } from '@downstage/core/text';
import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { MINUTE } from '../limits';
import type { Tally } from '../stores';
import { digest } from './tokens';

const WINDOW_MS = 15 * MINUTE;

type Limit = ReturnType<FastifyInstance['createRateLimit']>;
type Report = Parameters<FastifyRateLimitStore['incr']>[1];

/** Lets the plugin count in the server's stores, so that a limit holds across instances and restarts. */
function sharedCounts({ stores: { attempts }, now }: Context) {
  const tell = (report: Report, tally: Promise<Tally | undefined>) =>
    void tally.then(
      ({ count, endsAt } = { count: 0, endsAt: now() }) =>
        report(null, { current: count, ttl: endsAt - now() }),
      report,
    );
  return class implements FastifyRateLimitStore {
    incr = (key: string, report: Report) => tell(report, attempts.count(digest(key), now(), WINDOW_MS));
    read = (key: string, report: Report) => tell(report, attempts.running(digest(key), now()));
    child = () => this;
  };
}

async function enforce(limits: Limit[], reply: FastifyReply, { increment }: { increment: boolean }) {
  for (const limit of limits) {
    const state = await limit(reply.request, { increment });
    if (state.isAllowed || !state.isExceeded) continue;
    reply.header('retry-after', state.ttlInSeconds);
    throw new HttpError(
      429,
      `Too many tries. Try again in ${countOf(Math.ceil(state.ttl / MINUTE), 'minute')}.`,
    );
  }
}

export async function createRateLimits(app: FastifyInstance, context: Context) {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS, store: sharedCounts(context) });

  const emailTried = new WeakMap<FastifyRequest, string>();
  const account = (request: FastifyRequest) => emailTried.get(request);
  const address = (request: FastifyRequest) => normalizeIP(request.ip);
  const limit = (name: string, max: number, ...parts: (typeof account)[]) =>
    app.createRateLimit({
      max,
      keyGenerator: (request) => [name, ...parts.map((part) => part(request))].join(' '),
    });

  const { limits } = context;
  const signUps = [limit('sign-ups', limits.signUpsPerAddress, address)];
  // Narrowest first: an address that is stopped adds nothing to the count that would lock the owner out.
  const wrongPasswords = [
    limit('pair', limits.wrongPasswordsPerAccountAndAddress, account, address),
    limit('address', limits.wrongPasswordsPerAddress, address),
    limit('account', limits.wrongPasswordsPerAccount, account),
  ];

  return {
    countSignUp: (reply: FastifyReply) => enforce(signUps, reply, { increment: true }),

    /** Counts only a wrong password. Looking again afterwards keeps a burst of guesses from learning more. */
    async tryPassword(reply: FastifyReply, email: string, check: () => Promise<boolean>): Promise<boolean> {
      emailTried.set(reply.request, email);
      await enforce(wrongPasswords, reply, { increment: false });
      const isRight = await check();
      await enforce(wrongPasswords, reply, { increment: !isRight });
      return isRight;
    },
  };
}
