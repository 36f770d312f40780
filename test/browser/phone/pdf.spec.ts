import { readFile } from 'node:fs/promises';
import { expect, fileOf, SAMPLE_PDF, test } from '../support';
import { OnStage } from './OnStage';
import { SetlistPages } from './SetlistPages';

const pdfPage = ({ page }, number) => page.getByRole('img', { name: `PDF page ${number}` });

async function performSheetThenSong(phone, pdf) {
  await SetlistPages.start(
    phone,
    {
      songs: [
        { title: 'Kitchen Waltz', pdf },
        { title: 'River Road', lyrics: '[G]Down the river road' },
      ],
      setlists: [{ name: 'Friday Gig', items: ['Kitchen Waltz', 'River Road'] }],
    },
    'Friday Gig',
  );
  await phone.tap('Perform');
}

test('the Right key turns three pages and then goes to the next song', async ({ phone }) => {
  await performSheetThenSong(phone, SAMPLE_PDF);
  const pictures = new Set();
  for (const number of [1, 2, 3]) {
    pictures.add(await pdfPage(phone, number).evaluate((canvas) => canvas.toDataURL()));
    await phone.pedal('ArrowRight');
  }
  expect(pictures.size).toBe(3);
  await expect(phone.page.getByLabel('Down the river road')).toBeInViewport();
});

test('a PDF zooms from the corners, and the pedal reads down a page before turning it', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 844, height: 390 } });
  const stage = new OnStage(phone);
  await performSheetThenSong(phone, SAMPLE_PDF);
  const widthOf = (number) => pdfPage(phone, number).evaluate((canvas) => canvas.clientWidth);
  const whole = await widthOf(1);
  await phone.button('Zoom in').click({ clickCount: 5 });
  await expect.poll(async () => (await widthOf(1)) / whole).toBeCloseTo(1.5, 1);

  await phone.pedal('ArrowRight');
  await expect.poll(stage.offset).toBeCloseTo(await stage.greatestOffset(), -1);
  await expect(stage.header).toContainText('Page 1 of 3');
  await phone.pedal('ArrowRight');
  await expect(pdfPage(phone, 2)).toBeInViewport();
  await expect.poll(stage.offset).toBe(0);
  await phone.finger.drag({ x: 250, y: 330 }, { x: 250, y: 230 });
  await expect.poll(stage.offset).toBeGreaterThan(50);
  await phone.finger.drag({ x: 400, y: 250 }, { x: 100, y: 250 });
  await expect(pdfPage(phone, 3)).toBeInViewport();

  await phone.tap('Exit', 'Perform');
  await expect.poll(async () => (await widthOf(1)) / whole).toBeCloseTo(1.5, 1);
});

test('a damaged PDF says so and does not hold up the set', async ({ phone }) => {
  await performSheetThenSong(phone, fileOf('cut.pdf', SAMPLE_PDF.buffer.subarray(0, 200)));
  await expect(phone.page.getByRole('alert')).toContainText('This PDF cannot be shown');
  await phone.pedal('ArrowRight');
  await expect(phone.page.getByLabel('Down the river road')).toBeInViewport();
});

test('Song Detail turns pages with its own buttons', async ({ phone }) => {
  await phone.start({ songs: [{ title: 'Kitchen Waltz', pdf: SAMPLE_PDF }] });
  await phone.tap(/Kitchen Waltz/);
  await expect(pdfPage(phone, 1)).toBeVisible();
  await expect(phone.button('Previous page')).toBeDisabled();
  await phone.tap('Next page', 'Next page');
  await expect(pdfPage(phone, 3)).toBeVisible();
  await expect(phone.button('Next page')).toBeDisabled();
  await phone.tap('Previous page');
  await expect(phone.page.getByText('Page 2 of 3')).toBeVisible();
});

test('a page scanned as JPEG 2000 is not drawn blank', async ({ phone }) => {
  const scan = await readFile(new URL('../support/blackScan.pdf', import.meta.url));
  await performSheetThenSong(phone, fileOf('scan.pdf', scan));
  const pixel = await pdfPage(phone, 1).evaluate((canvas) => [
    ...canvas.getContext('2d').getImageData(50, 50, 1, 1).data,
  ]);
  expect(pixel).toEqual([0, 0, 0, 255]);
});
