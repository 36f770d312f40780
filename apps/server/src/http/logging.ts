import type { FastifyLoggerOptions } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Names what is logged, because a query string can hold a search and a database error a whole row. */
export const loggerOptions = (options: LogOptions): FastifyLoggerOptions => ({
  ...options,
  serializers: {
    req: ({ method, url, ip }) => ({ method, url: url.split('?', 1)[0], remoteAddress: ip }),
    err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
  },
});
