import { join, sep } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

const NEVER_A_PAGE = /^\/(assets|auth|files|sync)\//;

const asksForPage = ({ method, url, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') && !NEVER_A_PAGE.test(url);

/** Answers whatever the API does not: the built site's files, its pages, or 404. */
export const website: FastifyPluginAsync<{ websiteDir?: string }> = async (app, { websiteDir }) => {
  if (websiteDir) {
    const namedByHash = join(websiteDir, 'assets', sep);
    await app.register(staticFiles, {
      root: websiteDir,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          path.startsWith(namedByHash) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (websiteDir && asksForPage(request)) return reply.sendFile('index.html');
    throw new HttpError(404, 'There is nothing at this address.');
  });
};
