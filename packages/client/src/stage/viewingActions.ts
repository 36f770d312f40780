import type { TranspositionChange } from '@downstage/core/chords';
import type { SongFields } from '@downstage/core/records';
import {
  formatSpeed,
  formatZoom,
  hasLyrics,
  shownPage,
  speedToEndWithMusic,
  stepScrollSpeed,
  stepZoom,
  type Direction,
  type SongPage,
} from '@downstage/core/stage';
import type { StoreApi } from 'zustand';
import { changeRecords } from '../library';
import type { Client } from '../openClient';
import { editSongItem } from '../setlists';
import type { StageState } from './createStage';

/** Each shows at once and is saved behind. A save that fails says so, and the change holds for this gig. */
export function viewingActions(client: Client, store: StoreApi<StageState>, flash: (text: string) => void) {
  const { library, notices, settings } = client;

  const changePages = (change: (page: SongPage) => SongPage) =>
    store.setState(({ pages, request }) => ({
      pages: pages.map((page) => (page.type === 'song' ? change(page) : page)),
      request: request && change(request),
    }));

  function changeSong(id: string, changes: Partial<SongFields>) {
    changePages((page) => (page.song.id === id ? { ...page, song: { ...page.song, ...changes } } : page));
    return notices.attempt(changeRecords(library, 'songs', [id], changes));
  }

  function songOfShownChart() {
    const page = shownPage(store.getState());
    return page.type === 'song' && !page.showsPdf ? page.song : null;
  }

  return {
    zoom(direction: Direction) {
      const shown = shownPage(store.getState());
      if (shown.type !== 'song') return;
      const { song, showsPdf, pdfZoom } = shown;
      const zoomScale = showsPdf
        ? Math.max(1, stepZoom(pdfZoom, direction))
        : stepZoom(song.zoomScale, direction);
      if (showsPdf)
        changePages((page) => (page.song.id === song.id ? { ...page, pdfZoom: zoomScale } : page));
      if (!showsPdf || !hasLyrics(song)) void changeSong(song.id, { zoomScale });
      flash(`Zoom ${formatZoom(zoomScale)}`);
    },

    stepSpeed(direction: Direction) {
      const song = songOfShownChart();
      if (!song) return;
      const { defaultScrollSpeed } = settings.store.getState();
      const scrollSpeed = stepScrollSpeed(song.scrollSpeed ?? defaultScrollSpeed, direction);
      void changeSong(song.id, { scrollSpeed });
      flash(`Speed ${formatSpeed(scrollSpeed)}`);
    },

    /** `lines` is how far the chart scrolls from top to end. */
    endWithMusic(lines: number) {
      const song = songOfShownChart();
      if (!song?.durationSec) return;
      if (lines <= 0) return flash('The whole song is on screen');
      const { speed, message } = speedToEndWithMusic(lines, song.durationSec);
      void changeSong(song.id, { scrollSpeed: speed });
      flash(message);
    },

    /** In a setlist this changes the item, so that tonight's key disturbs no other gig. */
    transpose({ id, song, listed }: SongPage, change: TranspositionChange) {
      const { setlistId } = store.getState();
      if (!listed || !setlistId) return changeSong(song.id, change);
      changePages((page) =>
        page.id === id && page.listed
          ? { ...page, listed: { ...page.listed, item: { ...page.listed.item, ...change } } }
          : page,
      );
      return notices.attempt(editSongItem(client, setlistId, id, change));
    },

    nameKey: ({ song }: SongPage, key: string) => void changeSong(song.id, { key, pickedKey: null }),

    showPdf({ id }: SongPage, showsPdf: boolean) {
      changePages((page) => (page.id === id ? { ...page, showsPdf } : page));
      store.setState({ isScrolling: false, arrival: 'asLeft' });
    },
  };
}
