import { capoLabel, resolveTransposition, soundingKey } from '../chords';
import { shownNotes } from '../records';
import { setName } from '../setlists';
import { tempoLabel } from '../songs';
import { dotted } from '../text';
import { shownPage, type Direction, type Position } from './moves';
import type { SongPage, StagePage } from './pages';

const playedAs = ({ song, listed }: SongPage) => resolveTransposition(song, listed?.item);

export const pageKey = (page: StagePage) => (page.type === 'song' ? soundingKey(playedAs(page)) : null);

export const pageTitle = (page: StagePage) =>
  page.type === 'song' ? page.song.title : page.item.breakLabel || 'Break';

/** What to get ready for a page: "Capo 3, G shapes · 96 BPM · Drums start". */
export function pageCues(page: StagePage): string {
  if (page.type === 'break') return page.nextSet ? `Then ${setName(page.nextSet.number)}` : '';
  return dotted(capoLabel(playedAs(page)), tempoLabel(page.song), page.listed?.item.note);
}

/** "Set 2 · 4 of 12", "4 of 12" in a gig of one set, or "Request". */
export function placeLabel(position: Position): string | null {
  if (position.request) return 'Request';
  const page = shownPage(position);
  if (page.type === 'break' || !page.listed) return null;
  const { set, numberInSet } = page.listed;
  const hasSets = position.pages.some((other) => other.type === 'break' && other.nextSet);
  return dotted(hasSets && setName(set.number), `${numberInSet} of ${set.songs.length}`);
}

/** What a move past either end is answered with. */
export function edgeLabel(page: StagePage, direction: Direction): string {
  const whole = page.type === 'song' && !page.listed ? 'song' : 'setlist';
  return `${direction === 1 ? 'End' : 'Start'} of the ${whole}`;
}

/** Which of the two the transpose control changes. */
export const transposeScope = ({ listed }: SongPage) => (listed ? 'This setlist only' : 'The song itself');

/** The item's note and the song's own, where they exist. */
export function pageNotes(page: StagePage): { heading: string; text: string }[] {
  if (page.type === 'break') return [];
  return [
    { heading: 'For this setlist', text: page.listed?.item.note ?? '' },
    { heading: page.song.title, text: shownNotes(page.song) },
  ].filter(({ text }) => text !== '');
}
