import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { boxOf } from '../support/Finger';
import { expect, fileOf, SAMPLE_PDF, SMALL_GIG, test } from './support';

test('a spreadsheet is mapped and previewed before it is imported', async ({ desk, page }) => {
  await desk.start();
  await desk.click('Import');
  await desk.pickFiles('Choose files', [
    fileOf('songs.csv', 'Title,Key,Whose\nAnchor,G,Trio\n,C,Trio\nBallast,D,Duo'),
  ]);
  await expect(page.getByText('2 valid rows of 3')).toBeVisible();
  await expect(page.getByTestId('import-errors')).toContainText('Line 3');

  await desk.field('Artist').selectOption('Whose');
  await expect(page.getByTestId('import-songs')).toHaveText([/Anchor Trio/, /Ballast Duo/]);
  await desk.click('1 error');
  await expect(page.getByTestId('import-songs')).toHaveCount(0);
  await desk.click('Import 2 songs');
  await expect(desk.songTitles).toHaveText(['Anchor', 'Ballast']);
  await page.goBack();
  await expect(page.getByText('Drop files here')).toBeVisible();
});

test('charts and PDFs can be dropped together, and a file of another kind is named', async ({
  desk,
  page,
}) => {
  await desk.start();
  await desk.click('Import');
  await desk.dropFiles('Drop files here', [
    fileOf('tide.cho', '{title: Low Tide}\n[G]Out it goes'),
    SAMPLE_PDF,
    fileOf('list.xlsx', 'PK'),
  ]);
  await expect(page.getByTestId('import-errors')).toContainText('list.xlsx');
  await desk.click('Import 2 songs');
  await expect(desk.songTitles).toHaveText(['Kitchen Waltz', 'Low Tide']);
  await desk.click('Kitchen Waltz');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
});

for (const format of ['CSV', 'ChordPro']) {
  test(`the ${format} export holds every song, so importing it adds nothing`, async ({ desk, page }) => {
    await desk.start(SMALL_GIG);
    await desk.goTo('Import and export');
    const [download] = await Promise.all([page.waitForEvent('download'), desk.click(`Export as ${format}`)]);
    const text = await readFile(await download.path(), 'utf8');
    expect(text).toContain('[G]Words of [C]Ensign');

    await desk.pickFiles('Choose files', [fileOf(download.suggestedFilename(), text)]);
    await expect(desk.control('5 skipped')).toBeVisible();
    await expect(desk.control('Nothing to import')).toBeDisabled();
  });
}

test('a dropped folder brings the files in it and in its folders', async ({
  desk,
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('Songbook');
  await mkdir(`${folder}/Shanties`, { recursive: true });
  await writeFile(`${folder}/.DS_Store`, '');
  await writeFile(`${folder}/Anchor.cho`, '[G]Anchor');
  for (let number = 1; number <= 120; number++)
    await writeFile(`${folder}/Shanties/Haul ${number}.txt`, 'Haul');

  await desk.start();
  await desk.goTo('Import and export');
  const { x, y } = await boxOf(page.getByText('Drop files here'));
  const browser = await context.newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await browser.send('Input.dispatchDragEvent', { type, x, y, data });
  await expect(page.getByText('121 valid songs of 121')).toBeVisible();
});
