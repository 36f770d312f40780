import { refusalAnswerSchema, type Refusal } from '@downstage/core/api';

/** No usable answer came. The server may or may not have acted. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('Can’t reach the server.', { cause });
  }
}

export class TimedOutError extends UnreachableError {}

/** A success that lacks this field came from something else, such as a venue's Wi-Fi login. */
export function requireField<Answer>(answer: Answer | undefined, field: keyof Answer): void {
  if (answer?.[field] === undefined) throw new UnreachableError('Not an answer from the API');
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
  /** False for an error page from something on the way, such as a proxy. */
  readonly isFromApi: boolean;

  constructor(status: number, body = '') {
    const answer = readAnswer(body);
    super(answer?.message ?? `The server could not do that (error ${status}).`);
    this.status = status;
    this.refused = answer?.refused ?? [];
    this.isFromApi = answer !== null;
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ServerError =>
  error instanceof ServerError && statuses.includes(error.status);
