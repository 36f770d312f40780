import { beforeEach, describe, expect, test, vi } from 'vitest';
import { aSong, PASSWORD } from '../server/support/api';
import { serverForTests } from '../server/support/backends';
import { newDevice, syncInTurn } from './support/devices';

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
