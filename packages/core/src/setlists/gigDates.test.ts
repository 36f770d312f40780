import { expect, test } from 'vitest';
import { setlistOf } from '../../../../test/support/setlistBuilders';
import { agendaOf, lastPlayedBySong, lastPlayedLabel } from '.';

const TODAY = '2027-03-12';
const gigs = [
  setlistOf('A B', { id: 'january', gigDate: '2027-01-08', venue: 'Café Rouge' }),
  setlistOf('B C', { id: 'february', gigDate: '2027-02-05', venue: 'The Green' }),
  setlistOf('D', { id: 'nowhere', gigDate: '2026-12-31' }),
  setlistOf('A E', { id: 'april', gigDate: '2027-04-02' }),
  setlistOf('A E', { id: 'tonight', gigDate: TODAY }),
  setlistOf('A E', { id: 'ideas' }),
  setlistOf('A E', { id: 'deleted', gigDate: '2027-03-01', deleted: true }),
  setlistOf('A E', { id: 'open', gigDate: '2027-03-02' }),
];

const labels = (venue) => {
  const played = lastPlayedBySong(gigs, { id: 'open', venue }, TODAY);
  return [...'ABCDE'].map((songId) => lastPlayedLabel(played.get(songId)));
};

test('a song was last played at the latest other gig before today', () => {
  expect(labels('cafe  rouge')).toEqual([
    'Last played 8 Jan 2027 at this venue',
    'Last played 5 Feb 2027 · here on 8 Jan 2027',
    'Last played 5 Feb 2027 at The Green',
    'Last played 31 Dec 2026',
    null,
  ]);
});

test('two gigs with no venue are not at the same one', () => {
  expect(labels(null)[3]).toBe('Last played 31 Dec 2026');
});

test('the next gig is listed first, and the latest leads the past ones', () => {
  expect(
    agendaOf(gigs, TODAY).map(({ title, setlists }) => [title, ...setlists.map(({ id }) => id)]),
  ).toEqual([
    ['Upcoming', 'tonight', 'april'],
    ['No date', 'ideas'],
    ['Past', 'open', 'february', 'january', 'nowhere'],
  ]);
});
