import { addRecord } from '@downstage/client/library';
import { addSongs } from '@downstage/client/setlists';
import { openStage } from '@downstage/client/stage';
import { shownPage } from '@downstage/core/stage';
import { beforeEach, describe, expect, test } from 'vitest';
import { PASSWORD } from '../server/support/api';
import { serverForTests } from '../server/support/backends';
import { syncInTurn, twoDevices } from './support/devices';

describe('sync never disturbs the stage', () => {
  const server = serverForTests();
  let phone, website, songs, setlistId, stage, asOpened;

  beforeEach(async () => {
    ({ phone, website } = await twoDevices(server));
    songs = [await phone.addSong({ lyrics: 'As rehearsed' }), await phone.addSong({ title: 'Lantern' })];
    setlistId = (await addRecord(phone.library, 'setlists', { name: 'Friday Gig' })).id;
    await addSongs(phone, setlistId, songs);
    await syncInTurn(phone, website);
    stage = await openStage(phone, { setlistId });
    asOpened = stage.store.getState();
  });

  test('what the website changes during the gig shows only when the stage opens again', async () => {
    await website.editSong(songs[0], { lyrics: 'Rewritten', transpose: 5 });
    await website.editSong(songs[1], { deleted: true });
    await syncInTurn(website, phone);

    expect(stage.store.getState()).toBe(asOpened);
    expect(shownPage(asOpened).song).toMatchObject({ lyrics: 'As rehearsed', transpose: 0 });
    const { pages } = (await openStage(phone, { setlistId })).store.getState();
    expect(pages).toMatchObject([{ song: { lyrics: 'Rewritten', transpose: 5 } }]);
  });

  test('being signed out during the gig changes nothing on screen and asks nothing', async () => {
    for (const { id } of phone.notices.store.getState().shown) phone.notices.dismiss(id);
    await website.account.changePassword(PASSWORD, 'and the truth');
    await syncInTurn(phone);

    expect(phone.isSignedIn()).toBe(false);
    expect(stage.store.getState()).toBe(asOpened);
    expect([phone.notices.store.getState().shown, phone.questions.store.getState().open]).toEqual([[], null]);
  });

  test('a large sync moves a few records at a time on stage, and the rest on leaving it', async () => {
    const songCount = (device) => device.library.store.getState().songs.size;
    for (let count = 0; count < 60; count++) await Promise.all([phone.addSong(), website.addSong()]);
    const { lastSyncAt } = phone.settings.store.getState();
    const leave = phone.sync.goGently();
    for (const device of [website, phone, website]) await device.sync.syncNow();
    expect([songCount(phone), songCount(website)]).toEqual([62 + 16, 62 + 16]);
    expect(phone.settings.store.getState().lastSyncAt).toBe(lastSyncAt);

    leave();
    await expect.poll(() => songCount(phone), { timeout: 30_000 }).toBe(122);
    await syncInTurn(phone, website);
    expect(songCount(website)).toBe(122);
  });
});
