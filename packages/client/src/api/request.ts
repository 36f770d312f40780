import type { ClientServices } from '../services';
import { ServerError, TimedOutError, UnreachableError } from './errors';

const TIMEOUT_MS = 15_000;

export interface Address {
  serverUrl: string;
  token?: string;
}

export const authorization = ({ token }: Address): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** Gives up on the work once it has gone the whole timeout without reporting progress. */
export function unlessStalled<Result>(
  work: (signal: AbortSignal, progressed: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    const progressed = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new TimedOutError('No progress'));
        controller.abort();
      }, TIMEOUT_MS);
    };
    progressed();
    work(controller.signal, progressed).then(resolve, (cause: unknown) =>
      reject(new UnreachableError(cause)),
    );
  }).finally(() => clearTimeout(timer));
}

/** One JSON call. It rejects with an UnreachableError or a ServerError. */
export async function request<Answer = void>(
  { fetch }: Pick<ClientServices, 'fetch'>,
  address: Address,
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE',
  path: string,
  body?: object,
): Promise<Answer> {
  const outcome = await unlessStalled(async (signal) => {
    const response = await fetch(address.serverUrl + path, {
      method,
      signal,
      headers: { ...authorization(address), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) return new ServerError(response.status, text);
    // A venue's Wi-Fi login page fails to parse here, and so counts as no answer.
    return (text ? JSON.parse(text) : undefined) as Answer;
  });
  if (outcome instanceof ServerError) throw outcome;
  return outcome;
}
