import { errorAnswerSchema } from '@downstage/core/api';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const OPEN_API: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Downstage API', version: '1' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    security: [{ token: [] }],
  },
  transform: jsonSchemaTransform,
};

export const WITHOUT_TOKEN = { security: [] };
export const FAILURES = { '4xx': errorAnswerSchema, '5xx': errorAnswerSchema };
export const NO_CONTENT = { 204: z.undefined(), ...FAILURES };
