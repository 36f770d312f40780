import {
  awaitsPdf,
  countTime,
  destination,
  edgeLabel,
  pdfOnArrival,
  requestPage,
  restartClock,
  shownPage,
  turnPdf,
  UNOPENED_PDF,
  type Arrival,
  type Direction,
  type Move,
  type PdfPlace,
  type TimedGig,
} from '@downstage/core/stage';
import { createStore } from 'zustand';
import type { Client } from '../openClient';
import { readStageSongs } from './readStageSongs';
import { viewingActions } from './viewingActions';

/** The stage's own copy of the gig. Only the player changes it, so a sync never moves anything on screen. */
export interface StageState extends TimedGig {
  /** Null for a song played on its own. */
  setlistId: string | null;
  arrival: Arrival;
  /** By page id. */
  pdfs: Record<string, PdfPlace>;
  isScrolling: boolean;
  showsBar: boolean;
  /** A brief confirmation. It is a new object each time, so the same words can show again. */
  flash: { text: string } | null;
}

/** A PDF that takes longer than this to open no longer holds up the pedal. */
const LONGEST_PDF_WAIT_MS = 2000;

export type Stage = ReturnType<typeof createStage>;

export const pdfPlaceOf = ({ pdfs }: StageState, pageId: string) => pdfs[pageId] ?? UNOPENED_PDF;

export function createStage(client: Client, opening: TimedGig & Pick<StageState, 'setlistId' | 'showsBar'>) {
  const store = createStore<StageState>(() => ({
    ...opening,
    arrival: 'start',
    pdfs: {},
    isScrolling: false,
    flash: null,
  }));
  const { getState, setState } = store;
  const { now } = client.library;
  const flash = (text: string) => setState({ flash: { text } });

  const withPdf = (pageId: string, change: (place: PdfPlace) => PdfPlace) => ({
    pdfs: { ...getState().pdfs, [pageId]: change(pdfPlaceOf(getState(), pageId)) },
  });

  /** Moves made on the PDF on screen before it had opened. */
  let waiting: { pageId: string; moves: Move[]; timer: ReturnType<typeof setTimeout> } | null = null;

  function endWait(): Move[] {
    const moves = waiting?.moves ?? [];
    if (waiting) clearTimeout(waiting.timer);
    waiting = null;
    return moves;
  }

  function show(to: Pick<StageState, 'index' | 'request' | 'arrival'>) {
    endWait();
    const { id } = shownPage({ ...getState(), ...to });
    const turned = withPdf(id, (place) => pdfOnArrival(place, to.arrival));
    setState({ ...to, ...turned, clock: countTime(getState(), now()), isScrolling: false, flash: null });
  }

  /** `turnScreen` moves the chart or PDF on screen by a screenful, and says whether there was more of it. */
  function move(made: Move, turnScreen?: (direction: Direction) => boolean): void {
    const page = shownPage(getState());
    const showsPdf = page.type === 'song' && page.showsPdf;
    if ((showsPdf || made.by === 'screen') && turnScreen?.(made.direction)) return;
    if (showsPdf) {
      const place = pdfPlaceOf(getState(), page.id);
      if (!waiting && awaitsPdf(place, made.direction)) {
        const timer = setTimeout(() => notePdfPageCount(page.id, 0), LONGEST_PDF_WAIT_MS);
        waiting = { pageId: page.id, moves: [], timer };
      }
      if (waiting) return void waiting.moves.push(made);
      const turned = turnPdf(place, made.direction);
      if (turned) return setState(withPdf(page.id, () => turned));
    }

    const to = destination(getState(), made);
    if (to) show({ ...to, request: null });
    else flash(edgeLabel(page, made.direction));
  }

  function notePdfPageCount(pageId: string, count: number) {
    setState(withPdf(pageId, (place) => ({ ...place, count })));
    if (waiting?.pageId !== pageId) return;
    for (const made of endWait()) {
      const page = shownPage(getState());
      const showsChart = page.type === 'song' && !page.showsPdf;
      // A press that is left over must not skip words that the player has yet to read.
      if (!showsChart || (made.by === 'song' && page.id !== pageId)) move(made);
    }
  }

  return {
    store,
    ...viewingActions(client, store, flash),
    move,
    notePdfPageCount,

    jumpTo: (index: number) =>
      show({ index, request: null, arrival: index === getState().index ? 'asLeft' : 'start' }),

    async playRequest(songId: string) {
      const song = (await readStageSongs(client.library, [songId])).get(songId);
      if (!song) throw new Error('That song is no longer in your library.');
      show({ index: getState().index, request: requestPage(song), arrival: 'start' });
    },

    toggleScrolling() {
      const page = shownPage(getState());
      if (page.type !== 'song' || page.showsPdf) return;
      const isScrolling = !getState().isScrolling;
      setState({ isScrolling });
      flash(isScrolling ? 'Scrolling' : 'Paused');
    },

    stopScrolling: () => setState({ isScrolling: false }),
    toggleBar: () => setState(({ showsBar }) => ({ showsBar: !showsBar })),
    restartClock: () => setState((state) => ({ clock: restartClock(state, now()) })),
    endFlash: () => setState({ flash: null }),
  };
}
