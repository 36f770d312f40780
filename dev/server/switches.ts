import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const SWITCHES_PATH = '/dev/switches';

const switchesSchema = z.strictObject({
  /** Every request waits this long. */
  delayMs: z.number().min(0),
  /** Connections are cut without an answer. */
  offline: z.boolean(),
  /** Every request is answered 503. */
  refusing: z.boolean(),
});

type Switches = z.infer<typeof switchesSchema>;

/** Makes the app misbehave on demand: change the object, or post changes to /dev/switches. */
export function addSwitches(app: FastifyInstance): Switches {
  const switches: Switches = { delayMs: 0, offline: false, refusing: false };

  app.get(SWITCHES_PATH, () => switches);
  app.post(SWITCHES_PATH, { schema: { body: switchesSchema.partial() } }, ({ body }) =>
    Object.assign(switches, body),
  );

  app.addHook('onRequest', async (request, reply) => {
    if (request.url === SWITCHES_PATH) return;
    if (switches.delayMs > 0) await sleep(switches.delayMs, undefined, { ref: false });
    if (switches.offline) return void reply.hijack().raw.destroy();
    if (switches.refusing)
      return reply.code(503).send({ message: 'The server is refusing requests for now.' });
  });
  return switches;
}
