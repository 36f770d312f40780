import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { fileRoutes } from './files/routes';
import { answerError } from './http/errors';
import { loggerOptions, type LogOptions } from './http/logging';
import { OPEN_API } from './http/openApi';
import { SECURITY_HEADERS } from './http/securityHeaders';
import { statusRoutes } from './http/statusRoutes';
import { website } from './http/website';
import { LONGEST_REQUEST_MS, MINUTE, SERVER_LIMITS, type ServerLimits } from './limits';
import type { Stores } from './stores';
import { syncRoutes } from './sync/routes';

export interface AppOptions {
  /** The built website. Without it, only the API is served. */
  websiteDir?: string;
  /** Other origins whose pages may call the API. */
  corsOrigins?: (string | RegExp)[];
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  limits?: Partial<ServerLimits>;
  log?: LogOptions;
  now?: () => number;
}

/** Many clients send the JSON Content-Type with every call, also one without a body, such as signing out. */
function allowEmptyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

/** The whole API on the given stores, not yet listening. */
export function createApp(stores: Stores, options: AppOptions = {}): FastifyInstance {
  const { websiteDir, corsOrigins = [], trustedProxies = [], limits, log, now = Date.now } = options;
  const context: Context = { stores, limits: { ...SERVER_LIMITS, ...limits }, now };

  const app = Fastify({
    logger: log && loggerOptions(log),
    trustProxy: trustedProxies,
    bodyLimit: 16 * 1024,
    connectionTimeout: MINUTE,
    requestTimeout: LONGEST_REQUEST_MS,
    frameworkErrors: answerError,
  });
  allowEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  // Answer schemas only type and document: a rule tightened later must not make a stored record unreadable.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.decorateRequest('token');
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.register(helmet, SECURITY_HEADERS);
  app.register(cors, { origin: corsOrigins, methods: ['GET', 'HEAD', 'POST', 'DELETE'], maxAge: 7200 });
  app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.register(swagger, OPEN_API);

  for (const routes of [statusRoutes, authRoutes, syncRoutes, fileRoutes]) app.register(routes, context);
  app.register(website, { websiteDir });
  return app;
}
