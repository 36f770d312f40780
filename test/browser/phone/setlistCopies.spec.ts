import { expect, test } from '../support';
import { SetlistPages } from './SetlistPages';

const songs = ['Anchor', 'Bramble', 'Compass'].map((title) => ({ title, key: 'G', durationSec: 180 }));
const fridayGig = {
  name: 'Friday Gig',
  gigDate: '2020-02-07',
  venue: 'The Mill',
  items: ['Anchor', { break: 'Interval' }, { song: 'Bramble', capo: 2, note: 'Drums start' }, 'Compass'],
};

test('a copy has the same items and today’s date where the phone is', async ({ newPhone }) => {
  const phone = await newPhone({ timezoneId: 'Pacific/Auckland' });
  await phone.page.clock.setSystemTime('2027-03-11T20:00:00Z');
  const app = await SetlistPages.start(phone, { songs, setlists: [fridayGig] });
  await app.button('More for Friday Gig').click();
  await app.button('Copy').click();

  await expect(app.page.getByRole('heading', { name: 'Friday Gig copy' })).toBeVisible();
  await app.expectOrder('Anchor', 'Interval', 'Bramble', 'Compass');
  await expect(app.row('Bramble')).toContainText('Capo 2, F shapesDrums start');
  await app.button('Remove Compass').click();
  await app.expectOrder('Anchor', 'Interval', 'Bramble');

  await phone.restart();
  await app.showList();
  await expect(app.listed('Friday Gig copy')).toContainText('Fri 12 Mar 2027 · The Mill2 songs');
  await expect(app.listed('Friday Gig')).toContainText('Fri 7 Feb 2020 · The Mill3 songs');
});

test('a copy names the deleted song that it left out, and starts with no break', async ({ phone }) => {
  const library = { songs: [{ ...songs[0], deleted: true }, ...songs.slice(1)], setlists: [fridayGig] };
  const app = await SetlistPages.start(phone, library);
  await app.button('Copy Friday Gig').click();
  await expect(app.notice('Left out 1 deleted song: “Anchor”.')).toBeVisible();
  await app.expectOrder('Bramble', 'Compass');
});

test('the picker says what is listed already, and when and where each song was played', async ({ phone }) => {
  const setlists = [
    { ...fridayGig, items: ['Anchor', 'Bramble'] },
    { name: 'Fair', gigDate: '2020-06-20', venue: 'The Green', items: ['Bramble', 'Compass'] },
    { name: 'Tonight', venue: 'the mill', items: ['Anchor'] },
  ];
  const app = await SetlistPages.start(phone, { songs, setlists }, 'Tonight');
  await app.button('Add songs').click();
  await expect(app.page.getByRole('checkbox')).toHaveText([
    'Anchor3:00GIn this setlistLast played 7 Feb 2020 at this venue',
    'Bramble3:00GLast played 20 Jun 2020 · here on 7 Feb 2020',
    'Compass3:00GLast played 20 Jun 2020 at The Green',
  ]);
});

test('a band leader fits three 45-minute sets from a copied gig', async ({ newPhone }) => {
  const set = (name, lengths) =>
    lengths.map((durationSec, index) => ({ title: `${name} ${index + 1}`, durationSec }));
  const sets = [
    set('Reel', [660, 660, 660, 630, 130]),
    set('Waltz', [600, 600, 600, 500]),
    set('Polka', [640, 640, 640, 735]),
  ];
  const spares = [
    { title: 'Spare Jig', durationSec: 280 },
    { title: 'Spare March', durationSec: 690 },
  ];
  const items = sets
    .flatMap((one) => [{ break: null, breakSec: 900 }, ...one.map(({ title }) => title)])
    .slice(1);
  const phone = await newPhone({ viewport: { width: 820, height: 1180 } });
  const app = await SetlistPages.start(phone, {
    songs: [...sets.flat(), ...spares],
    setlists: [{ name: 'Barn Dance', gigDate: '2020-02-07', items }],
  });

  await app.button('Copy Barn Dance').click();
  await app.button('Timing').click();
  await app.submit('Save', { 'Start time': '20:00', 'Gap in seconds': '30', 'Set length in minutes': '45' });
  const misses = app.shown('set-miss');
  await expect(misses).toHaveText(['2:40 over', '5:10 to fill', '0:45 over']);

  await app.button('Fit Set 1').click();
  await app.submit('Drop “Reel 5”, 45:00 · On target');
  await app.button('Undo').click();
  await expect(misses.first()).toHaveText('2:40 over');

  const fits = ['Drop “Reel 5”', 'Add “Spare Jig”', 'Swap “Polka 4” for “Spare March”'];
  for (const [index, fit] of fits.entries()) {
    await app.button(`Fit Set ${index + 1}`).click();
    await app.submit(`${fit}, 45:00 · On target`);
  }

  await app.reopen('Barn Dance copy');
  await expect(misses).toHaveText(['On target', 'On target', 'On target']);
  await expect(app.button('2:45:00 show · 20:00 to 22:45')).toBeVisible();
  await app.button('4 changes from “Barn Dance”').click();
  await expect(app.page.getByRole('dialog')).toContainText(
    /1:45 longer.*Added.*Spare Jig.*Spare March.*Dropped.*Reel 5.*Polka 4/,
  );
});

test('one song is in Bb for the morning and in G for the evening, and the library’s stays in A', async ({
  phone,
}) => {
  const title = 'Lift the Latch';
  const app = await SetlistPages.start(phone, {
    songs: [{ title, key: 'A', lyrics: '[A]Lift the [D]latch and [E]let us in' }],
    setlists: ['Morning', 'Evening'].map((name) => ({ name, items: [title] })),
  });
  const services = { Morning: ['Bb', 'Eb', 'F'], Evening: ['G', 'C', 'D'] };

  for (const [name, [key]] of Object.entries(services)) {
    await app.open(name);
    await app.openRow(title);
    await app.button(/^Pick a key/).click();
    await app.page.getByRole('radio', { name: new RegExp(`^${key},`) }).click();
    await expect(app.page.getByText('The library’s song stays in A.')).toBeVisible();
    await app.submit('Done', { Note: `${name} choir leads` });
    await app.button('Back').click();
  }

  for (const [name, chords] of Object.entries(services)) {
    await app.reopen(name);
    await expect(app.shown('row-key')).toHaveText(chords[0]);
    await expect(app.row(title)).toContainText(`${name} choir leads`);
    await app.button('Perform').click();
    await expect(app.shown('chord')).toHaveText(chords);
    await expect(app.page.getByText(`${name} choir leads`).filter({ visible: true })).toBeVisible();
    await app.button('Exit').click();
  }

  await phone.restart();
  await app.shown('song-row').click();
  await expect(app.shown('chord')).toHaveText(['A', 'D', 'E']);
});

test('an item goes back to following its song', async ({ phone }) => {
  const items = [{ song: 'Anchor', transpose: 2, capo: 2 }];
  const app = await SetlistPages.start(phone, { songs, setlists: [{ name: 'Gig', items }] }, 'Gig');
  await expect(app.row('Anchor')).toHaveText('1AnchorACapo 2, G shapes3:00');
  await app.openRow('Anchor');
  await app.button('Follow the song').click();
  await app.submit('Done');
  await expect(app.row('Anchor')).toHaveText('1AnchorG3:00');
});
