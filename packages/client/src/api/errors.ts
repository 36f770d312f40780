import { refusalAnswerSchema, type Refusal } from '@downstage/core/api';

/** No usable answer came. The server may or may not have acted. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('Can’t reach the server.', { cause });
  }
}

const answerSchema = refusalAnswerSchema.partial({ refused: true });

function readAnswer(body: string) {
  try {
    return answerSchema.parse(JSON.parse(body));
  } catch {
    // A proxy's error page, not our server's answer.
    return null;
  }
}

/** The server answered with an error. */
export class ServerError extends Error {
  readonly status: number;
  readonly refused: Refusal[];

  constructor(status: number, body = '') {
    const answer = readAnswer(body);
    super(answer?.message ?? `The server could not do that (error ${status}).`);
    this.status = status;
    this.refused = answer?.refused ?? [];
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ServerError =>
  error instanceof ServerError && statuses.includes(error.status);
