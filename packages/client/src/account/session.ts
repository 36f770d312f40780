import type { User } from '@downstage/core/api';
import type { Keychain } from '../services';
import type { AccountLink } from '../storage';

export interface SignedIn {
  user: User;
  serverUrl: string;
  token: string;
  signInId: string;
}

// The token is kept with the id of its sign-in, so it can never be used for another account's library.
export const keepToken = (keychain: Keychain, { signInId, token }: SignedIn) =>
  keychain.write(`${signInId} ${token}`);

export async function sessionFor(link: AccountLink | null, keychain: Keychain): Promise<SignedIn | null> {
  if (!link?.signInId) return null;
  const [signInId, token] = (await keychain.read())?.split(' ') ?? [];
  return signInId === link.signInId && token
    ? { user: link.user, serverUrl: link.serverUrl, token, signInId }
    : null;
}

/** The library changed hands while work for an earlier sign-in was under way. */
export class SessionEndedError extends Error {}

export function requireSession(link: AccountLink | null, session: SignedIn): asserts link is AccountLink {
  if (link?.signInId !== session.signInId) throw new SessionEndedError('You have been signed out.');
}
