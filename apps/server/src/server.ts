import type { FastifyInstance } from 'fastify';
import { createApp, type AppOptions } from './app';
import { scheduleHousekeeping } from './housekeeping';
import { openStores, type StoreAddresses } from './openStores';

/** The app on its real stores, which it looks after while it listens and closes when it closes. */
export async function createServer(addresses: StoreAddresses, options: AppOptions): Promise<FastifyInstance> {
  const stores = await openStores(addresses);
  const app = createApp(stores, options);
  scheduleHousekeeping(app, stores);
  app.addHook('onClose', stores.close);
  return app;
}
