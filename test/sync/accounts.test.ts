import { signOutAndClear } from '@downstage/client/account';
import { songToForm } from '@downstage/core/songs';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { readDraft, writeDraft } from '../../packages/client/src/songs/drafts';
import { aSong, PASSWORD } from '../server/support/api';
import { serverForTests } from '../server/support/backends';
import { newDevice, syncCardOn, syncInTurn } from './support/devices';

const server = serverForTests();
const titlesIn = async (account) => (await account.pull()).songs.map(({ title }) => title).sort();
let phone, first, second;

beforeEach(async () => {
  [phone, first, second] = [await newDevice(server), await server.newAccount(), await server.newAccount()];
  await first.push({ songs: [aSong({ title: 'First’s' })] });
  await second.push({ songs: [aSong({ title: 'Second’s' })] });
  await phone.addSong({ title: 'Made offline' });
  await phone.signIn(first.email);
  await syncInTurn(phone);
});

async function switchTo({ email }, choice) {
  const onOtherAccount = vi.fn(async () => choice);
  await phone.account.signOut({ wipe: false });
  await phone.signIn(email, { onOtherAccount });
  return onOtherAccount;
}

const leaveDraft = ({ services }) =>
  writeDraft(services.preferences, null, { opened: null, texts: { ...songToForm(null), lyrics: 'Private' } });

describe('accounts never mix', () => {
  test('songs made without an account join the first one that signs in', async () => {
    const tablet = await newDevice(server);
    await tablet.signIn(first.email);
    await syncInTurn(tablet);
    expect(tablet.titles()).toEqual(['First’s', 'Made offline']);
  });

  test.each([
    ['copy', ['First’s', 'Made offline', 'Second’s'], ['First’s', 'Made offline', 'Second’s']],
    ['remove', ['Second’s'], ['Second’s']],
    ['cancel', ['First’s', 'Made offline'], ['Second’s']],
  ])('signing in as somebody else asks first: %s', async (choice, onPhone, inSecond) => {
    expect(await switchTo(second, choice)).toHaveBeenCalledExactlyOnceWith(first.user);
    await syncInTurn(phone);
    expect(phone.titles()).toEqual(onPhone);
    expect(await titlesIn(second)).toEqual(inSecond);
    expect(await titlesIn(first)).toEqual(['First’s', 'Made offline']);
  });

  test('signing in again as oneself asks nothing, and sends what was made in between', async () => {
    await phone.account.signOut({ wipe: false });
    await phone.addSong({ title: 'Signed out' });
    expect(await switchTo(first, 'remove')).not.toHaveBeenCalled();
    await syncInTurn(phone);
    expect(await titlesIn(first)).toEqual(['First’s', 'Made offline', 'Signed out']);
  });

  test('another server is asked about too, even when it reports the same user', async () => {
    const onOtherAccount = vi.fn(async () => 'cancel');
    phone.onNext('POST /elsewhere', () => Response.json({ token: 'other', user: first.user }));
    expect(await phone.signIn(first.email, { serverUrl: '/elsewhere', onOtherAccount })).toBe(false);
    expect(onOtherAccount).toHaveBeenCalledOnce();
  });

  test('an unsaved song is asked about, and removed, even when it is all that the device holds', async () => {
    await phone.account.signOut({ wipe: true });
    await phone.signIn(first.email);
    leaveDraft(phone);
    expect(await switchTo(second, 'remove')).toHaveBeenCalledOnce();
    expect(await readDraft(phone.services.preferences, null)).toBeUndefined();
  });

  test('an editor that outlives its library cannot save into the next account', async () => {
    const save = await phone.openEditor(await phone.addSong({ title: 'Private' }));
    await switchTo(second, 'remove');
    await expect(save({ lyrics: 'One more line' })).rejects.toThrow('no longer on this device');
    await syncInTurn(phone);
    expect(await titlesIn(second)).toEqual(['Second’s']);
  });

  test('one account’s last sync is not shown for the next', async () => {
    await phone.signIn(second.email, { onOtherAccount: async () => 'copy' });
    expect(syncCardOn(phone).lastSync).toBe('Not synced yet');
  });

  test.each(['POST /sync', 'GET /sync'])(
    'an answer to %s that comes after a change of account is dropped',
    async (route) => {
      await first.push({ songs: [aSong({ title: 'Private' })] });
      await phone.addSong({ title: 'Private too' });
      phone.onNext(route, async (send) => {
        const answer = await send();
        await switchTo(second, 'remove');
        return answer;
      });
      await syncInTurn(phone);
      expect(phone.titles()).toEqual(['Second’s']);
      expect(await titlesIn(second)).toEqual(['Second’s']);
    },
  );
});

test('a change of password elsewhere signs the phone out, and keeps its songs and waiting edits', async () => {
  await phone.addSong({ title: 'Waiting' });
  await first.json('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: 'and the truth' });
  await syncInTurn(phone);
  expect([phone.isSignedIn(), phone.titles()]).toEqual([false, ['First’s', 'Made offline', 'Waiting']]);

  await phone.signIn(first.email, { password: 'and the truth' });
  await syncInTurn(phone);
  expect(await titlesIn(first)).toEqual(phone.titles());
});

test('a wrong current password is an error that leaves the phone signed in', async () => {
  await expect(phone.account.changePassword('a guess', 'and the truth')).rejects.toThrow(
    'not your current password',
  );
  expect(phone.isSignedIn()).toBe(true);
});

test('songs kept after deleting the account join the next one without a question', async () => {
  await phone.account.deleteAccount(PASSWORD, { wipe: false });
  await phone.signIn(second.email);
  await syncInTurn(phone);
  expect(await titlesIn(second)).toEqual(['First’s', 'Made offline', 'Second’s']);
});

test('signing out of the website asks before it throws an unsaved song away', async () => {
  leaveDraft(phone);
  const confirm = vi.spyOn(phone.questions, 'confirm').mockResolvedValue(false);
  expect(await signOutAndClear(phone)).toBe(false);
  expect(confirm.mock.calls[0][0].message).toContain('1 change is not backed up');
});

test('signing in again never takes a song from under its open editor', async () => {
  for (let count = 0; count < 60; count++) await phone.addSong({ title: 'Anthem' });
  const song = await phone.addSong({ title: 'Zephyr' });
  await phone.library.openSong(song);
  const wasThere = new Set();
  phone.library.store.subscribe(({ songs, opened }) => wasThere.add(songs.has(song) && opened.has(song)));
  await phone.signIn(first.email);
  expect([...wasThere]).toEqual([true]);
});
