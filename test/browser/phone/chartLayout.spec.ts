import { expect, test } from '../support';
import { layoutFaults } from '../support/chartLayout';

const LINES = [
  '[G]We hauled the nets at [D/F#]daybreak and we [Em]mended them by [C]lamplight on the [G]quay',
  '[Cmaj7(#11)]I [F#m7b5/C]a[Bbadd9/D]m [Ebm(maj7)]so [Abmaj13]far [G7sus4]out',
  'An[G]chor[Am7]age and [Dsus4][D]home, un[C]fath[G/B]om[Am]able [D7]',
  'A line with no chords at all, long enough to wrap on the widest of the pages that we try',
  '[G] [Cmaj7] [Dsus4][D] [Em7] [Cadd9] [G/B] [Am7]',
  '[C]夜の港に[G/B]灯りがともり、[Am7]小さな船はゆっくりと遠い島へ[Fmaj7]帰って[G]ゆく。',
  '[Am]הסירה [Dm7]חוזרת אל ה[Fmaj7]נמל כש[G]הערב [E7sus4]יורד על [Am]הים',
];
const ZOOMS = [0.5, 1, 3];

for (const width of [320, 600, 1024]) {
  test(`at ${width} px, chords stand above their syllables, apart and whole, at every zoom`, async ({
    newPhone,
  }) => {
    // Tall enough for every line to be drawn at once.
    const phone = await newPhone({ viewport: { width, height: 1400 } });
    const songs = ZOOMS.map((zoomScale) => ({
      title: `Zoom ${zoomScale}`,
      zoomScale,
      lyrics: LINES.join('\n'),
    }));
    await phone.start({ songs, setlists: [{ name: 'Zooms', items: songs.map(({ title }) => title) }] });
    await phone.page.getByRole('tab', { name: 'Setlists' }).tap();
    await phone.page.getByTestId('setlist-row').tap();
    await phone.tap('Perform');

    for (const { title } of songs) {
      await expect(phone.page.getByTestId('stage-header')).toContainText(title);
      const lines = phone.page.getByTestId('shown-page').getByTestId('chart-line');
      await expect.poll(() => layoutFaults(lines, LINES, width), title).toEqual([]);
      await phone.pedal('ArrowRight');
    }
  });
}

async function openSong(phone, lyrics) {
  await phone.start({ songs: [{ title: 'Slack Water', lyrics }] });
  await phone.tap(/Slack Water/);
  return phone.page.getByTestId('chart-line');
}

test('a line takes a row for chords or for words only if it has them', async ({ phone }) => {
  const lines = await openSong(phone, '[G]Ebb\nFlow\n[G] [C]');
  await expect(lines).toHaveCount(3);
  const [both, words, chords] = await lines.evaluateAll((all) => all.map((line) => line.clientHeight));
  expect(words).toBeLessThan(both * 0.6);
  expect(chords).toBeLessThan(both * 0.6);
});

test('a wide tab slides sideways and does not wrap', async ({ phone }) => {
  const lines = await openSong(phone, `{sot}\ne|${'--3-'.repeat(30)}|\n{eot}\nFlow`);
  await expect(lines).toHaveCount(2);
  const [tab, words] = await lines.evaluateAll((all) => all.map((line) => line.clientHeight));
  expect(tab).toBeLessThanOrEqual(words);

  await phone.swipe('left', lines.first());
  await expect.poll(async () => (await phone.page.getByText('e|--3-').boundingBox()).x).toBeLessThan(0);
});

test('a long chart is drawn as it is scrolled, to its last line', async ({ phone }) => {
  const lines = await openSong(
    phone,
    Array.from({ length: 400 }, (_, index) => `[G]Wave ${index + 1}`).join('\n'),
  );
  await expect(lines.first()).toBeVisible();
  expect(await lines.count()).toBeLessThan(150);

  await expect(async () => {
    await lines.last().scrollIntoViewIfNeeded();
    expect(await lines.count()).toBe(400);
  }).toPass({ intervals: [100] });
});
