import { expect, SAMPLE_PDF, SMALL_GIG, test } from './support';
import { printedPages } from './support/printedPages';

const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const verses = (count) => numbered(count, (number) => `[G]Line ${number};`).join('\n');

for (const [format, width] of [
  ['A4', 1280],
  ['Letter', 360],
]) {
  test.describe(`on ${format} paper, from a window ${width} wide`, () => {
    test.use({ viewport: { width, height: 800 }, colorScheme: 'dark' });

    test('the floor sheet has one page for each set, however long', async ({ desk, page }) => {
      const longSet = numbered(26, (number) => ({ title: `Reel Number ${number}` }));
      const items = [
        { song: 'Anchor', transpose: 2, capo: 2, note: 'Drums start' },
        { break: 'Raffle' },
        ...longSet.map(({ title }) => title),
      ];
      await desk.start({ songs: [...SMALL_GIG.songs, ...longSet], setlists: [{ name: 'Ceilidh', items }] });
      await desk.open(desk.pathOf('Ceilidh'));
      await desk.click('Print');
      await expect(desk.control('Print or save as PDF')).toBeEnabled();

      expect(await printedPages(page, format)).toEqual([
        expect.stringMatching(/^Ceilidh.*Set1.*1AnchorCapo2,Gshapes·DrumsstartARaffle$/),
        expect.stringMatching(/^Ceilidh.*Set2.*ReelNumber26$/),
      ]);
    });

    test('the songbook is in the gig’s keys, and no page break parts a chord from its line', async ({
      desk,
      page,
    }) => {
      await desk.start({
        songs: [
          { title: 'Ballad', key: 'G', lyrics: verses(45) },
          { title: 'Waltz', pdf: SAMPLE_PDF },
          { title: 'Epic', key: 'G', lyrics: verses(120) },
        ],
        setlists: [{ name: 'Gig', items: ['Ballad', 'Waltz', { song: 'Epic', transpose: 2 }] }],
      });
      await desk.open(desk.pathOf('Gig'));
      await desk.click('Print', 'Songbook');
      await expect(page.getByRole('img', { name: 'PDF page 3' })).toBeVisible();
      await expect(desk.control('Print or save as PDF')).toBeEnabled();

      const [contents, ballad, ...rest] = await printedPages(page, format);
      expect(contents).toContain('1BalladG2Waltz3EpicA');
      expect(ballad).toMatch(/^1\.Ballad.*GLine45;$/);
      expect(rest.slice(0, 3)).toEqual(['2.Waltz', '', '']);
      const epic = rest.slice(3);
      expect(epic.length).toBeGreaterThan(2);
      for (const sheet of epic) expect(sheet).toMatch(/^(3\.EpicA)?(ALine\d+;)+$/);
      expect(epic.join('').match(/Line/g)).toHaveLength(120);
    });
  });
}
