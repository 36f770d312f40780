import { boxOf } from '../support/Finger';
import { expect, SMALL_GIG, test } from './support';

/** A double click whose second half comes after the page has answered the first. */
async function slowDoubleClick(control, answered) {
  await control.hover();
  const { x, y, width, height } = await boxOf(control);
  const { mouse } = control.page();
  await mouse.click(x + width / 2, y + height / 2);
  await answered();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test('a double click removes one row, not also the one that takes its place', async ({ desk }) => {
  await desk.start(SMALL_GIG);
  await desk.open(desk.pathOf('Friday Gig'));
  await slowDoubleClick(desk.control('Remove Anchor'), () => expect(desk.order).toHaveCount(2));
  await desk.click(/Davit/);
  await expect(desk.order).toHaveText(['Ballast', 'Compass', 'Davit']);
});

test('a double click restores one song', async ({ desk }) => {
  const songs = SMALL_GIG.songs.map((song, index) => ({ ...song, deleted: index > 0 }));
  await desk.start({ songs });
  await desk.goTo('Recently deleted');
  const restore = desk.control(/^Restore /);
  await slowDoubleClick(restore.first(), () => expect(restore).toHaveCount(3));
  await desk.untilPushed(() => restore.last().click());
  await expect(restore).toHaveCount(2);
});

test('a double click leaves a menu open, and moves the key two steps', async ({ desk }) => {
  await desk.start(SMALL_GIG);
  await desk.click('Anchor');
  await desk.control('Transpose up').dblclick();
  await expect(desk.chords).toHaveText(['A', 'D']);
  await desk.control('More').dblclick();
  await expect(desk.control('Copy lyrics')).toBeVisible();
});

test('Back closes a dialog, and asks before it drops what was typed there', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await desk.goTo('Setlists');
  await desk.click('Friday Gig', 'Edit details');
  await desk.fill({ Notes: 'Load in at six' });
  await page.evaluate(() => history.back());
  await desk.answer('Keep editing');
  await desk.click('Save');
  await expect(page.getByRole('region', { name: 'Notes' })).toHaveText('Load in at six');

  await desk.order.first().click();
  await desk.fill({ Note: 'Drums start' });
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('region', { name: 'Running order' })).toContainText('Drums start');
});

test('a reload in the middle of typing brings every letter back', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Add song');
  page.on('dialog', (warning) => warning.accept());
  await desk.field('Lyrics').pressSequentially('no pause at all');
  await page.reload();
  await expect(desk.field('Lyrics')).toHaveValue('no pause at all');
});

test('signing out warns of unsaved text in another tab, and then leaves none of it', async ({
  desk,
  page,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await desk.start(SMALL_GIG);
  const typing = await desk.newTab('/songs/new');
  await typing.fill({ Title: 'Half Written', Lyrics: 'the only copy' });
  await expect.poll(stored).toContain('the only copy');

  await desk.goTo('Account');
  await desk.click('Sign out');
  await expect(page.getByRole('alertdialog')).toContainText('1 change is not backed up');
  await desk.answer('Sign out anyway');
  await expect(typing.heading).toHaveText('Sign in');
  await expect.poll(stored).not.toContain('the only copy');
});

test('a search that is left at once comes back with Back, and the sidebar clears it', async ({
  desk,
  page,
}) => {
  await desk.start(SMALL_GIG);
  const search = desk.field('Search titles, artists and lyrics');
  await search.fill('ball');
  await desk.click('Ballast');
  await expect(desk.heading).toHaveText('Ballast');
  await page.goBack();
  await expect(search).toHaveValue('ball');

  await desk.goTo('Songs');
  await expect(search).toHaveValue('');
  await search.fill('comp');
  await desk.goTo('Songs');
  await expect(search).toHaveValue('');
  await expect(page).toHaveURL(/\/songs$/);
});

test('Enter right after the last letter takes the match for all that was typed', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await desk.open(desk.pathOf('Friday Gig'));
  await desk.field('Search your songs').focus();
  await page.keyboard.type('en\ndav\n');
  await expect(desk.order).toHaveText(['Anchor', 'Ballast', 'Compass', 'Ensign', 'Davit']);
});
