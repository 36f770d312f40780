import { expect, generateSongs, test } from '../support';

const SONGS = [
  { title: 'Été', artist: 'Les Quais', key: 'Bb', lyrics: 'Bonsoir\nUn ca[F]fé au port' },
  { title: 'Anchor', artist: 'The Ferrymen', key: 'G', lyrics: 'First line\nDown by the ri[G]ver side' },
  { title: 'River Road', artist: 'Mill Lane', key: 'C', lyrics: 'Dust on my boots' },
];
const rowsOf = (phone) => phone.page.getByTestId('song-row');

test('a fresh install without an account shows "No songs yet" and "Not backed up"', async ({ phone }) => {
  await phone.start();
  await expect(phone.page.getByText('No songs yet')).toBeVisible();
  await phone.restart();
  await expect(phone.page.getByText('No songs yet')).toBeVisible();
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await expect(phone.page.getByText('Not backed up')).toBeVisible();
});

test('a new song appears in the Library, and a search finds it', async ({ phone }) => {
  await phone.start();
  await phone.tap('Add song');
  await phone.page.getByLabel('Title', { exact: true }).fill('River Road');
  await phone.page.getByLabel('Duration').fill('3:30');
  await phone.tap('Save');
  await expect(phone.page.getByRole('heading', { name: 'River Road' })).toBeVisible();
  await phone.tap('Back');
  await expect(rowsOf(phone)).toHaveText([/River Road.*3:30/]);
  await phone.restart();
  await phone.page.getByRole('searchbox').fill('ocean');
  await expect(phone.page.getByText('No songs match')).toBeVisible();
  await phone.page.getByRole('searchbox').fill('river');
  await expect(rowsOf(phone)).toHaveText([/River Road/]);
});

test('songs sort by title, artist or key, and stay so after a restart', async ({ phone }) => {
  await phone.start({ songs: SONGS });
  await expect(rowsOf(phone)).toHaveText([/Anchor/, /Été/, /River/]);
  await phone.page.getByRole('radio', { name: 'Artist' }).click();
  await expect(rowsOf(phone)).toHaveText([/Été/, /River/, /Anchor/]);
  await phone.page.getByRole('radio', { name: 'Key' }).click();
  await expect(rowsOf(phone)).toHaveText([/River/, /Anchor/, /Été/]);
  await phone.restart();
  await expect(rowsOf(phone)).toHaveText([/River/, /Anchor/, /Été/]);
});

test('search puts titles first, shows the matching line, and ignores accents and chords', async ({
  phone,
}) => {
  await phone.start({ songs: SONGS });
  await phone.page.getByRole('searchbox').fill('RIVER');
  await expect(rowsOf(phone)).toHaveText([/River Road/, /Anchor.*Down by the river side/]);
  await phone.page.getByRole('searchbox').fill('cafe');
  await expect(rowsOf(phone)).toHaveText([/Été.*Un café au port/]);
});

test('a swipe deletes after confirmation, and Recently deleted restores the song to its setlist', async ({
  phone,
}) => {
  await phone.start({ songs: SONGS, setlists: [{ name: 'Gig', items: ['Anchor', 'Été'] }] });
  await phone.swipe('left', rowsOf(phone).first());
  await phone.tap('Cancel');
  await expect(phone.page.getByRole('alertdialog')).toBeHidden();
  await expect(rowsOf(phone)).toHaveCount(3);
  await phone.swipe('left', rowsOf(phone).first());
  await phone.tap('Delete');
  await expect(rowsOf(phone)).toHaveText([/Été/, /River/]);

  await phone.restart();
  await phone.page.getByRole('tab', { name: 'Setlists' }).click();
  await expect(phone.button(/Gig.*1 song/)).toBeVisible();
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.tap(/Recently deleted/, 'Restore Anchor', 'Back');
  await phone.page.getByRole('tab', { name: 'Setlists' }).click();
  await expect(phone.button(/Gig.*2 songs/)).toBeVisible();
});

test('a library of 10,000 songs draws only the rows near the screen, and searches them all', async ({
  phone,
}) => {
  test.slow();
  await phone.start({ songs: [...generateSongs(9999), { title: 'Zzz', lyrics: 'a lone xylo[G]phone' }] });
  await expect(phone.page.getByText('10,000 songs')).toBeVisible();
  expect(await rowsOf(phone).count()).toBeLessThan(80);
  await phone.page.getByRole('searchbox').fill('lone xylophone');
  await expect(rowsOf(phone)).toHaveText([/Zzz/]);
});

test('a library that cannot be read is an error, and opens whole on a retry', async ({ phone }) => {
  await phone.start({ songs: SONGS });
  await expect(rowsOf(phone)).toHaveCount(3);
  await phone.set({ storage: 'unreadable' });
  await phone.launch();
  await expect(phone.page.getByText('Your library could not be opened')).toBeVisible();
  await phone.set({ storage: 'working' });
  await phone.tap('Try again');
  await expect(rowsOf(phone)).toHaveCount(3);
});

test('the screen is kept awake in Song Detail and Performance View, and nowhere else', async ({ phone }) => {
  const expectAwake = (awake) => expect.poll(async () => (await phone.activity()).keptAwake).toBe(awake);
  await phone.start({ songs: SONGS, setlists: [{ name: 'Gig', items: ['Anchor'] }] });
  await expectAwake(false);
  await phone.tap(/Anchor/);
  await expectAwake(true);
  await phone.tap('Edit');
  await expectAwake(false);
  await phone.tap('Back');
  await expectAwake(true);
  await phone.tap('Back');
  for (const name of ['Library', 'Import', 'Settings', 'Setlists']) {
    await phone.page.getByRole('tab', { name }).click();
    await expectAwake(false);
  }
  await phone.tap(/Gig.*1 song/);
  await expectAwake(false);
  await phone.tap('Perform');
  await expectAwake(true);
  await phone.tap('Exit');
  await expectAwake(false);
});
