import { fromWire, type PullPage } from '@downstage/core/api';
import { requireSession } from '../account/session';
import { request, requireField } from '../api';
import { absorb, countIn, idsOf } from './absorb';
import type { Exchange, Pace } from './exchange';

async function fetchPage({ services, session }: Exchange, since: string | null, limit: number) {
  const query = [since && `since=${encodeURIComponent(since)}`, limit < Infinity && `limit=${limit}`]
    .filter(Boolean)
    .join('&');
  const page = await request<PullPage>(services, session, 'GET', query ? `/sync?${query}` : '/sync');
  requireField(page, 'cursor');
  return { records: fromWire(page, services.now()), cursor: page.cursor, more: page.more };
}

type Page = Awaited<ReturnType<typeof fetchPage>>;

/** A page and its cursor are saved together. */
const storePage = ({ library, session }: Exchange, page: Page) =>
  library.transact({
    read: idsOf(page.records),
    decide(found, link) {
      requireSession(link, session);
      // Another tab may have pulled further already.
      const cursor = link.cursor && link.cursor > page.cursor ? link.cursor : page.cursor;
      return { ...absorb(found, page.records), link: { ...link, cursor } };
    },
  });

/**
 * Fetches what changed since the cursor, each page while the one before it is being stored.
 * Resolves to whether nothing was left for later.
 */
export async function pullChanges(exchange: Exchange, { isGentle, mostRecords, report }: Pace) {
  const { link } = exchange.library.store.getState();
  requireSession(link, exchange.session);

  let page = await fetchPage(exchange, link.cursor, mostRecords());
  if (countIn(page.records) === 0 && page.cursor === link.cursor) return true;
  for (let done = 0; page.more && !isGentle();) {
    const storing = storePage(exchange, page);
    done += page.records.songs.length;
    const next = fetchPage(exchange, page.cursor, mostRecords());
    [page] = await Promise.all([next.finally(() => storing), storing]);
    report({ direction: 'down', done });
  }
  await storePage(exchange, page);
  return !page.more;
}
