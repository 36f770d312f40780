import { expect, test } from '../support';

const webPage = ({ page }) => page.getByRole('article', { name: 'Web page' });
const field = ({ page }, name) => page.getByRole('textbox', { name });

async function searchFromSong(phone, lyrics = '') {
  await phone.start({ songs: [{ title: 'River Road', artist: 'Salt & Pine', lyrics }] });
  await phone.tap(/River Road/, 'More', 'Search lyrics');
}

test('the search is built from the title and the artist, and can be changed', async ({ phone }) => {
  await searchFromSong(phone);
  await expect(webPage(phone)).toContainText('?q=River%20Road%20Salt%20%26%20Pine%20lyrics');
  await field(phone, 'Artist').clear();
  await phone.tap('Search');
  await expect(webPage(phone)).toContainText('?q=River%20Road%20lyrics');
});

test('offline it needs a connection, and opens when there is one', async ({ phone }) => {
  await phone.set({ airplaneMode: true });
  await searchFromSong(phone);
  await expect(phone.page.getByText('Needs a connection')).toBeVisible();
  await expect(webPage(phone)).toBeHidden();
  await phone.set({ airplaneMode: false });
  await expect(webPage(phone)).toBeVisible();
});

test('a page that does not load can be tried again', async ({ phone }) => {
  await phone.set({ refusal: 503 });
  await searchFromSong(phone);
  await expect(phone.page.getByRole('alert')).toContainText('The page did not load');
  await phone.set({ refusal: null });
  await phone.tap('Retry');
  await expect(webPage(phone)).toBeVisible();
});

test('a copied chart is pasted after the song’s own words, converted and saved', async ({ phone }) => {
  await searchFromSong(phone, 'My own first line');
  await phone.tap('Copy this chart', 'Paste into the song');
  await expect(field(phone, 'Lyrics')).toHaveValue(/^My own first line\n\nVerse 1:\nG +C\nLeave the gate/);
  await phone.tap('Convert');
  await expect(field(phone, 'Lyrics')).toHaveValue(
    /^My own first line\n\nVerse 1:\n\[G]Leave the gate \[C]unlatched/,
  );
  await phone.tap('Save');
  await expect(phone.page.getByLabel('Leave the gate unlatched for me')).toBeVisible();
});

test('a new song keeps what was typed while its lyrics are looked up', async ({ phone }) => {
  await phone.start();
  await phone.button('Add song').first().tap();
  await field(phone, 'Title').fill('One Hill Away');
  await phone.tap('Search lyrics', 'Copy this chart', 'Paste into the song');
  await expect(field(phone, 'Lyrics')).toHaveValue(/^Verse 1:/);
  await expect(field(phone, 'Title')).toHaveValue('One Hill Away');
});

for (const [copied, text, message] of [
  ['nothing', ' ', /Nothing is copied yet/],
  ['more than a song can hold', 'la '.repeat(40_000), /100 KB/],
]) {
  test(`pasting ${copied} says so and stays on the page`, async ({ phone }) => {
    await searchFromSong(phone);
    await phone.page.evaluate((words) => navigator.clipboard.writeText(words), text);
    await phone.tap('Paste into the song');
    await expect(phone.page.getByText(message)).toBeVisible();
    await expect(webPage(phone)).toBeVisible();
  });
}
