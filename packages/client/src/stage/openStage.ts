import { distinctSongs, planShow } from '@downstage/core/setlists';
import {
  gigPages,
  newClock,
  requestPage,
  restartClock,
  songPage,
  type TimedGig,
} from '@downstage/core/stage';
import type { Client } from '../openClient';
import { readBookmark } from './bookmark';
import { createStage, type Stage } from './createStage';
import { readStageSongs } from './readStageSongs';

export type StageSource = { setlistId: string; itemId?: string } | { songId: string };

/** A band plays on while the app restarts. After longer than this, it had stopped. */
const CLOCK_RUNS_ON_MS = 30 * 60_000;

async function openSong(client: Client, songId: string) {
  const song = (await readStageSongs(client.library, [songId])).get(songId);
  if (!song) return null;
  const clock = newClock(client.library.now());
  const gig = { pages: [songPage(song)], index: 0, request: null, gapSec: 0, clock };
  return createStage(client, { ...gig, setlistId: null, showsBar: true });
}

async function openSetlist(client: Client, setlistId: string, itemId?: string) {
  const { library } = client;
  const { setlists, songs: summaries } = library.store.getState();
  const setlist = setlists.get(setlistId);
  if (!setlist) return null;

  const saved = await readBookmark(client);
  const resumed = saved?.setlistId === setlistId && saved.itemId === itemId ? saved : null;
  const plan = planShow(setlist, summaries);
  const ids = distinctSongs(plan).map(({ id }) => id);
  const songs = await readStageSongs(library, ids.concat(resumed?.requestId ?? []));
  const pages = gigPages(plan, songs);
  if (pages.length === 0) return null;

  const found = pages.findIndex(({ id }) => id === itemId);
  const requested = songs.get(resumed?.requestId ?? '');
  const now = library.now();
  const gig: TimedGig = {
    pages,
    index: found >= 0 ? found : Math.min(resumed?.index ?? 0, pages.length - 1),
    request: requested ? requestPage(requested) : null,
    gapSec: setlist.gapSec ?? 0,
    clock: resumed?.clock ?? newClock(now),
  };
  const runsOn = resumed && now - resumed.clock.countedTo < CLOCK_RUNS_ON_MS;
  const clock = runsOn ? gig.clock : restartClock(gig, now);
  return createStage(client, { ...gig, clock, setlistId, showsBar: resumed?.showsBar ?? true });
}

/** Reads every song now, so that nothing waits for storage once the gig is on. Null with nothing to play. */
export async function openStage(client: Client, source: StageSource): Promise<Stage | null> {
  await client.library.settled();
  return 'songId' in source
    ? openSong(client, source.songId)
    : openSetlist(client, source.setlistId, source.itemId);
}
