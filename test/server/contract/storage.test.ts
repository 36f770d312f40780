import { beforeEach, expect, test } from 'vitest';
import { keepHouse } from '../../../apps/server/src/housekeeping';
import { DAY, MB } from '../../../apps/server/src/limits';
import { anAttachment, aPdf, aSong, at } from '../support/api';
import { onBothBackends } from '../support/backends';

onBothBackends('an account’s storage', { limits: { accountFileBytes: MB } }, (server) => {
  let me;
  beforeEach(async () => void (me = await server.newAccount()));

  async function sweepOnDays(...days) {
    for (const day of days) await keepHouse(server.stores, Date.now() + day * DAY);
  }

  async function songWithFile(sizeBytes) {
    const { remoteKey } = (await me.upload(aPdf(sizeBytes))).body;
    const attachment = anAttachment({ remoteKey });
    const song = aSong({ id: attachment.songId, pdfId: attachment.id });
    let minute = 0;
    function change(songChanges, attachmentChanges) {
      const updatedAt = at(minute++);
      return me.push({
        songs: [{ ...song, ...songChanges, updatedAt }],
        attachments: [{ ...attachment, ...attachmentChanges, updatedAt }],
      });
    }
    await change();
    return { remoteKey, change, removeFile: () => change({ pdfId: null }, { deleted: true }) };
  }

  test('a file that nothing ever referred to is swept after 30 days, and no sooner', async () => {
    const { remoteKey } = (await me.upload(aPdf())).body;
    await sweepOnDays(0, 29);
    expect(await me.has(remoteKey)).toBe(true);
    await sweepOnDays(30);
    expect(await me.has(remoteKey)).toBe(false);
    expect(await server.stores.media.sizeOf(remoteKey)).toBeUndefined();
  });

  test('a removed file’s 30 days start when it is removed, and again if it was used in between', async () => {
    const { remoteKey, change, removeFile } = await songWithFile();
    await sweepOnDays(0, 100);
    await removeFile();
    await sweepOnDays(100, 129);
    await change();
    await sweepOnDays(130);
    await removeFile();
    await sweepOnDays(131, 160);
    expect(await me.has(remoteKey)).toBe(true);
    await sweepOnDays(161);
    expect(await me.has(remoteKey)).toBe(false);
  });

  test.each([false, true])('a deleted song keeps its file (attachment deleted too: %s)', async (deleted) => {
    const { remoteKey, change } = await songWithFile();
    await change({ deleted: true }, { deleted });
    await sweepOnDays(0, 300);
    expect(await me.has(remoteKey)).toBe(true);
  });

  test('a full account is told its limit, still syncs, and gets room by removing a file', async () => {
    const { removeFile } = await songWithFile(MB);
    expect(await me.upload(aPdf())).toMatchObject({
      status: 413,
      body: { message: 'Your account’s 1 MB of storage is full. Remove some MP3s or PDFs to make room.' },
    });
    expect(await (await server.newAccount()).upload(aPdf())).toMatchObject({ status: 201 });
    expect(await removeFile()).toMatchObject({ status: 200 });
    await sweepOnDays(0);
    expect(await me.upload(aPdf(MB))).toMatchObject({ status: 201 });
  });

  test('files that wait to be swept cannot pile up without end', async () => {
    const statuses = [];
    for (let round = 0; round < 3; round++) {
      statuses.push((await me.upload(aPdf(MB))).status);
      await sweepOnDays(0);
    }
    expect(statuses).toEqual([201, 201, 413]);
  });

  test('uploads at once cannot pass the limit together', async () => {
    const answers = await Promise.all([1, 2, 3, 4].map(() => me.upload(aPdf(400_000))));
    const taken = answers.filter(({ status }) => status === 201);
    expect(taken.length).toBeLessThanOrEqual(2);
    expect(await server.stores.files.ownedBy(me.user.id)).toHaveLength(taken.length);
  });
});
