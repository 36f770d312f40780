import {
  MAX_REQUEST_BYTES,
  pullPageSchema,
  pullQuerySchema,
  pushAnswerSchema,
  pushSchema,
  refusalAnswerSchema,
} from '@downstage/core/api';
import { requireToken } from '../auth/tokens';
import type { Routes } from '../context';
import { FAILURES } from '../http/openApi';
import { pullPage } from './pull';
import { applyPush } from './push';
import { checkEntryCount, checkRunningOrders, schemaRefusal } from './refusals';

export const syncRoutes: Routes = async (app, context) => {
  const onRequest = requireToken(context);

  app.get(
    '/sync',
    {
      onRequest,
      schema: {
        summary: 'The next page of records that changed after a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullPageSchema, ...FAILURES },
      },
    },
    ({ token, query }) => pullPage(context, token.accountId, query),
  );

  app.post(
    '/sync',
    {
      onRequest,
      bodyLimit: MAX_REQUEST_BYTES,
      preValidation: async ({ body }) => checkEntryCount(body),
      attachValidation: true,
      schema: {
        summary: 'Merge records into the account, all or none',
        body: pushSchema,
        response: { 200: pushAnswerSchema, 422: refusalAnswerSchema, ...FAILURES },
      },
    },
    ({ token, body, validationError }) => {
      if (validationError) throw schemaRefusal(body, validationError.validation);
      checkRunningOrders(body);
      return applyPush(context, token.accountId, body);
    },
  );
};
