import { expect, SAMPLE_MP3, test } from '../support';
import { SetlistPages } from './SetlistPages';

const songs = [
  { title: 'Anchor', key: 'G', durationSec: 180 },
  { title: 'Bramble', key: 'Em', durationSec: 270, lyrics: 'Thorns along the gar[C]den wall' },
  { title: 'Compass' },
];
const titles = songs.map(({ title }) => title);
const gig = (fields = {}) => ({ songs, setlists: [{ name: 'Friday Gig', items: titles, ...fields }] });

test('a first setlist is made with a picked date, filled from the picker, and kept', async ({ phone }) => {
  await phone.page.clock.setSystemTime('2027-03-10T12:00:00');
  const app = await SetlistPages.start(phone, { songs });
  const { page } = app;
  await expect(page.getByText('Create your first setlist')).toBeVisible();

  await app.button('New setlist').click();
  await app.button('Create').click();
  await expect(page.getByText('Name is required.')).toBeVisible();
  await app.button('Date: Pick a date').click();
  await app.button('Next month').click();
  await page.getByRole('radio', { name: 'Fri 2 Apr 2027' }).click();
  await app.submit('Create', { Name: 'Spring Fair', Venue: 'The Green', Notes: 'Load in at six' });

  await app.button('Add songs').click();
  await page.getByRole('searchbox').fill('garden');
  await expect(page.getByRole('checkbox')).toHaveText([/Bramble.*Thorns along the garden wall/]);
  await page.getByRole('checkbox').click();
  await app.button('Clear search').click();
  await page.getByRole('checkbox', { name: 'Anchor' }).click();
  await app.button('Add 2 songs').click();
  await app.expectOrder('Bramble', 'Anchor');

  await phone.restart();
  await app.showList();
  await expect(app.listed('Spring Fair')).toContainText('Fri 2 Apr 2027 · The Green2 songs · 0:07:30');
  await app.open('Spring Fair');
  await expect(app.button('Load in at six')).toBeVisible();
});

test('totals count the songs, sum their lengths and flag the untimed, with no timing clutter', async ({
  phone,
}) => {
  const app = await SetlistPages.start(phone, gig(), 'Friday Gig');
  await expect(app.shown('setlist-totals')).toHaveText('3 songs · 0:07:30');
  await expect(app.button('1 song untimed')).toBeVisible();
  await expect(app.shown('set-heading')).toHaveCount(0);
  await expect(app.row('Bramble')).toHaveText('2BrambleEm4:30');
});

test('a missing length is filled in from the flag, and every screen follows', async ({ phone }) => {
  const app = await SetlistPages.start(phone, gig(), 'Friday Gig');
  await app.button('1 song untimed').click();
  await app.field('Compass').fill('2:75');
  await app.button('Save').click();
  await expect(app.page.getByRole('alert')).toContainText('3:30');
  await app.submit('Save', { Compass: '2:15' });

  await expect(app.shown('setlist-totals')).toHaveText('3 songs · 0:09:45');
  await expect(app.button('1 song untimed')).toHaveCount(0);
  await app.button('Back').click();
  await expect(app.listed('Friday Gig')).toHaveText('Friday Gig3 songs · 0:09:45');
});

test('timing gives each song its start, and the show its end past midnight', async ({ phone }) => {
  const app = await SetlistPages.start(
    phone,
    {
      songs: titles.map((title, index) => ({ title, durationSec: 180 + 60 * index })),
      setlists: [{ name: 'Late Show', items: ['Anchor', 'Bramble', { break: null }, 'Compass'] }],
    },
    'Late Show',
  );
  await app.button('Timing').click();
  await app.submit('Save', {
    'Start time': '11:45 pm',
    'Gap in seconds': '30',
    'Set length in minutes': '5',
    'Break 1 in minutes': '10',
    'Set 2 length in minutes': '8',
  });

  await expect(app.shown('setlist-totals')).toHaveText('3 songs · 0:12:00');
  await expect(app.button('0:22:30 show · 23:45 to 00:07 next day')).toBeVisible();
  await expect(app.shown('order-row')).toContainText(['at 23:45', 'at 23:48', 'at 23:52', 'at 00:02']);
  await expect(app.shown('set-miss')).toHaveText(['2:30 over', '3:00 to fill']);
});

test('a setlist is shared as plain text', async ({ phone }) => {
  const items = ['Anchor', { break: 'Interval' }, { song: 'Bramble', transpose: 5 }, 'Compass'];
  const app = await SetlistPages.start(phone, gig({ items }));
  await app.button('More for Friday Gig').click();
  await app.button('Share').click();
  const text =
    'Friday Gig\n\nSet 1\n1. Anchor (G)\n\n--- Break: Interval ---\n\nSet 2\n2. Bramble (Am)\n3. Compass\n\n' +
    'Total: 3 songs · 0:07:30 · 1 song untimed';
  await expect.poll(async () => (await phone.activity()).shared).toEqual([{ title: 'Friday Gig', text }]);
});

test('a deleted setlist comes back with Undo', async ({ phone }) => {
  const app = await SetlistPages.start(phone, gig(), 'Friday Gig');
  await app.button('More').click();
  await app.button('Delete').click();
  await expect(app.page.getByText('Delete “Friday Gig”?')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.page.getByText('Create your first setlist')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.listed('Friday Gig')).toBeVisible();
});

test('typed details outlast a failed save, and are not thrown away without a question', async ({ phone }) => {
  const app = await SetlistPages.start(phone, gig(), 'Friday Gig');
  await app.button('Edit details').click();
  await app.field('Venue').fill('The Old Mill');
  await phone.set({ storage: 'full' });
  await app.button('Save').click();
  await expect(app.page.getByRole('alert')).toContainText('Couldn’t save');

  await app.button('Close').click();
  await app.button('Keep editing').click();
  await phone.set({ storage: 'working' });
  await app.submit('Save');
  await app.button('Back').click();
  await expect(app.listed('Friday Gig')).toContainText('The Old Mill');
});

test('ticked songs are not thrown away without a question', async ({ phone }) => {
  const app = await SetlistPages.start(phone, gig({ items: ['Anchor'] }), 'Friday Gig');
  await app.button('Add songs').click();
  await app.page.getByRole('checkbox', { name: 'Compass' }).click();
  await app.button('Back').click();
  await app.button('Leave').click();
  await app.expectOrder('Anchor');
});

test('a song joins an old or a new setlist from its own page', async ({ phone }) => {
  const app = new SetlistPages(phone);
  await phone.start(gig());
  await app.page.getByText('Anchor').click();

  await app.button('Add to setlist').click();
  await expect(app.listed('Friday Gig')).toContainText('Already has this song');
  await app.submit(/^Friday Gig/);
  await app.button('Add to setlist').click();
  await app.button('New setlist').click();
  await app.submit('Create', { Name: 'Encores' });

  await app.button('Back').click();
  await app.showList();
  await expect(app.listed('Friday Gig')).toContainText('4 songs · 0:10:30');
  await expect(app.listed('Encores')).toContainText('1 song · 0:03:00');
});

test('a setlist whose files are on the phone is ready offline', async ({ phone }) => {
  const library = {
    songs: [{ title: 'Anchor', mp3: SAMPLE_MP3 }],
    setlists: [{ name: 'Gig', items: ['Anchor'] }],
  };
  await SetlistPages.start(phone, library, 'Gig');
  await expect(phone.page.getByText('Ready offline', { exact: true })).toBeVisible();
});

test('a setlist names the files that have not reached the phone', async ({ phone }) => {
  const library = {
    songs: [{ title: 'Anchor', pdfId: crypto.randomUUID() }],
    setlists: [{ name: 'Gig', items: ['Anchor'] }],
  };
  const app = await SetlistPages.start(phone, library);
  await expect(app.listed('Gig')).toContainText('1 file missing');
  await app.open('Gig');
  await expect(phone.page.getByText('Not ready offline. 1 file missing: Anchor (PDF)')).toBeVisible();
});
