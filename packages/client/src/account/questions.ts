import { countOf } from '@downstage/core/text';
import { uncheckedFiles } from '../attachments/filesState';
import type { Client } from '../openClient';
import { countDrafts } from '../songs/drafts';
import { backlogOf } from '../sync/status';

/** How many changes would go with the library, an editor's unsaved text included. */
async function waitingIn({ library, attachments, services }: Client) {
  const state = await library.settled();
  const { waiting } = backlogOf(state, uncheckedFiles(attachments.store.getState(), state.link?.signInId));
  return waiting + (await countDrafts(services.preferences));
}

function backupNote(waiting: number): string {
  return waiting === 0
    ? 'Everything here is backed up.'
    : `${countOf(waiting, 'change is', 'changes are')} not backed up, and would be lost by removing the library.`;
}

export async function askAboutOtherLibrary(client: Client, previous: string, next: string) {
  const waiting = await waitingIn(client);
  const choice = await client.questions.ask({
    title: 'This library belongs to another account',
    message: `The songs here are from ${previous}. Copy them into ${next}, or remove them from this device? ${backupNote(waiting)}`,
    answers: [
      { label: 'Copy into this account', value: 'copy' },
      { label: 'Remove from this device', value: 'remove', destructive: true },
    ],
  });
  return choice ?? 'cancel';
}

/** On a phone the library stays unless the user chooses to remove it. */
export async function askAndSignOut(client: Client): Promise<boolean> {
  const waiting = await waitingIn(client);
  const wipe = await client.questions.ask({
    title: 'Sign out?',
    message: `Your songs and setlists can stay on this device. ${backupNote(waiting)}`,
    answers: [
      { label: 'Sign out and keep them', value: false },
      { label: 'Sign out and remove them', value: true, destructive: true },
    ],
  });
  return wipe !== null && client.notices.attempt(client.account.signOut({ wipe }));
}

/** A browser may be shared, so its copy always goes. It asks first only if that would lose something. */
export async function signOutAndClear(client: Client): Promise<boolean> {
  const waiting = await waitingIn(client);
  const question = {
    title: 'Sign out and lose changes?',
    message: `Signing out removes the library from this browser. ${backupNote(waiting)}`,
    action: 'Sign out anyway',
  };
  if (waiting > 0 && !(await client.questions.confirm(question))) return false;
  return client.notices.attempt(client.account.signOut({ wipe: true }));
}
