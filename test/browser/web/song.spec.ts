import { layoutFaults } from '../support/chartLayout';
import { expect, SAMPLE_MP3, SAMPLE_PDF, SMALL_GIG, test } from './support';

test('transposing, the key picker and the capo change the chart and leave the text alone', async ({
  desk,
  page,
}) => {
  await desk.start(SMALL_GIG);
  await desk.click('Anchor', 'Transpose up', 'Transpose up');
  await expect(desk.chords).toHaveText(['A', 'D']);
  await desk.click(/^Pick a key/, /^Bb /);
  await expect(desk.chords).toHaveText(['Bb', 'Eb']);
  await desk.click('No capo', '1 A shapes');
  await expect(desk.chords).toHaveText(['A', 'D']);

  await page.reload();
  await expect(page.getByTestId('chart')).toContainText('Capo 1, A shapes');
  await desk.field('Chords').click();
  await expect(desk.chords).toHaveCount(0);
  await desk.click('More', 'Copy lyrics');
  await expect(desk.notices).toContainText('Lyrics copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('[G]Words of [C]Anchor');
});

test('a song without a key is asked for it before one is picked', async ({ desk }) => {
  await desk.start({ songs: [{ title: 'Keyless', lyrics: '[D]one [G]two [A]three [D]four' }] });
  await desk.click('Keyless', /^Pick a key/, 'Use D', /^F /);
  await expect(desk.chords).toHaveText(['F', 'Bb', 'C', 'F']);
});

test('chords stay above their syllables on a narrow page', async ({ desk, page }) => {
  const lines = [
    'The [G]ferryman is un[D/F#]hurried and the [Em7]evening is a[Cadd9]long way from the shore',
    '[Gmaj7]I [F#m7b5]a[B7sus4]m [Em]in',
    '[Am]שלום לך [Dm]ארץ נהדרת [E7]ויפה מאוד [Am]בבוקר',
    '[C]春の小川は[G]さらさら行くよ[Am]岸のすみれや[F]れんげの花に',
  ];
  await page.setViewportSize({ width: 360, height: 740 });
  await desk.start({ songs: [{ title: 'Narrow', lyrics: lines.join('\n') }] });
  await desk.click('Narrow');
  await expect(page.getByTestId('chart-line')).toHaveCount(lines.length);
  expect(await layoutFaults(page.getByTestId('chart-line'), lines, 360)).toEqual([]);
});

test('the MP3 and the PDF are fetched when the song is opened', async ({ desk, page }) => {
  const fetched = [];
  page.on('request', (request) => request.url().includes('/files/') && fetched.push(request.url()));
  await desk.start({ songs: [{ title: 'Both', lyrics: 'la la', mp3: SAMPLE_MP3, pdf: SAMPLE_PDF }] });
  expect(fetched).toEqual([]);

  await desk.click('Both', 'Play MP3');
  await expect(desk.field('Position in the track')).not.toHaveValue('0');
  await desk.click('Pause MP3', 'Use 0:20 as the song’s length');
  await desk.fill({ 'Position in the track': '15' });
  await expect(desk.field('Position in the track')).toHaveAttribute('aria-valuetext', '0:15 of 0:20');

  await desk.field('PDF').check();
  await desk.click('Next page');
  await expect(page.getByRole('img', { name: 'PDF page 2' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), desk.click('Download')]);
  expect(download.suggestedFilename()).toBe(SAMPLE_PDF.name);
});
