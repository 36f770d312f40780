import { fromWire, toWire, type PushAnswer, type Refusal } from '@downstage/core/api';
import { RECORD_KINDS, sameVersion, type RecordKind } from '@downstage/core/records';
import { requireSession } from '../account/session';
import { hasStatus, request, requireField, type ServerError } from '../api';
import { inBatches } from '../pacing';
import type { Stored } from '../storage';
import { absorb, countIn, idsOf } from './absorb';
import { SMALL_BATCH, type Exchange, type Pace } from './exchange';

const LARGEST_BATCH = 256;
const BATCH_CHARACTERS = 800_000;
/** While the server stores one batch, the device stores the answer to another. */
const LANES = 2;

/** A proxy's 400 says nothing about the records, so they stay pending. Its size limit does. */
const isAboutRecords = (error: unknown): error is ServerError =>
  hasStatus(error, 413) || (hasStatus(error, 400, 422) && error.isFromApi);

async function readPending<Kind extends RecordKind>(
  { library, session }: Exchange,
  kind: Kind,
  ids: string[],
) {
  let records: Stored<Kind>[] = [];
  await library.transact({
    read: { [kind]: ids },
    decide(found, link) {
      requireSession(link, session);
      records = [...found[kind].values()].filter(({ syncState }) => syncState === 'pending');
      return {};
    },
  });
  return records;
}

/** A record that was edited since it was sent may be valid now, so it stays pending. */
function markRefused<Kind extends RecordKind>(
  exchange: Exchange,
  kind: Kind,
  sent: Stored<Kind>[],
  refused: Refusal[],
) {
  const messages = new Map(refused.map(({ id, message }) => [id, message]));
  return exchange.library.transact({
    read: { [kind]: [...messages.keys()] },
    decide(found, link) {
      requireSession(link, exchange.session);
      const marked = sent.flatMap((record) => {
        const current = found[kind].get(record.id);
        return current && sameVersion(kind, current, record)
          ? [{ ...current, syncState: 'conflict', syncMessage: messages.get(record.id) }]
          : [];
      });
      return { [kind]: marked };
    },
  });
}

async function sendInHalves<Kind extends RecordKind>(
  exchange: Exchange,
  kind: Kind,
  records: Stored<Kind>[],
) {
  for (const half of inBatches(records, Math.ceil(records.length / 2))) await send(exchange, kind, half);
}

async function send<Kind extends RecordKind>(
  exchange: Exchange,
  kind: Kind,
  records: Stored<Kind>[],
): Promise<void> {
  if (records.length === 0) return;
  const { services, library, session } = exchange;
  const isSeveral = records.length > 1;
  if (isSeveral && JSON.stringify(records).length > BATCH_CHARACTERS)
    return sendInHalves(exchange, kind, records);

  let answer: PushAnswer;
  try {
    const push = toWire({ songs: [], setlists: [], attachments: [], [kind]: records });
    answer = await request<PushAnswer>(services, session, 'POST', '/sync', push);
    requireField(answer, kind);
  } catch (error) {
    if (!isAboutRecords(error)) throw error;
    const rest = records.filter((record) => !error.refused.some(({ id }) => id === record.id));
    const namesCulprits = rest.length < records.length;
    // A refusal that names no record, such as a proxy's size limit, is narrowed down to one.
    if (!namesCulprits && isSeveral) return sendInHalves(exchange, kind, records);
    const message = error.refused[0]?.message ?? error.message;
    await markRefused(
      exchange,
      kind,
      records,
      namesCulprits ? error.refused : records.map(({ id }) => ({ id, message })),
    );
    return send(exchange, kind, namesCulprits ? rest : []);
  }

  const stored = fromWire(answer, services.now());
  await library.transact({
    read: idsOf(stored),
    decide(found, link) {
      requireSession(link, session);
      return absorb(found, stored);
    },
  });
}

/** Batches start small and double, so that a connection too weak for a large one still gets somewhere. */
function* growingBatches(ids: readonly string[], mostRecords: number) {
  for (let start = 0, size = SMALL_BATCH; start < ids.length;) {
    yield ids.slice(start, start + size);
    start += size;
    size = Math.min(size * 2, LARGEST_BATCH, mostRecords);
  }
}

/** Sends pending records whole, and merges the answers in. Resolves to whether none was left for later. */
export async function pushPending(exchange: Exchange, { isGentle, mostRecords, report }: Pace) {
  const pending = await exchange.library.pendingIds();
  const total = countIn(pending);
  let done = 0;
  for (const kind of RECORD_KINDS) {
    // The lanes share one generator, and a lane that fails closes it for the other.
    const batches = growingBatches(pending[kind], mostRecords());
    const lanes = Array.from({ length: LANES }, async () => {
      for (const ids of batches) {
        if (isGentle() && ids[0] !== pending[kind][0]) return;
        report({ direction: 'up', done, total });
        await send(exchange, kind, await readPending(exchange, kind, ids));
        done += ids.length;
      }
    });
    await Promise.all(lanes).finally(() => Promise.allSettled(lanes));
  }
  return done === total;
}
