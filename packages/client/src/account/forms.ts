import {
  changePasswordSchema,
  deleteAccountSchema,
  serverAddressSchema,
  signInSchema,
  signUpSchema,
} from '@downstage/core/api';
import { readForm } from '@downstage/core/records';
import { useClient } from '../context';
import { useForm } from '../forms';
import { useLibrary } from '../library';
import type { SignInRequest } from './openAccount';
import { askAboutOtherLibrary } from './questions';

export type SignInMode = SignInRequest['mode'];

/** `submit` resolves to true once the user is signed in. */
export function useSignInForm(mode: SignInMode) {
  const client = useClient();
  const { defaultUrl, allowsHttp } = client.services.server;
  const link = useLibrary((library) => library.link);
  const credentials = mode === 'signUp' ? signUpSchema : signInSchema;
  return useForm({
    initial: { email: link?.user.email ?? '', password: '', serverUrl: link?.serverUrl ?? defaultUrl },
    read: (texts) => readForm(credentials.extend({ serverUrl: serverAddressSchema(allowsHttp) }), texts),
    save: (typed) =>
      client.account.signIn({
        ...typed,
        mode,
        onOtherAccount: ({ email }) =>
          link && link.serverUrl !== typed.serverUrl
            ? askAboutOtherLibrary(
                client,
                `${email} on ${link.serverUrl}`,
                `${typed.email} on ${typed.serverUrl}`,
              )
            : askAboutOtherLibrary(client, email, typed.email),
      }),
  });
}

export function useChangePasswordForm() {
  const { account, notices } = useClient();
  return useForm({
    initial: { currentPassword: '', newPassword: '' },
    read: (texts) => readForm(changePasswordSchema, texts),
    async save({ currentPassword, newPassword }) {
      await account.changePassword(currentPassword, newPassword);
      notices.show('Password changed. Your other devices are signed out.');
      return true;
    },
  });
}

export function useDeleteAccountForm({ wipe }: { wipe: boolean }) {
  const { account, notices } = useClient();
  return useForm({
    initial: { password: '' },
    read: (texts) => readForm(deleteAccountSchema, texts),
    async save({ password }) {
      await account.deleteAccount(password, { wipe });
      notices.show('Your account is deleted');
      return true;
    },
  });
}
