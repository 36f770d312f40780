import type { PedalAction } from '../pedal';
import type { SongPage, StagePage } from './pages';

export type Direction = 1 | -1;

/** Where the player is. While a request is on screen, `index` is the place to return to. */
export interface Position {
  pages: readonly StagePage[];
  index: number;
  request: SongPage | null;
}

/** Where a page opens. `unfinished` is where it was left, unless it had been read to its end. */
export type Arrival = 'start' | 'end' | 'asLeft' | 'unfinished';

export interface Move {
  direction: Direction;
  /** A move by screen changes song only when there is no more of it to show. */
  by: 'song' | 'screen';
}

export const PEDAL_MOVES: Record<Exclude<PedalAction, 'toggleScroll'>, Move> = {
  nextSong: { direction: 1, by: 'song' },
  previousSong: { direction: -1, by: 'song' },
  pageDown: { direction: 1, by: 'screen' },
  pageUp: { direction: -1, by: 'screen' },
};

/** The page of the running order that the player is at, or will return to. */
export function listedPage({ pages, index }: Position): StagePage {
  const page = pages[index];
  if (!page) throw new RangeError('The stage has no such page.');
  return page;
}

export const shownPage = (position: Position) => position.request ?? listedPage(position);

/** Null at either end: a setlist never wraps round. Any move from a request returns to the place left. */
export function destination({ pages, index, request }: Position, { direction, by }: Move) {
  const leadsTo = (to: number, arrival: Arrival) => (pages[to] ? { index: to, arrival } : null);
  if (request) return leadsTo(index, 'asLeft');
  if (direction === 1) return leadsTo(index + 1, 'start');
  return leadsTo(index - 1, by === 'screen' ? 'end' : 'unfinished');
}

/** `page` counts from 1, and is infinite for "the last one" until the file has opened. */
export interface PdfPlace {
  page: number;
  /** Null while the file is opening, and 0 for one that is damaged or not on the device. */
  count: number | null;
}

export const UNOPENED_PDF: PdfPlace = { page: 1, count: null };

export const pdfPageNumber = ({ page, count }: PdfPlace) => Math.max(1, Math.min(page, count ?? 1));

/** Whether there may be a page that way, in a file that is still opening. */
export const awaitsPdf = ({ page, count }: PdfPlace, direction: Direction) =>
  count === null && page !== (direction === 1 ? Infinity : 1);

/** Null when there is no page that way, as with a damaged file. */
export function turnPdf(place: PdfPlace, direction: Direction): PdfPlace | null {
  const page = pdfPageNumber(place) + direction;
  return page >= 1 && page <= (place.count ?? 0) ? { ...place, page } : null;
}

export const pdfOnArrival = (place: PdfPlace, arrival: Arrival): PdfPlace => ({
  ...place,
  page: arrival === 'start' ? 1 : arrival === 'end' ? Infinity : place.page,
});

/** Pages stand in a row of numbered slots. A request borrows the slot before the page that it returns to. */
export const shownSlot = ({ index, request }: Position) => (request ? index - 1 : index);

const READY_AROUND = [-1, 0, 1, 2];

/** The pages to keep drawn: the one on screen, and those around the index where the player last rested. */
export function drawnPages(position: Position, restedIndex: number) {
  const { pages, index, request } = position;
  const shown = shownSlot(position);
  const slots = new Set([shown, index, ...READY_AROUND.map((step) => restedIndex + step)]);
  return [...slots]
    .sort((one, other) => one - other)
    .flatMap((slot) => {
      const page = slot === shown && request ? request : pages[slot];
      return page ? [{ slot, page, next: pages[slot + 1] }] : [];
    });
}
