import type { Credentials, Session, User } from '@downstage/core/api';
import { createStore } from 'zustand';
import { hasStatus, request, requireField, type Address } from '../api';
import type { Library } from '../library';
import type { ClientServices } from '../services';
import type { Settings } from '../settings/openSettings';
import { countDrafts, forgetDrafts } from '../songs/drafts';
import { failAsStorageError } from '../storage';
import { keepToken, SessionEndedError, sessionFor, type SignedIn } from './session';

export interface SignInRequest extends Credentials {
  mode: 'signIn' | 'signUp';
  serverUrl?: string;
  /** Asked when the library here belongs to somebody else: copy it into the new account, or remove it. */
  onOtherAccount: (previous: User) => Promise<'copy' | 'remove' | 'cancel'>;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

const ignore = () => undefined;

export async function openAccount(services: ClientServices, library: Library, settings: Settings) {
  const { keychain, files } = services;
  const currentLink = () => library.store.getState().link;
  // On iOS a token outlives the app that saved it.
  if (!currentLink()) await keychain.clear().catch(ignore);
  const restored = await sessionFor(currentLink(), keychain);
  const store = createStore<{ session: SignedIn | null }>(() => ({ session: restored }));

  // Another browser tab may sign in or out.
  library.store.subscribe(({ link }, before) => {
    if (link?.signInId === before.link?.signInId) return;
    void sessionFor(link, keychain).then((session) => {
      const isNews = session?.signInId !== store.getState().session?.signInId;
      if (isNews && link?.signInId === currentLink()?.signInId) store.setState({ session });
    });
  });

  /** Signing out works offline too: a token that the server was not told about lapses by itself. */
  const revoke = (address: Address) => void request(services, address, 'POST', '/auth/logout').catch(ignore);

  async function removeLibrary() {
    await library.wipe();
    await forgetDrafts(services.preferences);
    await Promise.all((await files.list()).map(files.remove));
  }

  async function endSession() {
    store.setState({ session: null });
    await keychain.clear().catch(ignore);
  }

  const forgetLastSync = () => settings.change({ lastSyncAt: null }).catch(ignore);
  const leave = () => endSession().then(forgetLastSync);

  /** After a 401. The library stays, and stays this account's. */
  async function expire(session: SignedIn) {
    if (currentLink()?.signInId === session.signInId) await endSession();
  }

  async function requestAsUser(method: 'POST' | 'DELETE', path: string, body: object) {
    const { session } = store.getState();
    if (!session) throw new SessionEndedError('Sign in first.');
    await request(services, session, method, path, body).catch(async (error: unknown) => {
      if (hasStatus(error, 401)) await expire(session);
      throw error;
    });
  }

  return {
    store,
    expire,

    /** Resolves to false when the user backs out of the question about another account's library. */
    async signIn(signIn: SignInRequest): Promise<boolean> {
      const { mode, email, password, serverUrl = services.server.defaultUrl } = signIn;
      const path = mode === 'signUp' ? '/auth/signup' : '/auth/login';
      const answer = await request<Session>(services, { serverUrl }, 'POST', path, {
        email,
        password,
      });
      requireField(answer, 'token');
      const { token, user } = answer;
      const session = { user, serverUrl, token, signInId: services.newId() };

      const { link, songs, setlists } = await library.settled();
      // Any server can report any id, so another address is another account.
      const changesHands = link && (link.user.id !== user.id || link.serverUrl !== serverUrl);
      if (changesHands && songs.size + setlists.size + (await countDrafts(services.preferences)) > 0) {
        const choice = await signIn.onOtherAccount(link.user);
        if (choice === 'cancel') {
          revoke(session);
          return false;
        }
        if (choice === 'remove') await removeLibrary();
      }
      await keepToken(keychain, session).catch(failAsStorageError);
      if (changesHands) await forgetLastSync();
      await library.relink({ user, serverUrl, cursor: null, signInId: session.signInId });
      if (store.getState().session?.signInId !== session.signInId) store.setState({ session });
      return true;
    },

    async signOut({ wipe }: { wipe: boolean }) {
      const { session } = store.getState();
      if (wipe) await removeLibrary();
      else await library.transact({ decide: (_, link) => ({ link: link && { ...link, signInId: null } }) });
      if (session) revoke(session);
      await leave();
    },

    changePassword: (currentPassword: string, newPassword: string) =>
      requestAsUser('POST', '/auth/password', { currentPassword, newPassword }),

    /** Without `wipe`, the songs stay on this device and belong to no account. */
    async deleteAccount(password: string, { wipe }: { wipe: boolean }) {
      await requestAsUser('DELETE', '/auth/account', { password });
      await (wipe ? removeLibrary() : library.relink(null));
      await leave();
    },
  };
}
