import { CHART_FROM_THE_WEB } from '../../../dev/samples/webChart';
import { expect, fileOf, SAMPLE_PDF, SMALL_GIG, test } from './support';

test('Ctrl+S checks the fields, saves, and leaves the cursor where it was', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Add song');
  await desk.fill({ Duration: 'long', Lyrics: '[G]Hello' });
  await expect(desk.chords).toHaveText(['G']);
  await page.keyboard.press('Control+s');
  await expect(desk.field('Title')).toBeFocused();
  await expect(desk.field('Duration')).toHaveAccessibleDescription(/such as 3:30/);

  await desk.fill({ Title: 'River Road', Duration: '3:30', Lyrics: '[G]Hello' });
  await page.keyboard.press('Control+s');
  await expect(page).toHaveURL(/\/edit$/);
  await page.keyboard.type(' [C]world');
  await desk.click('Save');
  await expect(desk.heading).toHaveText('River Road');
  await expect(desk.chords).toHaveText(['G', 'C']);
  await expect(page.getByText('Conflict copy')).toHaveCount(0);
  await desk.goTo('Songs');
  await expect(desk.songTitles).toHaveText(['River Road']);
});

test('a tag goes in at the cursor, and Ctrl+Z takes it out', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Add song');
  const lyrics = desk.field('Lyrics');
  await lyrics.fill('sing out');
  await page.keyboard.press('Home');
  await desk.click('[chord]');
  await page.keyboard.type('Am');
  await expect(lyrics).toHaveValue('[Am]sing out');

  await page.keyboard.press('Control+a');
  await desk.click('{start/end_of_chorus}');
  await expect(lyrics).toHaveValue('{start_of_chorus}\n[Am]sing out\n{end_of_chorus}');
  await page.keyboard.press('Control+z');
  await expect(lyrics).toHaveValue('[Am]sing out');
});

test('a pasted chart with chords above the words can be converted', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Add song');
  await page.evaluate((text) => navigator.clipboard.writeText(text), CHART_FROM_THE_WEB);
  await desk.field('Lyrics').press('Control+v');
  await desk.click('Convert');
  await expect(desk.field('Lyrics')).toHaveValue(/\[G\]Leave the gate \[C\]unlatched for me/);
  await expect(desk.chords).toHaveCount(9);
});

test('unsaved text is guarded against links, Back and a reload', async ({ desk, page }) => {
  await desk.start(SMALL_GIG);
  await desk.click('Anchor', 'Edit');
  await desk.fill({ Lyrics: 'not saved yet' });
  await desk.goTo('Setlists');
  await desk.answer('Keep editing');
  await page.evaluate(() => history.back());
  await desk.answer('Keep editing');

  await expect.poll(() => page.evaluate(() => localStorage.songDrafts)).toContain('not saved yet');
  const warning = page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await Promise.all([warning, page.reload()]);
  await expect(desk.field('Lyrics')).toHaveValue('not saved yet');

  await desk.click('Cancel');
  await desk.answer('Discard');
  await desk.click('Edit');
  await expect(desk.field('Lyrics')).toHaveValue('[G]Words of [C]Anchor');
});

test('a file is checked, attached and uploaded', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Add song');
  await desk.fill({ Title: 'Lead Sheet' });
  await desk.dropFiles('Attach MP3', [fileOf('notes.mp3', 'only text in here')]);
  await expect(page.getByRole('alert')).toContainText('MP3');

  await desk.pickFiles('Choose PDF', [SAMPLE_PDF]);
  await expect(page.getByText('Attached when you save')).toBeVisible();
  await desk.click('Save');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await desk.click('Edit');
  await expect(page.getByRole('main')).toContainText('KB · Backed up');

  await desk.click('Remove PDF', 'Save');
  await expect(page.getByText('No lyrics yet')).toBeVisible();
});

test('the preview offers a lyrics search while empty, and then scrolls with the text', async ({
  desk,
  page,
}) => {
  await desk.start();
  await desk.click('Add song');
  await desk.fill({ Title: 'River Road' });
  await expect(desk.control('Search lyrics')).toHaveAttribute('href', /River%20Road%20lyrics$/);

  await desk.fill({ Lyrics: `${'la la la\n'.repeat(80)}the last line` });
  await page.keyboard.press('Control+End');
  await expect(page.getByTestId('chart-line').last()).toBeInViewport();
});
