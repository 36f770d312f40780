import { expect, fileOf, test } from '../support';
import { importFiles, libraryRows, openImport } from './importSteps';

const openSettings = ({ page }) => page.getByRole('tab', { name: 'Settings' }).click();

test('Dropbox connects, gives files from several folders, and disconnects', async ({ phone }) => {
  const { page } = phone;
  await phone.start({ songs: [{ title: 'Harbour Lights Are Low', artist: 'The House Band' }] });
  await openImport(phone);
  await phone.tap(/^Dropbox/, 'Connect');
  await page.getByRole('checkbox', { name: /^Songbook\.csv/ }).click();
  await phone.tap('Charts', 'Select all', 'Up one folder', 'Backing tracks');
  await page.getByRole('checkbox', { name: /\.mp3/ }).click();
  await phone.tap('Continue with 4 files', 'Import 5 songs, update 1');
  await expect(libraryRows(phone)).toHaveCount(6);
  await expect(libraryRows(phone).first()).toHaveText(/Harbour Lights Are Low.*MP3/);

  await phone.restart();
  await openSettings(phone);
  await phone.tap('Disconnect Dropbox');
  await expect(phone.button('Connect Dropbox')).toBeVisible();
});

test('denied authorization leaves the connection off', async ({ phone }) => {
  await phone.start();
  await phone.set({ dropbox: 'denied' });
  await openImport(phone);
  await phone.tap(/^Dropbox/, 'Connect');
  await expect(phone.page.getByText('Dropbox access was denied')).toBeVisible();
  await openSettings(phone);
  await expect(phone.page.getByText('Not connected')).toBeVisible();
});

test('without a Dropbox service, the source opens the system’s file picker and Settings says so', async ({
  phone,
}) => {
  await phone.set({ dropbox: 'absent' });
  await phone.start();
  await openSettings(phone);
  await expect(phone.page.getByText('appears in the system’s file picker')).toBeVisible();
  await expect(phone.button('Connect Dropbox')).toBeHidden();

  await importFiles(phone, 'Dropbox', [fileOf('Tin Roof.cho', '[G]rain')]);
  await phone.tap('Import 1 song');
  await expect(libraryRows(phone)).toHaveText([/Tin Roof/]);
});

test('a lost connection keeps the ticked files, and can be retried', async ({ phone }) => {
  const { page } = phone;
  await phone.start();
  await openImport(phone);
  await phone.tap(/^Dropbox/, 'Connect', 'Select all');
  await phone.set({ airplaneMode: true });
  await phone.tap('Continue with 1 file');
  await expect(page.getByText('Couldn’t fetch Songbook.csv')).toBeVisible();
  await phone.tap('Charts');
  await expect(page.getByText('Couldn’t reach Dropbox')).toBeVisible();

  await phone.set({ airplaneMode: false });
  await phone.tap('Retry', 'Select all', 'Continue with 3 files');
  await expect(phone.button('Import 5 songs')).toBeVisible();
});
