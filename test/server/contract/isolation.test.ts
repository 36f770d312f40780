import { beforeEach, expect, test } from 'vitest';
import { keepHouse } from '../../../apps/server/src/housekeeping';
import { DAY } from '../../../apps/server/src/limits';
import { anAttachment, aPdf, aSetlist, aSong, at, itemsOf, PASSWORD } from '../support/api';
import { onBothBackends } from '../support/backends';

onBothBackends('two accounts', {}, (server) => {
  const [song, setlist, attachment, pdf] = [
    aSong({ title: 'Mine', lyrics: 'My words' }),
    aSetlist(),
    anAttachment(),
    aPdf(),
  ];
  let me, other, remoteKey, myLibrary;

  beforeEach(async () => {
    [me, other] = [await server.newAccount(), await server.newAccount()];
    ({ remoteKey } = (await me.upload(pdf)).body);
    const attachments = [{ ...attachment, remoteKey }];
    await me.push({ songs: [song], setlists: [setlist], items: itemsOf(setlist, [song]), attachments });
    myLibrary = await me.pull();
  });

  async function expectMineUntouched() {
    expect(await me.pull()).toEqual(myLibrary);
    expect((await me.download(remoteKey)).body).toEqual(pdf);
  }

  test('a pull shows nothing of the other account', async () => {
    expect(myLibrary.songs).toHaveLength(1);
    expect(await other.pull()).toMatchObject({
      songs: [],
      setlists: [],
      items: [],
      attachments: [],
      deletions: [],
    });
  });

  test('pushing the same ids makes separate records, whatever ownerId says', async () => {
    const theirs = { updatedAt: at(9), ownerId: me.user.id, deleted: true };
    const { body } = await other.push({
      deviceId: 'other',
      songs: [{ id: song.id, title: 'Theirs', ...theirs }],
      setlists: [{ id: setlist.id, name: 'Theirs', ...theirs }],
      attachments: [{ ...attachment, ...theirs }],
    });
    const ownerId = other.user.id;
    expect(body).toMatchObject({
      songs: [{ ownerId, lyrics: '', notes: null }],
      setlists: [{ ownerId, notes: null }],
      items: [],
      attachments: [{ ownerId, remoteKey: null }],
    });
    await expectMineUntouched();
  });

  test('an item does not learn the title of the other account’s song', async () => {
    const { body } = await other.push({ setlists: [setlist], items: itemsOf(setlist, [song]) });
    expect(body.items).toMatchObject([{ songTitle: '' }]);
  });

  test('naming the other account’s file neither opens it nor gets it swept', async () => {
    await other.push({
      attachments: [anAttachment({ remoteKey }), anAttachment({ remoteKey, deleted: true })],
    });
    expect(await other.has(remoteKey)).toBe(false);
    expect(await other.download(remoteKey)).toMatchObject({ status: 404 });
    expect(await other.download(remoteKey, { range: 'bytes=999999-' })).toMatchObject({ status: 404 });
    for (const days of [0, 31]) await keepHouse(server.stores, Date.now() + days * DAY);
    await expectMineUntouched();
  });

  test.each([
    ['POST', '/auth/logout', {}],
    ['POST', '/auth/password', { currentPassword: PASSWORD, newPassword: 'and the truth' }],
    ['DELETE', '/auth/account', { password: PASSWORD }],
  ])('%s %s leaves the other account alone', async (method, path, body) => {
    await other.push(myLibrary);
    expect(await other.json(method, path, { ...body, ...me.user })).toMatchObject({ status: 204 });
    expect(await server.stranger.signIn(me.email)).toMatchObject({ status: 200 });
    await expectMineUntouched();
  });
});
