import { randomUUID } from 'node:crypto';
import {
  changePasswordSchema,
  deleteAccountSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@downstage/core/api';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../context';
import { removeOwnerlessFiles } from '../files/sweep';
import { HttpError } from '../http/errors';
import { FAILURES, NO_CONTENT, WITHOUT_TOKEN } from '../http/openApi';
import { hashPassword, matchesPassword } from './passwords';
import { createRateLimits } from './rateLimits';
import { requireToken, signedOut, startSession } from './tokens';

export const authRoutes: Routes = async (app, context) => {
  const { stores, now } = context;
  const { countSignUp, tryPassword } = await createRateLimits(app, context);
  const onRequest = requireToken(context);

  /** A wrong password is 403, because a 401 would tell the device that it is signed out. */
  async function confirmPassword(reply: FastifyReply, password: string) {
    const account = await stores.accounts.find('id', reply.request.token.accountId);
    if (!account) throw signedOut();
    const isRight = await tryPassword(reply, account.email, () =>
      matchesPassword(account.passwordHash, password),
    );
    if (!isRight) throw new HttpError(403, 'That is not your current password.');
  }

  app.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Create an account and sign in',
        body: signUpSchema,
        response: { 201: sessionSchema, ...FAILURES },
        ...WITHOUT_TOKEN,
      },
    },
    async ({ body: { email, password } }, reply) => {
      await countSignUp(reply);
      const account = {
        id: randomUUID(),
        email,
        passwordHash: await hashPassword(password),
        createdAt: now(),
      };
      const session = (await stores.accounts.add(account)) && (await startSession(context, account));
      if (!session) throw new HttpError(409, 'That e-mail address already has an account. Sign in instead.');
      return reply.code(201).send(session);
    },
  );

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        body: signInSchema,
        response: { 200: sessionSchema, ...FAILURES },
        ...WITHOUT_TOKEN,
      },
    },
    async ({ body: { email, password } }, reply) => {
      const account = await stores.accounts.find('email', email);
      const isRight = await tryPassword(
        reply,
        email,
        async () => !!account && matchesPassword(account.passwordHash, password),
      );
      const session = account && isRight && (await startSession(context, account));
      if (!session) throw new HttpError(401, 'Wrong e-mail or password.');
      return session;
    },
  );

  app.post(
    '/auth/logout',
    { onRequest, schema: { summary: 'End this token', response: NO_CONTENT } },
    async ({ token }, reply) => {
      await stores.tokens.remove(token.hash);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      onRequest,
      schema: {
        summary: 'Change the password and end every other token',
        body: changePasswordSchema,
        response: NO_CONTENT,
      },
    },
    async ({ token, body }, reply) => {
      await confirmPassword(reply, body.currentPassword);
      await stores.accounts.setPassword(token.accountId, await hashPassword(body.newPassword), token.hash);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/account',
    {
      onRequest,
      schema: {
        summary: 'Delete the account with its records and files',
        body: deleteAccountSchema,
        response: NO_CONTENT,
      },
    },
    async ({ token, body, log }, reply) => {
      await confirmPassword(reply, body.password);
      await stores.accounts.remove(token.accountId);
      await removeOwnerlessFiles(stores).catch((err: unknown) =>
        log.error({ err }, 'files left for the next sweep'),
      );
      return reply.code(204).send();
    },
  );
};
