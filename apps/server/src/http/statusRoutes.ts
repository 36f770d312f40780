import { z } from 'zod';
import type { Routes } from '../context';
import { FAILURES, WITHOUT_TOKEN } from './openApi';

export const statusRoutes: Routes = async (app, { stores }) => {
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Whether the database and the media folder can be reached',
        response: { 200: z.object({ status: z.literal('ok') }), ...FAILURES },
        ...WITHOUT_TOKEN,
      },
    },
    async (request, reply) => {
      try {
        await stores.check();
        return { status: 'ok' as const };
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        return reply.code(503).send({ message: 'The server cannot reach its database or its media folder.' });
      }
    },
  );
};
