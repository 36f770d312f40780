import { expect, fileOf, test } from './support';
import { printedPages, squeezed } from './support/printedPages';

const TITLE = '<img src=x onerror=alert(1)>';
const LYRICS = '<script>alert(2)</script> <marquee>&amp;</marquee>';
const NAME = '<marquee>Gig</marquee>';

test('a song whose title and lyrics are HTML shows as text on every page and printout', async ({
  desk,
  page,
}) => {
  async function expectAsText(...texts) {
    for (const text of texts) await expect(page.locator('body')).toContainText(text);
    await expect(page.locator('body').locator('marquee, script, [onerror]')).toHaveCount(0);
  }

  async function expectOnPaper(...texts) {
    await expectAsText(...texts);
    const paper = (await printedPages(page)).join('');
    for (const text of texts) expect(paper).toContain(squeezed(text));
  }

  await desk.start({
    songs: [{ title: TITLE, artist: NAME, lyrics: LYRICS, notes: NAME }],
    setlists: [
      { name: NAME, venue: NAME, notes: NAME, items: [{ song: TITLE, note: NAME }, { break: NAME }] },
    ],
  });
  await expectAsText(TITLE, NAME);
  await desk.fill({ 'Jump to a song or setlist': 'script' });
  await expectAsText(LYRICS);
  await page.keyboard.press('Enter');
  await expect(desk.heading).toHaveText(TITLE);
  await expect(page).toHaveTitle(`${TITLE} · Downstage`);
  await expectOnPaper(TITLE, LYRICS);
  await desk.click('Edit');
  await expect(desk.field('Title')).toHaveValue(TITLE);
  await expectAsText(LYRICS);

  await desk.open('/setlists');
  await expectAsText(NAME, TITLE);
  await desk.click(NAME, 'Share');
  await expectAsText(`1. ${TITLE}`);
  await desk.open(`${desk.pathOf(NAME)}/floor-sheet`);
  await expectOnPaper(NAME, TITLE);
  await desk.click('Songbook');
  await expectOnPaper(NAME, TITLE, LYRICS);

  await desk.open('/import');
  await desk.pickFiles('Choose files', [fileOf('<marquee>.csv', `Title,Lyrics\n${TITLE},"${LYRICS}"`)]);
  await expectAsText('<marquee>.csv', TITLE);

  await desk.goTo('Songs');
  await desk.click(TITLE, 'More', 'Delete');
  await expectAsText(`Delete “${TITLE}”?`);
  await desk.answer('Delete');
  await expectAsText(`Deleted “${TITLE}”`);
  await desk.open('/account/deleted');
  await expectAsText(TITLE);
});
