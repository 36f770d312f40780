import 'fake-indexeddb/auto';
import { addRecord } from '@downstage/client/library';
import { saveSong } from '@downstage/client/songs';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { openIndexedDbStorage } from '../../apps/web/src/database/openIndexedDbStorage';
import { startMemoryApi } from '../../dev/server';
import { aPdf, PASSWORD } from '../server/support/api';
import { serverForTests } from '../server/support/backends';
import { createTestDevice, pickedFile } from '../support/testClient';
import { syncInTurn } from '../sync/support/devices';

const server = serverForTests(startMemoryApi);

/** Each `launch()` opens another tab. */
function newBrowser() {
  const name = randomUUID();
  return createTestDevice({ downloadsAhead: false, openStorage: () => openIndexedDbStorage(name) });
}

it('keeps a setting from one tab when another notes its sync', async () => {
  const browser = await newBrowser();
  const [one, other] = [await browser.launch(), await browser.launch()];
  await one.settings.change({ showChords: false });
  await other.settings.change({ lastSyncAt: '2027-01-01T00:00:00.000Z' });
  expect((await browser.launch()).settings.store.getState()).toMatchObject({
    showChords: false,
    lastSyncAt: '2027-01-01T00:00:00.000Z',
  });
});

it('shows a song that another tab saved while this one was opening', async () => {
  const browser = await newBrowser();
  const other = await browser.launch();
  const storage = await browser.services.openStorage();
  const heard = new Promise((resolve) => storage.watch(resolve));
  browser.services.openStorage = async () => ({
    ...storage,
    async summaries(limit) {
      const page = await storage.summaries(limit);
      await Promise.all([addRecord(other.library, 'songs', { title: 'Lantern' }), heard]);
      return page;
    },
  });
  const { catalogue } = await (await browser.launch()).library.settled();
  expect(catalogue).toMatchObject([{ title: 'Lantern' }]);
});

it('uploads a file that was attached in a tab which has closed since', async () => {
  const [browser, account] = [await newBrowser(), await server.newAccount()];
  const tab = await browser.launch();
  await tab.account.signIn({
    mode: 'signIn',
    email: account.email,
    password: PASSWORD,
    serverUrl: server.url,
  });
  await saveSong(await browser.launch(), null, { title: 'Lantern' }, { pdf: pickedFile('a.pdf', aPdf()) });
  await syncInTurn(tab);
  expect((await account.pull()).attachments).toMatchObject([{ remoteKey: expect.any(String) }]);
});
