import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';

/** A failure that the server foresaw, worded for the musician. `extra` joins the answer's body. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly extra: object = {},
  ) {
    super(message);
  }
}

const FRAMEWORK_MESSAGES: Record<string, string> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'The request is too large.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The request has a Content-Type that this route does not take.',
};

/** A schema's message, with the field's name added where the message does not give it away. */
export function describeIssue({ instancePath, message = '' }: FastifySchemaValidationError): string {
  const field = instancePath.replace(/^(\/\w+\/\d+(?=\/))?\//, '').replaceAll('/', '.') || 'body';
  const mainWord = /^(?:new|current)?([A-Z]?[a-z]+)/.exec(field)?.[1] ?? field;
  const isNamed = message.toLowerCase().replaceAll('-', '').split(/\W/).includes(mainWord.toLowerCase());
  return isNamed ? message : `${message} (${field})`;
}

function foreseen(error: FastifyError): HttpError {
  const { statusCode = 500, validation: [issue] = [] } = error;
  if (error instanceof HttpError) return error;
  if (issue) return new HttpError(400, describeIssue(issue));
  if (statusCode < 500) return new HttpError(statusCode, FRAMEWORK_MESSAGES[error.code] ?? error.message);
  return new HttpError(500, 'The server had a problem. Try again in a moment.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message, extra } = foreseen(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply
    .code(statusCode)
    .type('application/json')
    .send({ message, ...extra });
}
