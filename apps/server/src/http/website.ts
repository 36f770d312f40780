import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';
import { styleNonceOf } from './securityHeaders';

const NEVER_A_PAGE = /^\/(assets|auth|files|sync)\//;
/** Where the website's build leaves room for the nonce (`html.cspNonce` in its Vite config). */
const NONCE_PLACEHOLDER = 'CSP_NONCE';

const asksForPage = ({ method, url, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') && !NEVER_A_PAGE.test(url);

async function sendPage(websiteDir: string, reply: FastifyReply) {
  const page = await readFile(join(websiteDir, 'index.html'), 'utf8').catch(() => {
    throw new HttpError(503, 'The website has not been built. Run npm run build.');
  });
  return reply
    .type('text/html; charset=utf-8')
    .send(page.replaceAll(NONCE_PLACEHOLDER, styleNonceOf(reply.raw)));
}

/** Answers whatever the API does not: the built site's files, its pages, or 404. */
export const website: FastifyPluginAsync<{ websiteDir?: string }> = async (app, { websiteDir }) => {
  if (websiteDir) {
    const namedByHash = join(websiteDir, 'assets', sep);
    await app.register(staticFiles, {
      root: websiteDir,
      index: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          path.startsWith(namedByHash) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
    for (const path of ['/', '/index.html']) {
      app.get(path, { schema: { hide: true } }, (_request, reply) => sendPage(websiteDir, reply));
    }
  }

  app.setNotFoundHandler((request, reply) => {
    if (websiteDir && asksForPage(request)) return sendPage(websiteDir, reply);
    throw new HttpError(404, 'There is nothing at this address.');
  });
};
