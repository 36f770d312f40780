import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp, type AppOptions } from '../../apps/server/src/app';
import type { ServerLimits } from '../../apps/server/src/limits';
import type { StoreAddresses } from '../../apps/server/src/openStores';
import { createServer } from '../../apps/server/src/server';
import { createScratchSpace, devDatabaseUrl } from './localPostgres';
import { createMemoryStores } from './memoryStores';
import { addSwitches } from './switches';

/** The phone app in a browser and the website under Vite each have a port of their own. */
const LOCAL_ORIGINS = [/^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/];

/** For a test run, whose accounts all come from one address. */
const UNLIMITED_SIGN_UPS: Partial<ServerLimits> = { signUpsPerAddress: Number.MAX_SAFE_INTEGER };

interface ApiOptions extends AppOptions {
  /** Any free port by default. */
  port?: number;
}

interface RunningApi {
  url: string;
  close: () => Promise<void>;
}

const withDefaults = (options: ApiOptions): AppOptions => ({
  corsOrigins: LOCAL_ORIGINS,
  log: { level: 'warn' },
  ...options,
  limits: { ...UNLIMITED_SIGN_UPS, ...options.limits },
});

async function listen(app: FastifyInstance, port = 0): Promise<RunningApi> {
  try {
    await app.listen({ port, host: '127.0.0.1' });
  } catch (error) {
    await app.close();
    throw error;
  }
  return {
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
    },
  };
}

/** One more instance of the real server on a database and media folder that exist. */
export async function startInstance(
  addresses: StoreAddresses,
  options: ApiOptions = {},
): Promise<RunningApi> {
  return listen(await createServer(addresses, withDefaults(options)), options.port);
}

/** The real server on a database that is kept between runs. */
export async function startPostgresApi({
  database,
  mediaDir,
  ...options
}: ApiOptions & { database: string; mediaDir: string }) {
  return startInstance({ databaseUrl: await devDatabaseUrl(database), mediaDir }, options);
}

/** The real server on a database and media folder of its own, which closing it removes. */
export async function startScratchApi(options: ApiOptions = {}) {
  const { databaseUrl, mediaDir, remove } = await createScratchSpace();
  try {
    const { url, close } = await startInstance({ databaseUrl, mediaDir }, options);
    return { url, databaseUrl, mediaDir, close: () => close().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}

/** The same routes on memory stores, with switches for delay, offline and refusal. */
export async function startMemoryApi(options: ApiOptions = {}) {
  const stores = createMemoryStores();
  const app = createApp(stores, withDefaults(options));
  const switches = addSwitches(app);
  return { ...(await listen(app, options.port)), stores, switches };
}
