import type { Credentials } from '@downstage/core/api';

export const TEST_LOGIN: Credentials = { email: 'test@example.com', password: 'soundcheck' };

/** Signs the test login up like any other account, unless it is there already. */
export async function ensureTestLogin(apiUrl: string): Promise<void> {
  const answer = await fetch(`${apiUrl}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(TEST_LOGIN),
  });
  const body = await answer.text();
  if (!answer.ok && answer.status !== 409) throw new Error(`Cannot create the test login: ${body}`);
}
