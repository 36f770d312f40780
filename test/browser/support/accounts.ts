import { randomUUID } from 'node:crypto';

export interface Login {
  email: string;
  password: string;
}

/** Signs up an account that no other test uses. */
export async function newAccount(server: { url: string }): Promise<Login & { token: string }> {
  const login = { email: `${randomUUID()}@example.com`, password: 'one two three four' };
  const answer = await fetch(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(login),
  });
  if (!answer.ok) throw new Error(await answer.text());
  return { ...login, token: (await answer.json()).token };
}
