import { truncate, writeFile } from 'node:fs/promises';
import { expect, fileOf, newAccount, SAMPLE_MP3, SAMPLE_PDF, test } from '../support';

const WITH_BOTH = { title: 'River Road', mp3: SAMPLE_MP3, pdf: SAMPLE_PDF };

async function editSong(phone, song = { title: 'River Road' }) {
  await phone.start({ songs: [song] });
  await phone.tap(/River Road/, 'Edit');
}

async function attach(phone, row, file) {
  await phone.tap(row);
  await phone.pickFiles(phone.button(/from this device/), [file]);
}

async function expectBothToOpen(phone) {
  await expect(phone.page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await phone.tap('Play MP3');
  await expect(phone.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
}

test('an MP3 and a PDF attach from the device and outlast a restart', async ({ phone }) => {
  await editSong(phone);
  await attach(phone, /^Attach MP3/, SAMPLE_MP3);
  await attach(phone, /^Attach PDF/, SAMPLE_PDF);
  await expect(phone.button(/Attached when you save/)).toHaveCount(2);
  await phone.tap('Save');
  await expect(phone.button('Play MP3')).toBeVisible();

  await phone.restart();
  await phone.tap(/River Road/);
  await expectBothToOpen(phone);
});

test('an MP3 attaches from Dropbox', async ({ phone }) => {
  await editSong(phone);
  await phone.tap(
    /^Attach MP3/,
    'Choose from Dropbox',
    /^Connect/,
    /Backing tracks/,
    /Harbour Lights/,
    'Save',
  );
  await expect(phone.page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:20');
});

test('one file is replaced and the other removed', async ({ phone }) => {
  await editSong(phone, WITH_BOTH);
  await attach(phone, /^Harbour Lights/, fileOf('Take two.mp3', SAMPLE_MP3.buffer));
  await phone.tap(/^Kitchen Waltz/, 'Remove PDF', 'Save', 'Edit');
  await expect(phone.button(/^Take two\.mp3/)).toContainText('On this device');
  await expect(phone.button(/^Attach PDF/)).toContainText('up to 50 MB');
});

test('a file one byte over 50 MB is too large', async ({ phone }) => {
  const path = test.info().outputPath('long.mp3');
  await writeFile(path, SAMPLE_MP3.buffer);
  await truncate(path, 50 * 1024 * 1024 + 1);
  await editSong(phone);
  await attach(phone, /^Attach MP3/, path);
  await expect(phone.page.getByRole('alert')).toHaveText('File too large');
  await expect(phone.page.getByRole('alert')).toBeInViewport();
  await expect(phone.button(/^Attach MP3/)).toBeVisible();
});

test('a wrong type is refused by its content, and the old file stays', async ({ phone }) => {
  await editSong(phone, WITH_BOTH);
  await attach(phone, /^Kitchen Waltz/, fileOf('disguised.pdf', SAMPLE_MP3.buffer));
  await expect(phone.page.getByRole('alert')).toHaveText('This file is not a PDF.');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(phone.button(/^Kitchen Waltz\.pdf/)).toContainText('On this device');
});

test('denied file access points to Settings', async ({ phone }) => {
  await editSong(phone);
  await phone.set({ fileAccess: 'denied' });
  await phone.tap(/^Attach PDF/, 'Choose from this device', 'Open Settings');
  await expect.poll(() => phone.activity()).toMatchObject({ systemSettingsOpened: true });
});

test.describe('with an account', () => {
  /** An account into which one phone has put a song and both its files. */
  async function filledAccount(newPhone, api) {
    const account = await newAccount(api);
    const first = await newPhone({ server: api });
    await first.seed({ songs: [WITH_BOTH] });
    await first.signIn(account);
    await first.page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(first.page.getByText('Backed up', { exact: true })).toBeVisible();
    return account;
  }

  test('files reach a second device unasked, and open there offline', async ({ newPhone, api }) => {
    const account = await filledAccount(newPhone, api);
    const second = await newPhone({ server: api });
    await second.signIn(account);
    await expect.poll(() => second.storedFiles()).toHaveLength(2);
    await second.set({ airplaneMode: true });
    await second.restart();
    await second.tap(/River Road/);
    await expectBothToOpen(second);
  });

  test('a failed upload says why, and Retry shows its progress to the end', async ({ newPhone, api }) => {
    const phone = await newPhone({ server: api });
    await phone.seed({ songs: [{ title: 'River Road', mp3: SAMPLE_MP3 }] });
    await phone.page.route(`${api.url}/files`, (route) => route.abort());
    await phone.signIn(await newAccount(api));
    await phone.tap(/River Road/, 'Edit');
    const row = phone.button(/^Harbour Lights/);
    await expect(row).toContainText('Upload failed. Can’t reach the server.');

    const held = [];
    await phone.page.route(`${api.url}/files`, (route) => held.push(route));
    await phone.tap('Retry');
    await expect(row).toContainText('Uploading');
    await expect(phone.page.getByRole('progressbar', { name: SAMPLE_MP3.name })).toBeVisible();
    await expect.poll(() => held.length).toBe(1);
    await held[0].continue();
    await expect(row).toContainText('Backed up');
  });

  test('files that have not come down say so, and open by themselves on reconnecting', async ({
    newPhone,
    api,
  }) => {
    const account = await filledAccount(newPhone, api);
    const second = await newPhone({ server: api });
    await second.page.route(`${api.url}/files/*`, (route) => route.abort());
    await second.signIn(account);
    await second.tap(/River Road/);
    await expect(second.page.getByText('The MP3 is not on this device')).toBeVisible();
    await expect(second.page.getByText('The PDF is not on this device')).toBeVisible();

    await second.set({ airplaneMode: true });
    await second.page.unrouteAll();
    await second.set({ airplaneMode: false });
    await expectBothToOpen(second);
  });
});
