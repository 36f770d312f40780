import { expect, test } from '../support';
import { SetlistPages } from './SetlistPages';

const songs = ['A', 'B', 'C', 'D'].map((title) => ({ title, durationSec: 180 }));
const open = (phone, items) =>
  SetlistPages.start(phone, { songs, setlists: [{ name: 'Gig', items }] }, 'Gig');

test('a song that is dragged to the top is still there after a restart', async ({ phone }) => {
  const app = await open(phone, ['A', 'B', 'C']);
  await app.drag('C', 'A');
  await app.expectOrder('C', 'A', 'B');
  await app.reopen('Gig');
  await app.expectOrder('C', 'A', 'B');
});

test('a labelled break splits the sets, and songs are dragged across it', async ({ phone }) => {
  const app = await open(phone, ['A', 'B', 'C', 'D']);
  await app.button('Insert break').click();
  await app.button('One song earlier').click();
  await app.button('One song earlier').click();
  await app.submit('Insert', { Label: 'Interval', 'Break length in minutes': '20' });
  await app.expectOrder('A', 'B', 'Interval', 'C', 'D');

  await app.drag('D', 'B');
  await app.expectOrder('A', 'D', 'B', 'Interval', 'C');
  await app.drag('A', 'C');
  await app.expectOrder('D', 'B', 'Interval', 'C', 'A');
  await app.drag('Interval', 'B');
  await app.expectOrder('D', 'Interval', 'B', 'C', 'A');
  await expect(app.shown('set-heading')).toHaveText(['Set 11 song · 0:03:00', 'Set 23 songs · 0:09:00']);
});

test('a break is inserted after a chosen song', async ({ phone }) => {
  const app = await open(phone, ['A', 'B', 'C']);
  await app.openRow('A');
  await app.button('Insert break after').click();
  await app.submit('Insert');
  await app.expectOrder('A', 'Break', 'B', 'C');
});

test('a break that is dropped at the top goes back, and says why', async ({ phone }) => {
  const app = await open(phone, ['A', { break: 'Interval' }, 'B']);
  await app.drag('Interval', 'A');
  await expect(app.notice('A break can’t come first.')).toBeVisible();
  await app.expectOrder('A', 'Interval', 'B');
  const topOf = async (title) => (await app.row(title).boundingBox())?.y;
  await expect.poll(async () => (await topOf('A')) < (await topOf('Interval'))).toBe(true);
});

test('removing the only song between two breaks merges them, and Undo parts them', async ({ phone }) => {
  const app = await open(phone, ['A', { break: null }, 'B', { break: 'Supper' }, 'C']);
  await app.button('Remove B').click();
  await app.expectOrder('A', 'Supper', 'C');
  await app.button('Undo').click();
  await app.expectOrder('A', 'Break', 'B', 'Supper', 'C');
});

test('a drop that cannot be saved goes back, and says so', async ({ phone }) => {
  const app = await open(phone, ['A', 'B', 'C']);
  await phone.set({ storage: 'full' });
  await app.drag('C', 'A');
  await expect(app.page.getByRole('alert')).toContainText('Couldn’t save');
  await app.expectOrder('A', 'B', 'C');
});

test('a song is sent to the end of another set without a drag', async ({ phone }) => {
  const app = await open(phone, ['A', 'B', { break: null }, 'C', 'D']);
  await app.openRow('A');
  await app.submit('Move to Set 2');
  await app.expectOrder('B', 'Break', 'C', 'D', 'A');
  await app.openRow('D');
  await app.submit('Move to Set 1');
  await app.expectOrder('B', 'D', 'Break', 'C', 'A');
});

test('a break is relabelled, timed and removed', async ({ phone }) => {
  const app = await open(phone, ['A', { break: null }, 'B']);
  await app.openRow('Break');
  await app.submit('Save', {
    Label: 'Raffle',
    'Break length in minutes': '12',
    'Next set’s length in minutes': '4',
  });
  await expect(app.row('Raffle')).toHaveText('Raffle12:00at 0:03:00');
  await expect(app.shown('set-miss')).toHaveText(['1:00 to fill']);
  await app.button('Remove Raffle').click();
  await app.expectOrder('A', 'B');
});
