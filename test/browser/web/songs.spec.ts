import { expect, generateSongs, SMALL_GIG, test } from './support';

const SEARCH = 'Search titles, artists and lyrics';

test('the table sorts and searches, and its address keeps both', async ({ desk, page }) => {
  await desk.start({
    songs: [
      { title: 'Café Waltz', artist: 'Trio', durationSec: 200 },
      { title: 'Night Bus', artist: 'Cafe Band', durationSec: 300 },
      { title: 'Old Pier', durationSec: 100, lyrics: 'We met\nat the ca[G]fé on the pier' },
      { title: 'Untimed' },
    ],
  });
  await desk.click('Length');
  await expect(desk.songTitles).toHaveText(['Old Pier', 'Café Waltz', 'Night Bus', 'Untimed']);
  await desk.click('Length');
  await expect(desk.songTitles).toHaveText(['Night Bus', 'Café Waltz', 'Old Pier', 'Untimed']);

  await desk.field(SEARCH).pressSequentially('CAFE');
  await expect(desk.songTitles).toHaveText(['Café Waltz', 'Night Bus', 'Old Pier']);
  await expect(page.getByText('“at the café on the pier”')).toBeVisible();
  await desk.click('Night Bus');
  await expect(desk.heading).toHaveText('Night Bus');
  await page.goBack();
  await page.reload();
  await expect(desk.field(SEARCH)).toHaveValue('CAFE');
  await expect(page.getByRole('columnheader', { name: 'Length' })).toHaveAttribute('aria-sort', 'descending');

  await desk.fill({ [SEARCH]: 'trombone' });
  await expect(page.getByText('No songs match')).toBeVisible();
});

test('a long library draws only the rows in view, and the keyboard reaches its end', async ({
  desk,
  page,
}) => {
  await desk.start({ songs: generateSongs(1000) });
  await desk.songTitles.first().focus();
  await page.keyboard.press('End');
  const lastSong = page.locator('[aria-rowindex="1001"]').getByRole('link');
  await expect(lastSong).toBeFocused();
  await expect(lastSong).toBeInViewport();
  expect(await desk.songTitles.count()).toBeLessThan(50);

  const title = await lastSong.innerText();
  await page.keyboard.press('Enter');
  await expect(desk.heading).toHaveText(title);
  await page.goBack();
  await expect(lastSong).toBeInViewport();

  await desk.fill({ 'Jump to a song or setlist': 'the' });
  await page.getByRole('option', { name: /^Show all/ }).click();
  await expect(desk.field(SEARCH)).toHaveValue('the');
});

test('several songs can be added to a setlist, deleted and restored', async ({ desk }) => {
  await desk.start(SMALL_GIG);
  await desk.field('Select Ensign').check();
  await desk.field('Select Davit').check();
  await desk.click('Add to setlist', /Friday Gig/);
  await expect(desk.notices).toContainText('Added 2 songs to “Friday Gig”');

  await desk.field('Select Anchor').check();
  await desk.field('Select Compass').click({ modifiers: ['Shift'] });
  await desk.click('Delete');
  await desk.answer('Delete');
  await expect(desk.songTitles).toHaveText(['Davit', 'Ensign']);

  await desk.goTo('Recently deleted');
  await desk.click('Restore Ballast');
  await desk.goTo('Setlists');
  await desk.click('Friday Gig');
  await expect(desk.order).toHaveText(['Ballast', 'Ensign', 'Davit']);
});

test('Ctrl+K jumps to a song or a setlist', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await page.keyboard.press('Control+k');
  await page.keyboard.type('words of');
  await expect(page.getByRole('option')).toHaveCount(5);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(desk.heading).toHaveText('Ballast');

  await page.keyboard.press('Control+k');
  await page.keyboard.type('quay');
  await page.getByRole('option', { name: 'Friday Gig' }).click();
  await expect(desk.heading).toHaveText('Friday Gig');
});
