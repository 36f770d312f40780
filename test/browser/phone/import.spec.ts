import { expect, fileOf, SAMPLE_MP3, SAMPLE_PDF, test } from '../support';
import { importFiles, libraryRows, openImport } from './importSteps';

const csv = (text: string) => [fileOf('songs.csv', text)];

test('a CSV of three rows, one without a title, previews 2 valid rows and an error naming that line', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.start();
  await importFiles(
    phone,
    'Spreadsheet',
    csv('title,artist,duration\nTin Roof,Trio,3:30\n,Trio,2:00\nSpare Key,Trio,185\n'),
  );
  await expect(page.getByText('2 valid rows of 3')).toBeVisible();
  await expect(page.getByTestId('import-errors')).toHaveText([/^Line 3.*no title/]);

  await phone.tap('Import 2 songs');
  await expect(libraryRows(phone)).toHaveText([/Spare Key.*3:05/, /Tin Roof.*3:30/]);
  await phone.launch();
  await expect(libraryRows(phone)).toHaveCount(2);
});

test('leaving the preview writes nothing', async ({ phone }) => {
  await phone.start();
  await importFiles(phone, 'Spreadsheet', csv('title\nTin Roof\n'));
  await expect(phone.button('Import 1 song')).toBeVisible();
  await phone.tap('Back');
  await phone.restart();
  await expect(phone.page.getByText('No songs yet')).toBeVisible();
});

test('columns with unknown headings are mapped by hand', async ({ phone }) => {
  const { page } = phone;
  await phone.start();
  await importFiles(phone, 'Spreadsheet', csv('Laulu;Nopeus\nTin Roof;96\n'));
  await page.getByRole('switch', { name: 'First row is headings' }).click();
  await phone.tap('Tempo column: None');
  await page.getByRole('radio', { name: /^Nopeus/ }).click();
  await phone.tap('Import 1 song');
  await expect(libraryRows(phone)).toHaveText([/Tin Roof.*96 BPM/]);
});

test('a duplicate is skipped, and fills in what the library’s song lacks on request', async ({ phone }) => {
  const { page } = phone;
  await phone.start({ songs: [{ title: 'Tin Roof', tempoBpm: 80 }] });
  await importFiles(phone, 'Spreadsheet', csv('title,bpm,length\ntin roof,120,3:30\n'));
  await expect(page.getByTestId('import-skipped')).toHaveText([/^Line 2.*already in your library/]);
  await expect(phone.button('Nothing to import')).toBeDisabled();

  await page.getByRole('switch', { name: 'Fill in missing details' }).click();
  await phone.tap('Update 1 song');
  await expect(libraryRows(phone)).toHaveText([/Tin Roof.*80 BPM.*3:30/]);
});

test('many chart files come in at once, and a bad one is named', async ({ phone }) => {
  const { page } = phone;
  const charts = ['cho', 'chopro', 'chordpro', 'pro', 'crd', 'onsong'].map((extension) =>
    fileOf(`chart.${extension}`, `{title: Song in ${extension}}\n[G]words`),
  );
  const others = [
    fileOf('Rain.txt', 'Am   C\nRain came\n'),
    fileOf('old.cho', Buffer.from('Café', 'latin1')),
  ];
  await phone.start();
  await importFiles(phone, 'Chord charts', [...charts, ...others]);
  await expect(page.getByTestId('import-songs')).toHaveCount(7);

  await page.getByRole('checkbox', { name: '1 error' }).click();
  await expect(page.getByTestId('import-songs')).toHaveCount(0);
  await expect(page.getByTestId('import-errors')).toHaveText([/^old\.cho.*UTF-8/]);

  await phone.tap('Import 7 songs', /Rain/);
  await expect(page.getByTestId('chord')).toHaveText(['Am', 'C']);
});

test('each PDF becomes a song, and an MP3 joins the song of its name', async ({ phone }) => {
  await phone.start();
  await importFiles(phone, 'PDF', [
    SAMPLE_PDF,
    { ...SAMPLE_PDF, name: 'Encore.pdf' },
    fileOf('Fake.pdf', 'words'),
  ]);
  await expect(phone.page.getByTestId('import-errors')).toHaveText([/^Fake\.pdf.*not a PDF/]);
  await phone.tap('Import 2 songs');

  await importFiles(phone, 'MP3', [{ ...SAMPLE_MP3, name: '01 Encore.mp3' }]);
  await phone.tap('Update 1 song');
  await expect(libraryRows(phone)).toHaveText([/Encore.*MP3 · PDF/, /Kitchen Waltz.*PDF/]);
  await phone.tap(/Kitchen Waltz/);
  await expect(phone.page.getByText('Page 1 of 3')).toBeVisible();
});

test('denied file access points to the system’s Settings', async ({ phone }) => {
  await phone.start();
  await phone.set({ fileAccess: 'denied' });
  await openImport(phone);
  await phone.tap(/^Spreadsheet/, 'Open Settings');
  await expect.poll(async () => (await phone.activity()).systemSettingsOpened).toBeTruthy();
});

test('more songs than the limit are refused', async ({ phone }) => {
  await phone.start();
  await importFiles(phone, 'Spreadsheet', csv(`title\n${'Song\n'.repeat(60_000)}`));
  await expect(phone.page.getByRole('alert')).toContainText('up to 50,000 songs');
});

test.describe('all or nothing', () => {
  const large = csv(`title\n${Array.from({ length: 3000 }, (_, index) => `Song ${index}\n`).join('')}`);

  test('an app killed in the middle of an import keeps none of it, and can import it again', async ({
    phone,
  }) => {
    const { page } = phone;
    test.slow();
    await phone.start({ songs: [{ title: 'Already Here' }] });
    await importFiles(phone, 'Spreadsheet', large);
    // The page kills itself, so that the moment does not depend on how busy the machine is.
    await page.evaluate(() => {
      new MutationObserver(() => {
        if (Number(document.querySelector('[aria-label="Songs saved"]')?.ariaValueNow) < 30) return;
        Worker.prototype.postMessage = () => undefined;
        location.reload();
      }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    });
    await Promise.all([page.waitForEvent('load'), phone.tap('Import 3,000 songs')]);
    await expect(libraryRows(phone)).toHaveText([/Already Here/]);

    await importFiles(phone, 'Spreadsheet', large);
    await phone.tap('Import 3,000 songs');
    await page.getByText('3,001 songs', { exact: true }).waitFor();
  });

  test('a full device says so, and the same preview imports once there is room', async ({ phone }) => {
    await phone.start();
    await importFiles(phone, 'Spreadsheet', csv('title\nTin Roof\n'));
    await phone.set({ storage: 'full' });
    await phone.tap('Import 1 song');
    await expect(phone.page.getByRole('alert')).toContainText('Nothing was imported');

    await phone.set({ storage: 'working' });
    await phone.tap('Import 1 song');
    await expect(libraryRows(phone)).toHaveText([/Tin Roof/]);
  });
});

for (const [format, source, name] of [
  ['CSV', 'Spreadsheet', 'songs.csv'],
  ['ChordPro', 'Chord charts', 'songs.cho'],
])
  test(`a ${format} export imports on another phone the same`, async ({ newPhone }) => {
    const [first, second] = [await newPhone(), await newPhone()];
    async function exportFrom(phone) {
      await openImport(phone);
      await phone.tap(new RegExp(`^Export as ${format}`));
      await expect.poll(async () => (await phone.activity()).shared).toHaveLength(1);
      return (await phone.activity()).shared[0].text;
    }

    const details = {
      key: 'G',
      tempoBpm: 96,
      durationSec: 45,
      notes: 'Count in\n"four"',
      transpose: 2,
      zoomScale: 1.2,
    };
    await first.start({
      songs: [{ title: '=1+1' }, { title: 'Stay, Then', lyrics: '[G]one\n\n[C]two', ...details }],
    });
    const text = await exportFrom(first);

    await second.start();
    await importFiles(second, source, [fileOf(name, text)]);
    await second.tap('Import 2 songs');
    await expect(libraryRows(second)).toHaveText(['=1+1', /^AStay, Then96 BPM0:45/]);
    expect(await exportFrom(second)).toBe(text);
  });
