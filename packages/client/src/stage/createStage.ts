import {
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

  function show(to: Pick<StageState, 'index' | 'request' | 'arrival'>) {
    const { id } = shownPage({ ...getState(), ...to });
    const turned = withPdf(id, (place) => pdfOnArrival(place, to.arrival));
    setState({ ...to, ...turned, clock: countTime(getState(), now()), isScrolling: false, flash: null });
  }

  return {
    store,
    ...viewingActions(client, store, flash),

    /** `turnChart` moves the chart on screen by a screenful, and says whether there was more of it. */
    move(move: Move, turnChart?: (direction: Direction) => boolean) {
      const page = shownPage(getState());
      if (page.type === 'song' && page.showsPdf) {
        const turned = turnPdf(pdfPlaceOf(getState(), page.id), move.direction);
        if (turned) return setState(withPdf(page.id, () => turned));
      } else if (move.by === 'screen' && turnChart?.(move.direction)) return;

      const to = destination(getState(), move);
      if (to) show({ ...to, request: null });
      else flash(edgeLabel(page, move.direction));
    },

    jumpTo: (index: number) =>
      show({ index, request: null, arrival: index === getState().index ? 'asLeft' : 'start' }),

    async playRequest(songId: string) {
      const song = (await readStageSongs(client.library, [songId])).get(songId);
      if (!song) throw new Error('That song is no longer in your library.');
      show({ index: getState().index, request: requestPage(song), arrival: 'start' });
    },

    notePdfPageCount: (pageId: string, count: number) =>
      setState(withPdf(pageId, (place) => ({ ...place, count }))),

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
