import { fromWire, type PullPage } from '@downstage/core/api';
import { requireSession } from '../account/session';
import { request, requireField } from '../api';
import { absorb, countIn, idsOf } from './absorb';
import type { Exchange, SyncProgress } from './exchange';

/** Fetches what changed since the cursor. Each page and its cursor are saved together. */
export async function pullChanges(exchange: Exchange, report: (progress: SyncProgress) => void) {
  const { services, library, session } = exchange;
  const start = library.store.getState().link;
  requireSession(start, session);

  let since = start.cursor;
  for (let done = 0, more = true; more;) {
    const query = since ? `?since=${encodeURIComponent(since)}` : '';
    const page: PullPage = await request<PullPage>(services, session, 'GET', `/sync${query}`);
    requireField(page, 'cursor');
    const records = fromWire(page, services.now());
    if (countIn(records) === 0 && page.cursor === since) return;

    await library.transact({
      read: idsOf(records),
      decide(found, link) {
        requireSession(link, session);
        // Another tab may have pulled further already.
        const cursor = link.cursor && link.cursor > page.cursor ? link.cursor : page.cursor;
        return { ...absorb(found, records), link: { ...link, cursor } };
      },
    });
    done += records.songs.length;
    ({ cursor: since, more } = page);
    if (more) report({ direction: 'down', done });
  }
}
