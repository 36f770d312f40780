import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@downstage/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { DAY } from '../limits';
import type { Account, Token } from '../stores';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireToken`. */
    token: Token;
  }
}

/** Over a year, so that the tablet kept for the carol service is still signed in next winter. */
export const TOKEN_LAPSES_AFTER_MS = 400 * DAY;

export const digest = (text: string) => hash('sha256', text, 'base64url');

/** Undefined when the password was changed, or the account deleted, since `account` was read. */
export async function startSession({ stores, now }: Context, account: Account): Promise<Session | undefined> {
  const { id, email, createdAt, passwordHash } = account;
  const token = randomBytes(32).toString('base64url');
  const added = await stores.tokens.add({ hash: digest(token), accountId: id, usedAt: now() }, passwordHash);
  return added ? { token, user: { id, email, createdAt: new Date(createdAt).toISOString() } } : undefined;
}

/** An `onRequest` hook, so that a stranger's body is never parsed. */
export function requireToken({ stores, now }: Context) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const sent = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const token = sent && (await stores.tokens.find(digest(sent)));
    if (!token || now() - token.usedAt > TOKEN_LAPSES_AFTER_MS) {
      reply.header('www-authenticate', 'Bearer');
      throw signedOut();
    }
    // Once a day keeps an idle sync free of writes.
    if (now() - token.usedAt > DAY) await stores.tokens.touch(token.hash, now());
    request.token = token;
  };
}

export const signedOut = () => new HttpError(401, 'You are signed out. Sign in again to sync.');
