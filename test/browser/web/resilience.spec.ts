import { expect, SMALL_GIG, test } from './support';

async function saveLyrics(desk, lyrics) {
  await desk.fill({ Lyrics: lyrics });
  await desk.click('Save');
  await expect(desk.heading).toHaveText('Anchor');
}

test('an edit made offline survives a reload, and reaches the server later', async ({
  desk,
  page,
  context,
  website,
  request,
}) => {
  const { token } = await desk.start(SMALL_GIG);
  await context.setOffline(true);
  await desk.click('Anchor', 'Edit');
  await saveLyrics(desk, 'written offline');
  await expect(desk.syncStatus).toHaveText('Offline 1 change waiting');

  await context.route('**/sync*', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('chart')).toHaveText('written offline');
  await expect(desk.syncStatus).toContainText('Sync will try again');

  await context.unroute('**/sync*');
  await desk.goTo('Account');
  await desk.click('Sync now');
  await desk.untilBackedUp();
  const pulled = await request.get(`${website.url}/sync`, { headers: { Authorization: `Bearer ${token}` } });
  expect(await pulled.text()).toContain('written offline');
});

test('a second tab follows without the server, and two open editors lose no words', async ({
  desk,
  page,
  context,
}) => {
  await desk.start(SMALL_GIG);
  await context.route('**/sync*', (route) => route.abort());
  const otherEditor = await desk.newTab(`${desk.pathOf('Anchor')}/edit`);
  const searching = await desk.newTab('/songs?q=second+tab');
  await expect(searching.page.getByText('No songs match')).toBeVisible();
  await expect(otherEditor.field('Lyrics')).toBeVisible();

  await desk.click('Anchor', 'Edit');
  await saveLyrics(desk, 'from the first tab');
  await saveLyrics(otherEditor, 'from the second tab');
  await expect(page.getByTestId('chart')).toHaveText('from the second tab');
  await expect(page.getByText(/Conflict copy.*from the first tab/s)).toBeVisible();
  await expect(searching.songTitles).toHaveText(['Anchor']);
});

test('a page whose code never arrived says so, and leaves the rest of the site working', async ({
  desk,
  page,
  context,
}) => {
  await context.route('**/assets/SetlistsPage-*', (route) => route.abort());
  await desk.start(SMALL_GIG);
  await context.setOffline(true);
  await desk.goTo('Setlists');
  await expect(page.getByText('You are offline')).toBeVisible();
  await desk.click('Try again');
  await expect(desk.notices).toContainText('Still can’t reach the server');
  await desk.click('Go to your songs', 'Anchor', 'Edit');
  await saveLyrics(desk, 'still typing');

  await context.unrouteAll();
  await context.setOffline(false);
  await desk.goTo('Setlists');
  await desk.click('Try again', 'Friday Gig');
  await desk.order.first().click();
  await expect(page.getByTestId('chart')).toHaveText('still typing');
});

test('a save that the browser refuses says so and keeps the text', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await desk.click('Anchor', 'Edit');
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await desk.fill({ Lyrics: 'worth keeping' });
  await desk.click('Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save on this device');

  await freeSpace.evaluate((free) => free());
  await desk.click('Save');
  await expect(desk.heading).toHaveText('Anchor');
  await expect(page.getByTestId('chart')).toHaveText('worth keeping');
});

test('a tab that a newer release has overtaken stops, and never shows an empty library', async ({
  desk,
  page,
}) => {
  await desk.start(SMALL_GIG);
  await page.evaluate(() => void indexedDB.open('downstage-library', 1000));
  await expect(page.getByText('Your library could not be opened')).toBeVisible();
  await desk.click('Try again');
  await expect(page.getByText('saved by a newer Downstage')).toBeVisible();
});
