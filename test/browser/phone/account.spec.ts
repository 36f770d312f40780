import { randomUUID } from 'node:crypto';
import { expect, newAccount, test } from '../support';

const LIBRARY = { songs: [{ title: 'Low Tide', lyrics: 'first words' }] };
const rowsOf = (phone) => phone.page.getByTestId('song-row');
const openTab = (phone, name) => phone.page.getByRole('tab', { name }).click();

async function songsOnServer(api, { token }) {
  const answer = await fetch(`${api.url}/sync`, { headers: { Authorization: `Bearer ${token}` } });
  return (await answer.json()).songs;
}

async function signedInPhone(newPhone, api) {
  const account = await newAccount(api);
  const phone = await newPhone({ server: api });
  await phone.seed(LIBRARY);
  await phone.launch();
  await phone.signIn(account);
  await expect.poll(() => songsOnServer(api, account)).toHaveLength(1);
  await expect(rowsOf(phone)).toHaveText(['Low Tide']);
  return { account, phone };
}

async function editLyrics(phone, lyrics) {
  await phone.tap(/Low Tide/, 'Edit');
  await phone.page.getByRole('textbox', { name: 'Lyrics' }).fill(lyrics);
  await phone.tap('Save');
  await expect(phone.page.getByTestId('chart')).toHaveText(lyrics);
  await phone.tap('Back');
}

test('an edit in airplane mode is pending, and reconnecting syncs it and moves the last sync time', async ({
  newPhone,
  api,
}) => {
  const { account, phone } = await signedInPhone(newPhone, api);
  await phone.set({ airplaneMode: true });
  await editLyrics(phone, 'second words');
  await expect(rowsOf(phone)).toContainText('Pending');
  await openTab(phone, 'Settings');
  await expect(phone.page.getByText('1 change waiting')).toBeVisible();
  const lastSync = phone.page.getByText(/^Last sync/);
  const before = await lastSync.innerText();

  await phone.page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await phone.set({ airplaneMode: false });
  await expect(phone.page.getByText('Backed up', { exact: true })).toBeVisible();
  await expect(lastSync).not.toHaveText(before);
  expect(await songsOnServer(api, account)).toMatchObject([{ lyrics: 'second words' }]);
});

test('signing up checks the fields, and a wrong password says so', async ({ newPhone, api }) => {
  const phone = await newPhone({ server: api });
  await phone.launch();
  await phone.page.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
  await phone.page.getByLabel('Password').fill('short');
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText(/password/i);
  await phone.tap('Create an account', 'Sign up');
  await expect(phone.page.getByRole('alert')).toHaveText('Password needs 8 characters or more.');
  await phone.page.getByLabel('Password').fill('long enough now');
  await phone.tap('Sign up');
  await expect(phone.page.getByText('No songs yet')).toBeVisible();
});

test('signing out counts what is not backed up, keeps the library, and asks before another account takes it', async ({
  newPhone,
  api,
}) => {
  const { phone } = await signedInPhone(newPhone, api);
  await phone.set({ airplaneMode: true });
  await editLyrics(phone, 'second words');
  await openTab(phone, 'Settings');
  await phone.tap(/^Account/, 'Sign out');
  await expect(phone.page.getByRole('alertdialog')).toContainText('1 change is not backed up');
  await phone.tap('Sign out and keep them');

  await phone.set({ airplaneMode: false });
  const other = await newAccount(api);
  await phone.page.getByLabel('E-mail').fill(other.email);
  await phone.page.getByLabel('Password').fill(other.password);
  await phone.tap('Sign in', 'Remove from this device');
  await expect(phone.page.getByText('No songs yet')).toBeVisible();
  expect(await songsOnServer(api, other)).toEqual([]);
});

test('a new password sends other devices to Account, with their songs kept', async ({ newPhone, api }) => {
  const { account, phone } = await signedInPhone(newPhone, api);
  const tablet = await newPhone({ server: api });
  await tablet.launch();
  await tablet.signIn(account);
  await expect(rowsOf(tablet)).toHaveText(['Low Tide']);

  await openTab(phone, 'Settings');
  await phone.tap(/^Account/, 'Change password');
  await phone.page.getByLabel('Current password').fill(account.password);
  await phone.page.getByLabel('New password', { exact: true }).fill('another long one');
  await phone.tap('Save new password');
  await expect(phone.page.getByText(/Password changed/)).toBeVisible();

  await tablet.restart();
  await expect(tablet.page.getByText(/You were signed out/)).toBeVisible();
  await tablet.tap('Back');
  await expect(rowsOf(tablet)).toHaveText(['Low Tide']);
});

test('deleting the account leaves the songs on the device', async ({ newPhone, api }) => {
  const { account, phone } = await signedInPhone(newPhone, api);
  await openTab(phone, 'Settings');
  await phone.tap(/^Account/, 'Delete account');
  await phone.page.getByLabel('Password').fill(account.password);
  await phone.tap('Delete my account');
  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  expect(await songsOnServer(api, account)).toBeUndefined();
  await phone.restart();
  await expect(rowsOf(phone)).toHaveText(['Low Tide']);
});

test('a song that the server refuses shows its conflict and the reason', async ({ newPhone, api }) => {
  const phone = await newPhone({ server: api });
  await phone.seed({ songs: [...LIBRARY.songs, { title: 'Too Quick', tempoBpm: 999 }] });
  await phone.launch();
  await phone.signIn(await newAccount(api));
  await expect(rowsOf(phone)).toHaveText(['Low Tide', /Too Quick.*Conflict/]);
  await phone.tap(/Too Quick/);
  await expect(phone.page.getByRole('alert')).toContainText('20 to 300');
});

test('a first sync shows progress, and finishes after the app is killed in the middle', async ({
  newPhone,
  api,
}) => {
  const account = await newAccount(api);
  const phone = await newPhone({ server: api });
  await phone.seed({ songs: Array.from({ length: 1200 }, (_, index) => ({ title: `Song ${index}` })) });
  await phone.set({ delayMs: 400 });
  await phone.launch();
  await phone.signIn(account);
  await expect(phone.page.getByText(/Backing up: .* of 1,200/).first()).toBeVisible();
  await phone.launch();
  await phone.set({ delayMs: 0 });
  await openTab(phone, 'Settings');
  await expect(phone.page.getByText('Backed up', { exact: true })).toBeVisible({ timeout: 60_000 });

  const tablet = await newPhone({ server: api });
  await tablet.launch();
  await tablet.signIn(account);
  await expect(tablet.page.getByText('1,200 songs', { exact: true })).toBeVisible({ timeout: 60_000 });
});
