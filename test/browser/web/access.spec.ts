import axe from 'axe-core';
import { expect, fileOf, SMALL_GIG, test } from './support';
import { TIMED_GIG } from './support/timedGig';

const UNBROKEN = 'Llanfairpwllgwyngyll'.repeat(5);
const LIBRARY = {
  songs: [
    ...TIMED_GIG.songs,
    { title: UNBROKEN, artist: UNBROKEN, lyrics: UNBROKEN, durationSec: 200 },
    { title: `Old ${UNBROKEN}`, deleted: true },
  ],
  setlists: [
    ...TIMED_GIG.setlists,
    { name: `Gig ${UNBROKEN}`, venue: UNBROKEN, notes: UNBROKEN, items: [UNBROKEN] },
  ],
};

const sidewaysOverflow = (page) =>
  page
    .locator('html, dialog[open]')
    .evaluateAll((boxes) => Math.max(...boxes.map((box) => box.scrollWidth - box.clientWidth)));

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Visits every page, and the dialogs and panels that differ in kind. */
async function tour(desk, check) {
  const { page } = desk;
  const visit = async (path, shown) => {
    await desk.open(path);
    await expect(page.getByRole('main').getByText(shown).first()).toBeVisible();
    await check(path);
  };
  const peek = async (...buttons) => {
    await desk.click(...buttons);
    await expect(page.locator('dialog[open], :popover-open').last()).toBeVisible();
    await check(String(buttons));
    await page.keyboard.press('Escape');
  };

  await visit('/sign-in', 'Sign in');
  await visit('/sign-up', 'Sign up');
  await desk.start(LIBRARY);
  await desk.field('Select Paper Kite').check();
  await check('/songs');
  await peek('Add to setlist');
  await desk.click('Clear selection');
  await page.keyboard.press('Control+k');
  await page.keyboard.type('the');
  await check('Ctrl+K');

  const song = desk.pathOf('Harbour Lights Are Low');
  await visit(song, '0:20');
  await peek('No capo');
  await visit(`${song}/edit`, 'Preview');
  await visit(desk.pathOf('Kitchen Waltz'), 'Page 1 of 3');
  await visit(desk.pathOf(UNBROKEN), UNBROKEN);

  const gig = desk.pathOf('Boathouse Folk Night');
  await visit('/setlists', 'Upcoming');
  await visit(desk.pathOf(`Gig ${UNBROKEN}`), UNBROKEN);
  await visit(gig, 'Set 2');
  for (const button of ['Timing', 'Fit Set 1', 'Share', /Drums start/]) await peek(button);
  await visit(`${gig}/floor-sheet`, 'Set 2');
  await visit(`${gig}/songbook`, '13. One for the Road Crew');

  await visit('/import', 'Drop files here');
  await desk.pickFiles('Choose files', [fileOf('songs.csv', `Title,Key\n${UNBROKEN},X\n,G\nAnchor,G`)]);
  await expect(page.getByTestId('import-errors')).toBeVisible();
  await check('the import preview');
  await visit('/account', 'Backed up');
  await visit('/account/deleted', 'Deleted today');
}

for (const [colorScheme, widths] of [
  ['light', [360, 1280]],
  ['dark', [768, 1920]],
]) {
  test(`in ${colorScheme}, ${widths.join(' and ')} wide, every page fits and axe finds no serious fault`, async ({
    desk,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(desk, async (place) => {
      for (const width of widths) {
        await page.setViewportSize({ width, height: 800 });
        await expect.poll(() => sidewaysOverflow(page), `${place} at ${width}`).toBe(0);
        expect.soft(await seriousFaults(page), `${place} at ${width}`).toEqual([]);
      }
    });
  });
}

test('a gig can be prepared by keyboard alone', async ({ desk, page }) => {
  const { keyboard } = page;
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function activate(name) {
    await tabTo(desk.control(name));
    await keyboard.press('Enter');
  }

  const { email, password } = await desk.makeAccount({ songs: SMALL_GIG.songs });
  await desk.open('/');
  await expect(desk.field('E-mail')).toBeFocused();
  await keyboard.type(email);
  await keyboard.press('Tab');
  await keyboard.type(`${password}\n`);

  await tabTo(desk.control('Anchor'));
  for (const key of ['Space', 'ArrowDown', 'Space']) await keyboard.press(key);
  await activate('Add to setlist');
  await keyboard.type('Open Mic\n');
  await expect(desk.order).toHaveText(['Anchor', 'Ballast']);

  await activate('Insert break');
  await keyboard.type('Raffle\n');
  await expect(desk.control('Insert break')).toBeFocused();
  await activate('Remove Anchor');
  await expect(desk.control('Move Ballast')).toBeFocused();
  await tabTo(desk.field('Search your songs'));
  await keyboard.type('dav\nens\n');
  await expect(desk.order).toHaveText(['Ballast', 'Raffle', 'Davit', 'Ensign']);

  await activate('Remove Davit');
  await expect(desk.notices).toContainText('Removed “Davit”');
  await keyboard.press('Control+z');
  await expect(desk.order).toHaveCount(4);

  await activate(/^1 G Ballast/);
  await activate(/^Pick a key/);
  await activate(/^A \+2/);
  await activate('Done');
  await activate('Print');
  await activate('Songbook');
  await expect(desk.chords).toHaveText(['A', 'D', 'G', 'C', 'G', 'C']);
  await desk.untilBackedUp();
  await activate(/^Account/);
  await activate('Sign out');
  await expect(desk.heading).toHaveText('Sign in');
});
