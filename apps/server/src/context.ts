import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerLimits } from './limits';
import type { Stores } from './stores';

/** What the server's rules work with. */
export interface Context {
  stores: Stores;
  limits: ServerLimits;
  now: () => number;
}

export type Routes = FastifyPluginAsyncZod<Context>;
