import { expect, SMALL_GIG, test } from './support';

test('a setlist is created, renamed and deleted', async ({ desk, page }) => {
  await desk.start();
  await desk.goTo('Setlists');
  await desk.click('New setlist', 'Create');
  await expect(desk.field('Name')).toHaveAttribute('aria-invalid', 'true');
  await desk.fill({ Name: 'Harvest Supper', Date: '2099-09-26', Venue: 'Village Hall' });
  await page.keyboard.press('Escape');
  await desk.answer('Keep editing');
  await desk.click('Create');
  await expect(page.getByText('Sat 26 Sep 2099 · Village Hall')).toBeVisible();

  await desk.click('Edit details');
  await desk.fill({ Name: 'Harvest Dance' });
  await desk.click('Save');
  await expect(page.getByRole('navigation', { name: 'Main' })).toContainText('Harvest Dance 26 Sep');
  await desk.click('More', 'Delete');
  await desk.answer('Delete');
  await expect(page.getByText('Create your first setlist')).toBeVisible();
});

test('totals follow the lengths and the timing, and Fit fills the set', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await desk.open(desk.pathOf('Friday Gig'));
  await expect(page.getByTestId('setlist-totals')).toHaveText('3 songs · 0:07:30');
  await desk.click('1 song untimed');
  await desk.fill({ Compass: '2:00' });
  await desk.click('Save');
  await expect(page.getByTestId('setlist-totals')).toHaveText('3 songs · 0:09:30');

  await desk.click('Timing');
  await desk.fill({ 'Start time': '8:30 pm', 'Gap in seconds': '30', 'Set length in minutes': '13' });
  await desk.click('Save');
  await expect(desk.control('0:10:30 show · 20:30 to 20:40')).toBeVisible();
  await expect(page.getByTestId('set-heading')).toContainText('2:30 to fill');

  await desk.click('Fit Set 1', /^Add “Davit”/);
  await expect(page.getByTestId('set-heading')).toContainText('On target');
  await expect(desk.order.filter({ hasText: 'Davit' })).toBeVisible();
});

test('a copy leaves out deleted songs, and lists how it differs from the original', async ({
  desk,
  page,
}) => {
  await desk.start({
    songs: [...SMALL_GIG.songs, { title: 'Gone', deleted: true }],
    setlists: [{ name: 'Friday Gig', items: ['Anchor', 'Gone', 'Ballast'] }],
  });
  await desk.goTo('Setlists');
  await desk.click('More for Friday Gig', 'Copy');
  await expect(desk.heading).toHaveText('Friday Gig copy');
  await expect(desk.notices).toContainText('Left out 1 deleted song: “Gone”');

  await desk.click('Remove Anchor', /Davit .*Add$/, '2 changes from “Friday Gig”');
  await expect(page.getByRole('region', { name: 'Added' })).toContainText('Davit');
  await expect(page.getByRole('region', { name: 'Dropped' })).toContainText('Anchor');
  await desk.click('Friday Gig');
  await expect(desk.order).toHaveText(['Anchor', 'Ballast']);
});

test('a setlist is shared by copying, by e-mail and through the share sheet', async ({ desk, page }) => {
  await page.addInitScript(() => (navigator.share = async (shared) => void (window.shared = shared)));
  await desk.start({
    songs: SMALL_GIG.songs,
    setlists: [{ name: 'Rock & Roll + more?', items: ['Anchor'] }],
  });
  await desk.goTo('Setlists');
  await desk.click(/^More for/, 'Share', 'Copy text');
  await expect(desk.notices).toContainText('copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toBe('Rock & Roll + more?\n\n1. Anchor (G)\n\nTotal: 1 song · 0:03:00');

  const [subject, body] = (await desk.control('E-mail').getAttribute('href'))
    .split('&')
    .map(decodeURIComponent);
  expect([subject, body]).toEqual([
    'mailto:?subject=Rock & Roll + more?',
    `body=${text.replaceAll('\n', '\r\n')}`,
  ]);
  await desk.click('Other apps');
  expect(await page.evaluate(() => window.shared)).toEqual({ title: 'Rock & Roll + more?', text });
});
