import { breathe } from '../pacing';
import type { LibraryStorage, StoredSummary, Written } from '../storage';

/** Enough songs to fill a tablet's screen. The rest load behind them. */
export const FIRST_PAGE = 60;
const LATER_PAGE = 2000;

/** The first songs, and all else that memory holds. */
export async function readFirstPage(storage: LibraryStorage): Promise<Written> {
  const [summaries, setlists, attachments, link] = await Promise.all([
    storage.summaries(FIRST_PAGE),
    storage.all('setlists'),
    storage.all('attachments'),
    storage.link(),
  ]);
  return { summaries, setlists, attachments, link };
}

export async function readLaterPages(storage: LibraryStorage, firstPage: Written): Promise<Written> {
  const summaries: StoredSummary[] = [];
  let last = firstPage.summaries[FIRST_PAGE - 1];
  while (last) {
    await breathe();
    const page = await storage.summaries(LATER_PAGE, last);
    summaries.push(...page);
    last = page[LATER_PAGE - 1];
  }
  return { summaries };
}
