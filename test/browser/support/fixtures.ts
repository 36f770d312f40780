import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { join } from 'node:path';
import { buildOnce, servePhone } from './builds';
import { Phone, PHONE_CONTEXT } from './Phone';

interface Served {
  url: string;
  close: () => Promise<void>;
}

interface WorkerFixtures {
  buildFolder: string;
  phoneSite: Served;
  /** The real API on a PostgreSQL database of its own. Tests share it, so each makes its own account. */
  api: Served;
  /** The same, also serving the built website. */
  website: Served;
}

interface TestFixtures {
  /** Fails the test if a page of this context throws, or asks anything of another machine. */
  watch: (context: BrowserContext) => void;
  /** Another fresh phone. Only one that is given a server can sign in. */
  newPhone: (options?: BrowserContextOptions & { server?: { url: string } }) => Promise<Phone>;
  phone: Phone;
}

const SLOW_TO_START = { scope: 'worker', timeout: 300_000 } as const;
const OUTSIDE = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

async function lend(served: Served, use: (served: Served) => Promise<void>) {
  await use(served);
  await served.close();
}

/** Loaded on demand, since most phone tests need no server. */
async function startApi(websiteDir?: string) {
  const { startScratchApi } = await import('../../../dev/server');
  return startScratchApi({ websiteDir });
}

/** Each fixture starts when a test first asks for it, so a run builds only what its specs need. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  buildFolder: [
    join(process.env.BROWSER_BUILDS ?? '', process.env.TEST_PARALLEL_INDEX ?? ''),
    { scope: 'worker' },
  ],
  phoneSite: [async ({ buildFolder }, use) => lend(await servePhone(buildFolder), use), SLOW_TO_START],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  api: [async ({}, use) => lend(await startApi(), use), SLOW_TO_START],
  website: [
    async ({ buildFolder }, use) => lend(await startApi(await buildOnce('website', buildFolder)), use),
    SLOW_TO_START,
  ],

  // eslint-disable-next-line no-empty-pattern -- As above.
  watch: async ({}, use) => {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (thrown) => faults.push(thrown.error().stack || thrown.error().message));
      context.on('request', (request) => {
        if (OUTSIDE.test(request.url())) faults.push(`A request left this machine: ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  newPhone: async ({ browser, phoneSite, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ server, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT, ...options });
      contexts.push(context);
      watch(context);
      return Phone.install(context, phoneSite.url, server?.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});
