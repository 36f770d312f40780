import { uploadAnswerSchema } from '@downstage/core/api';
import { MIME_TYPES } from '@downstage/core/attachments';
import multipart from '@fastify/multipart';
import type { SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireToken } from '../auth/tokens';
import type { Routes } from '../context';
import { FAILURES } from '../http/openApi';
import { sendFile } from './download';
import { receiveFile } from './upload';

const FILE_BYTES = {
  content: Object.fromEntries(Object.values(MIME_TYPES).map((type) => [type, { schema: z.file() }])),
};

/** The form is streamed and never becomes a body, so its schema is only for the OpenAPI document. */
const describeForm: SwaggerTransform = (route) =>
  jsonSchemaTransform({
    ...route,
    schema: { ...route.schema, consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) },
  });

export const fileRoutes: Routes = async (app, context) => {
  // The plugin's own limit would cut a file short, where `receiveFile` refuses it.
  await app.register(multipart, { limits: { fileSize: Infinity, parts: 10, fieldSize: 1024 } });
  const onRequest = requireToken(context);

  app.post(
    '/files',
    {
      onRequest,
      // Browsers and phones read the answer only once they have sent everything.
      onError: async ({ raw }) => void raw.unpipe().resume(),
      config: { swaggerTransform: describeForm },
      schema: { summary: 'Store an MP3 or a PDF', response: { 201: uploadAnswerSchema, ...FAILURES } },
    },
    async (request, reply) => {
      const remoteKey = await receiveFile(context, request);
      return reply.code(201).send({ remoteKey });
    },
  );

  app.route({
    method: ['GET', 'HEAD'],
    url: '/files/:key',
    onRequest,
    schema: {
      summary: 'A stored file, or one range of it',
      params: z.object({ key: z.string() }),
      response: { 200: FILE_BYTES, 206: FILE_BYTES, ...FAILURES },
    },
    handler: ({ params }, reply) => sendFile(context.stores, params.key, reply),
  });
};
