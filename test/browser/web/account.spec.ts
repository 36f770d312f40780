import { randomUUID } from 'node:crypto';
import { expect, generateSongs, SAMPLE_PDF, SMALL_GIG, test } from './support';

/** Everything that the site keeps in this browser, as one text. */
const storedText = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const kept = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        kept.push(await done(store.getAllKeys()), await done(store.getAll()));
      }
      database.close();
    }
    return JSON.stringify(kept);
  });

test('signing up checks the fields, and leads to an empty library', async ({ desk, page }) => {
  await desk.open('/');
  await expect(page.getByText('replaces a performer’s paper songbook')).toBeVisible();
  await desk.click('Create an account');
  await expect(page).toHaveURL(/sign-up$/);
  await desk.fill({ 'E-mail': `${randomUUID()}@example.com`, Password: 'short' });
  await desk.click('Sign up');
  await expect(desk.field('Password')).toHaveAccessibleDescription('Password needs 8 characters or more.');
  await expect(desk.field('Password')).toBeFocused();

  await desk.fill({ Password: 'long enough now' });
  await page.keyboard.press('Enter');
  await expect(page.getByText('No songs yet')).toBeVisible();
});

test('a bookmark opens its page after signing in, and a wrong password says so', async ({ desk, page }) => {
  const account = await desk.makeAccount(SMALL_GIG);
  await desk.open(desk.pathOf('Friday Gig'));
  await desk.signIn({ ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await desk.signIn(account);
  await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'Compass']);
  await expect(page).toHaveTitle('Friday Gig · Downstage');

  for (const [path, what] of [
    ['/songs/none', 'song'],
    ['/setlists/none/songbook', 'setlist'],
    ['/none', 'page'],
  ]) {
    await desk.open(path);
    await expect(page.getByText(`There is no such ${what}`)).toBeVisible();
  }
});

test('signing out warns about waiting changes, then clears this browser and its other tabs', async ({
  desk,
  page,
  context,
}) => {
  const { email } = await desk.start({ songs: [{ title: 'Anchor', pdf: SAMPLE_PDF }] });
  const otherTab = await desk.newTab(desk.pathOf('Anchor'));
  await expect(otherTab.page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await context.setOffline(true);
  await desk.field('Select all').check();
  await desk.click('Add to setlist');
  await desk.fill({ Name: 'Unsent' });
  await desk.click('Create');
  await expect(desk.heading).toHaveText('Unsent');

  await desk.goTo('Account');
  await desk.click('Sign out');
  await expect(page.getByRole('alertdialog')).toContainText('1 change is not backed up');
  await desk.answer('Cancel');
  expect(await storedText(page)).toContain('Unsent');

  await desk.click('Sign out');
  await desk.answer('Sign out anyway');
  for (const tab of [desk, otherTab]) await expect(tab.heading).toHaveText('Sign in');
  await expect
    .poll(() => storedText(page))
    .not.toMatch(new RegExp(`anchor|unsent|token|\\.pdf|${email}`, 'i'));
});

test('when the server ends the sign-in, the library and the text being typed stay', async ({
  desk,
  page,
  website,
  request,
}) => {
  const account = await desk.start({ songs: [...SMALL_GIG.songs, ...generateSongs(100)] });
  await desk.open(`${desk.pathOf('Anchor')}/edit`);
  await desk.fill({ Lyrics: 'half a verse' });
  const newPassword = 'changed on the phone';
  await request.post(`${website.url}/auth/password`, {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { currentPassword: account.password, newPassword },
  });

  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await desk.signIn({ ...account, password: newPassword });
  await desk.untilBackedUp();
  await expect(desk.field('Lyrics')).toHaveValue('half a verse');
  await desk.click('Save');
  await expect(page.getByTestId('chart')).toHaveText('half a verse');
});

test('the password can be changed', async ({ desk, page }) => {
  const account = await desk.start(SMALL_GIG);
  await desk.goTo('Account');
  await desk.click('Change password');
  await desk.fill({ 'Current password': 'a wrong guess', 'New password': 'five six seven eight' });
  await desk.click('Save new password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await desk.fill({ 'Current password': account.password });
  await desk.click('Save new password');
  await expect(desk.notices).toContainText('Password changed');

  await desk.click('Sign out');
  await desk.signIn({ ...account, password: 'five six seven eight' });
  await expect(desk.songTitles).toHaveCount(5);
});

test('deleting the account clears the browser, and its password no longer works', async ({ desk, page }) => {
  const account = await desk.start(SMALL_GIG);
  await desk.goTo('Account');
  await desk.click('Delete account');
  await desk.fill({ Password: account.password });
  await desk.click('Delete my account');
  await expect(desk.heading).toHaveText('Sign in');
  expect(await storedText(page)).not.toContain('Anchor');
  await desk.signIn(account);
  await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('the appearance follows the system until one is chosen', async ({ desk, page }) => {
  const [light, dark] = ['rgb(243, 243, 239)', 'rgb(11, 15, 13)'];
  await page.emulateMedia({ colorScheme: 'dark' });
  await desk.start();
  await expect(page.locator('body')).toHaveCSS('background-color', dark);
  await desk.goTo('Account');
  await desk.field('Light').check();
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', light);
});
