import { useStore } from 'zustand';
import { useClient } from '../context';
import { useLibrary } from '../library';
import type { Standing } from '../sync/status';

export const useUser = () => useStore(useClient().account.store, ({ session }) => session?.user ?? null);

/** `expired` means that the server, not the user, ended the sign-in. */
export function useStanding(): Standing {
  const isSignedIn = useUser() !== null;
  const meantToBe = useLibrary(({ link }) => !!link?.signInId);
  return isSignedIn ? 'signedIn' : meantToBe ? 'expired' : 'signedOut';
}
