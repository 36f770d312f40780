import { byId, type Author } from '@downstage/core/records';
import { createStore } from 'zustand';
import type { ClientServices } from '../services';
import { createQueue, gathering } from '../pacing';
import {
  asWritten,
  failAsStorageError,
  indexStoredSong,
  type AccountLink,
  type LibraryStorage,
  type RecordIds,
  type Transaction,
  type Written,
} from '../storage';
import { FIRST_PAGE, readFirstPage, readLaterPages } from './loading';
import { EMPTY_LIBRARY, withRecords, withWritten } from './state';

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/** Keeps memory in step with storage: it queues each write, saves it, and only then shows it. */
export async function openLibrary(
  storage: LibraryStorage,
  { newId, now }: Pick<ClientServices, 'newId' | 'now'>,
) {
  const store = createStore(() => EMPTY_LIBRARY);
  const inTurn = createQueue();
  const show = (written: Written) => store.setState((state) => withWritten(state, written));
  const reportUnreadable = (error: Error) => store.setState({ unreadable: error });
  const newWriter = () => newId().slice(-12);
  const launchWriter = newWriter();

  async function showFirstPage() {
    const page = await readFirstPage(storage);
    store.setState({ ...withWritten(EMPTY_LIBRARY, page), complete: page.summaries.length < FIRST_PAGE });
    return page;
  }

  async function showLaterPages(firstPage: Written) {
    const laterPages = await readLaterPages(storage, firstPage);
    store.setState((state) => ({ ...withWritten(state, laterPages), complete: true }));
  }

  /** Swaps everything in one step, so that a song never vanishes for a moment from under its editor. */
  async function readAfresh() {
    const firstPage = await readFirstPage(storage);
    const whole = [firstPage, await readLaterPages(storage, firstPage)].reduce(withWritten, EMPTY_LIBRARY);
    const opened = byId(await storage.records('songs', [...store.getState().opened.keys()]));
    store.setState(({ editCount }) => ({ ...whole, complete: true, opened, editCount }));
  }

  const reload = () => readAfresh().catch(reportUnreadable);

  async function reread(ids: RecordIds) {
    const [songs, setlists, attachments, link] = await Promise.all([
      storage.records('songs', ids.songs ?? []),
      storage.records('setlists', ids.setlists ?? []),
      storage.records('attachments', ids.attachments ?? []),
      storage.link(),
    ]);
    show(asWritten({ songs, setlists, attachments, link }, songs.map(indexStoredSong)));
  }

  async function write(transaction: Transaction): Promise<Written> {
    let deciding = false;
    const decide: Transaction['decide'] = (found, link) => {
      deciding = true;
      const writes = transaction.decide(found, link);
      deciding = false;
      return writes;
    };
    // A rule's refusal keeps its own words. Anything else is the device's failure.
    const written = await storage
      .transact({ ...transaction, decide })
      .catch((error: unknown) => (deciding ? Promise.reject(error) : failAsStorageError(error)));
    show(written);
    return written;
  }

  const opening = showFirstPage();
  inTurn(() => opening.then(showLaterPages)).catch(reportUnreadable);
  // Watching starts before the first read ends, or what another tab wrote meanwhile would never show.
  const stopWatching = storage.watch?.((changed) => {
    inTurn(() => (changed === 'everything' ? reload() : reread(changed))).catch(reportUnreadable);
  });
  await opening.catch((error: unknown) => {
    stopWatching?.();
    throw error;
  });

  return {
    store,
    newId,
    now,
    songsContaining: storage.songsContaining,
    pendingIds: storage.pendingIds,
    author: (): Author => ({ writer: launchWriter, now: now() }),
    /** An editor works on an older version, so it must not pass for a writer who saw the newer one. */
    editorAuthor: (): Author => ({ writer: newWriter(), now: now() }),

    /** Resolves once everything is loaded and every earlier write has ended. */
    settled: () => inTurn(async () => store.getState()),

    /** One of the user's actions, as one transaction. Sync follows by itself. */
    async commit(transaction: Transaction): Promise<Written> {
      const written = await inTurn(() => write(transaction));
      store.setState(({ editCount }) => ({ editCount: editCount + 1 }));
      return written;
    },

    /** A transaction that is not the user's edit. */
    transact: (transaction: Transaction) => inTurn(() => write(transaction)),

    /** Whole songs, read for one use and not kept in memory. */
    readSongs: (ids: readonly string[]) => storage.records('songs', ids),

    /** Brings a whole song into `opened`. A screenful of rows that ask together share one read. */
    openSong: gathering(inTurn, async (ids: string[]) => {
      const songs = await storage.records('songs', ids);
      store.setState(({ opened }) => ({ opened: withRecords(opened, songs) }));
    }),

    relink: (link: AccountLink | null) => inTurn(() => storage.relink(link).then(reload, failAsStorageError)),
    wipe: () => inTurn(() => storage.wipe().then(reload, failAsStorageError)),
    close: () => stopWatching?.(),
  };
}
