import { fromWire, type PullPage } from '@downstage/core/api';
import { requireSession } from '../account/session';
import { request, requireField } from '../api';
import { absorb, countIn, idsOf } from './absorb';
import { GENTLE_RECORDS, type Exchange, type Pace } from './exchange';

async function fetchPage({ services, session }: Exchange, since: string | null, limit?: number) {
  const query = [since && `since=${encodeURIComponent(since)}`, limit && `limit=${limit}`]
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

/** Fetches what changed since the cursor, each page while the one before it is being stored. */
export async function pullChanges(exchange: Exchange, { isGentle, report }: Pace) {
  const { link } = exchange.library.store.getState();
  requireSession(link, exchange.session);

  let page = await fetchPage(exchange, link.cursor, isGentle() ? GENTLE_RECORDS : undefined);
  if (countIn(page.records) === 0 && page.cursor === link.cursor) return;
  for (let done = 0; page.more && !isGentle();) {
    const storing = storePage(exchange, page);
    done += page.records.songs.length;
    [page] = await Promise.all([fetchPage(exchange, page.cursor).finally(() => storing), storing]);
    report({ direction: 'down', done });
  }
  await storePage(exchange, page);
}
