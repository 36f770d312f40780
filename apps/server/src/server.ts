import type { FastifyInstance } from 'fastify';
import { createApp, type AppOptions } from './app';
import { scheduleHousekeeping } from './housekeeping';
import { openStores, type StoreAddresses } from './openStores';

/** Closing ends only the idle connections. One that was busy would be kept alive, and hold the server up. */
function hangUpWhileClosing(app: FastifyInstance) {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onResponse', async ({ socket }) => {
    if (isClosing) socket.end();
  });
}

/** The app on its real stores, which it looks after while it listens and closes when it closes. */
export async function createServer(addresses: StoreAddresses, options: AppOptions): Promise<FastifyInstance> {
  const stores = await openStores(addresses);
  const app = createApp(stores, options);
  hangUpWhileClosing(app);
  scheduleHousekeeping(app, stores, options.now);
  app.addHook('onClose', stores.close);
  return app;
}
