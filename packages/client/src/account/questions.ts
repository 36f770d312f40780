import { countOf } from '@downstage/core/text';
import type { Client } from '../openClient';
import { backlogOf } from '../sync/status';

const waitingIn = ({ library }: Client) => backlogOf(library.store.getState()).waiting;

function backupNote(client: Client): string {
  const waiting = waitingIn(client);
  return waiting === 0
    ? 'Everything here is backed up.'
    : `${countOf(waiting, 'change is', 'changes are')} not backed up, and would be lost by removing the library.`;
}

export async function askAboutOtherLibrary(client: Client, previousEmail: string, email: string) {
  const choice = await client.questions.ask({
    title: 'This library belongs to another account',
    message: `The songs here are from ${previousEmail}. Copy them into ${email}, or remove them from this device? ${backupNote(client)}`,
    answers: [
      { label: 'Copy into this account', value: 'copy' },
      { label: 'Remove from this device', value: 'remove', destructive: true },
    ],
  });
  return choice ?? 'cancel';
}

/** On a phone the library stays unless the user chooses to remove it. */
export async function askAndSignOut(client: Client): Promise<boolean> {
  const wipe = await client.questions.ask({
    title: 'Sign out?',
    message: `Your songs and setlists can stay on this device. ${backupNote(client)}`,
    answers: [
      { label: 'Sign out and keep them', value: false },
      { label: 'Sign out and remove them', value: true, destructive: true },
    ],
  });
  return wipe !== null && client.notices.attempt(client.account.signOut({ wipe }));
}

/** A browser may be shared, so its copy always goes. It asks first only if that would lose something. */
export async function signOutAndClear(client: Client): Promise<boolean> {
  const question = {
    title: 'Sign out and lose changes?',
    message: `Signing out removes the library from this browser. ${backupNote(client)}`,
    action: 'Sign out anyway',
  };
  if (waitingIn(client) > 0 && !(await client.questions.confirm(question))) return false;
  return client.notices.attempt(client.account.signOut({ wipe: true }));
}
