import { createApp } from '../../../apps/server/src/app';
import { createMemoryStores } from '../../../dev/server/memoryStores';
import { Knowledge } from './ledger';

const recordsIn = (body = '{}') => {
  const { songs = [], setlists = [] } = JSON.parse(body || '{}');
  return [...songs, ...setlists];
};

/** The real routes on memory stores, called without a socket. It tracks which edits each message carries. */
export function createServer(now) {
  const app = createApp(createMemoryStores(), { now, limits: { page: { rows: 2, bytes: 1_000_000 } } });
  const knowledge = new Knowledge();
  return {
    close: () => app.close(),
    async handle({ url, method, headers, body, news = [] }) {
      const answer = await app.inject({ url, method, headers, body });
      if (answer.statusCode === 200) for (const [id, edits] of news) knowledge.learn(id, edits);
      return {
        response: new Response(answer.body || null, { status: answer.statusCode }),
        news: recordsIn(answer.body).map(({ id }) => [id, knowledge.of(id)]),
      };
    },
  };
}

/** One device's connection. Each sync request waits here until the simulation decides its fate. */
export function createLine(server, knowledge) {
  const knownWhenRead = new Map();
  let waiting = null;
  let round = null;
  let noteWaiting = () => {};

  // After a refusal the other records go again as they were read, not as they are by then.
  function newsIn(record) {
    const version = JSON.stringify(record);
    if (!knownWhenRead.has(version)) knownWhenRead.set(version, knowledge.of(record.id));
    return [record.id, knownWhenRead.get(version)];
  }

  /** Lets the engine run until it has sent its next request or ended its round. */
  async function runEngine(push) {
    const waitsAgain = new Promise((resolve) => (noteWaiting = resolve));
    const request = waiting;
    waiting = null;
    push(request);
    await Promise.race([waitsAgain, round]);
  }

  return {
    request: () => waiting?.request,
    startRound: (sync) => runEngine(() => (round = sync.syncNow())),
    answer: (response) => runEngine(({ resolve }) => resolve(response)),
    fail: () => runEngine(({ reject }) => reject(new TypeError('Network request failed'))),

    async fetch(url, init) {
      if (!url.startsWith('/sync')) return (await server.handle({ url, ...init })).response;
      return new Promise((resolve, reject) => {
        waiting = { request: { url, ...init, news: recordsIn(init.body).map(newsIn) }, resolve, reject };
        noteWaiting();
      });
    },
  };
}
