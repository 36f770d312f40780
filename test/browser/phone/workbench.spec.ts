import { expect, test } from '../support';

test('the side panel fills the phone, works its pedal and flips its switches', async ({
  page,
  phoneSite,
}) => {
  await page.goto(phoneSite.url);
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Continue without an account' }).click();
  await expect(app.getByText('No songs yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add sample songs' }).click();
  await app.getByRole('button', { name: /Kitchen Waltz/ }).click();
  await expect(page.getByText('The screen is kept awake.')).toBeVisible();

  await page.getByLabel('Airplane mode').selectOption('On');
  await app.getByRole('button', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Search lyrics' }).click();
  await expect(app.getByText('Needs a connection')).toBeVisible();

  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Perform' }).click();
  await expect(app.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Right arrow' }).click();
  await expect(app.getByRole('img', { name: 'PDF page 2' })).toBeVisible();
});

test('a second tab says why it waits, and takes over the library when the first closes', async ({
  phone,
}) => {
  await phone.start({ songs: [{ title: 'River Road' }] });
  const second = await phone.page.context().newPage();
  await second.goto(phone.page.url());
  await expect(second.getByText('This phone is open in another tab.')).toBeVisible();
  await phone.page.close();
  await expect(second.getByText('River Road')).toBeVisible();
});
