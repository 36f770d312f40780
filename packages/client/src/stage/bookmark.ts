import { pageTitle, placeLabel, listedPage, shownPage } from '@downstage/core/stage';
import { z } from 'zod';
import type { Client } from '../openClient';
import type { Unsubscribe } from '../services';
import { readPreference } from '../settings';
import type { Stage, StageState } from './createStage';

const KEY = 'stageBookmark';
/** By the next day, a gig that was never left is over. */
const OFFERED_FOR_MS = 12 * 3600_000;

const seconds = z.record(z.string(), z.number());
const bookmarkSchema = z.object({
  setlistId: z.string(),
  itemId: z.string(),
  index: z.int().nonnegative(),
  requestId: z.string().nullable(),
  title: z.string(),
  place: z.string().nullable(),
  showsBar: z.boolean(),
  clock: z.object({ spentSec: seconds, extraSec: seconds, countedTo: z.number() }),
});

/** Where a gig stood. It exists only from entering the stage to leaving it, so finding one means a kill. */
type Bookmark = z.infer<typeof bookmarkSchema>;

function bookmarkOf(setlistId: string, state: StageState): Bookmark {
  const { index, request, showsBar, clock } = state;
  return {
    setlistId,
    itemId: listedPage(state).id,
    index,
    requestId: request?.song.id ?? null,
    title: pageTitle(shownPage(state)),
    place: placeLabel(state),
    showsBar,
    clock,
  };
}

/** A failure goes unreported: a message at every change of song would do more harm than a stale bookmark. */
const saveBookmark = ({ services }: Client, bookmark: Bookmark | null) =>
  services.preferences.set(KEY, JSON.stringify(bookmark)).catch(() => undefined);

export const readBookmark = ({ services }: Client) =>
  readPreference(services.preferences, KEY, bookmarkSchema);

/** Bookmarks a gig at every move. Stopping it, as leaving the stage does, removes the bookmark. */
export function keepBookmark(client: Client, { store }: Stage): Unsubscribe | undefined {
  const { setlistId } = store.getState();
  if (setlistId === null) return undefined;
  const save = (state: StageState) => void saveBookmark(client, bookmarkOf(setlistId, state));
  save(store.getState());
  const unsubscribe = store.subscribe((state, before) => {
    // Every move counts the time.
    if (state.clock !== before.clock || state.showsBar !== before.showsBar) save(state);
  });
  return () => {
    unsubscribe();
    void saveBookmark(client, null);
  };
}

/** Asks whether to go back to a gig that was cut short. Resolves to what to open, or to null. */
export async function offerToResume(client: Client) {
  const { library, questions } = client;
  const bookmark = await readBookmark(client);
  if (!bookmark) return null;

  const { setlistId, itemId, title, place, clock } = bookmark;
  const setlist = (await library.settled()).setlists.get(setlistId);
  const resumes =
    setlist?.deleted === false &&
    library.now() - clock.countedTo < OFFERED_FOR_MS &&
    (await questions.ask({
      title: `Resume “${setlist.name}”?`,
      message: `Downstage closed at “${title}”${place ? ` (${place})` : ''}.`,
      answers: [{ label: 'Resume', value: true }],
      cancelLabel: 'Not now',
    }));
  if (resumes) return { setlistId, itemId };
  await saveBookmark(client, null);
  return null;
}
