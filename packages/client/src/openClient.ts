import { openAccount } from './account/openAccount';
import { openAttachments } from './attachments/openAttachments';
import { openLibrary } from './library/openLibrary';
import { createNotices } from './notices/createNotices';
import { createQuestions } from './notices/createQuestions';
import type { ClientServices } from './services';
import { openSettings } from './settings/openSettings';
import { createSync } from './sync/createSync';

export interface ClientOptions {
  /** A phone fetches every file before it is needed. The website waits until one is opened. */
  downloadsAhead: boolean;
}

export type Client = Awaited<ReturnType<typeof openClient>>;

/** Opens every store. It rejects when the library cannot be read, and touches no network. */
export async function openClient(services: ClientServices, { downloadsAhead }: ClientOptions) {
  const [library, settings] = await Promise.all([
    services.openStorage().then((storage) => openLibrary(storage, services)),
    openSettings(services.preferences),
  ]);
  const account = await openAccount(services, library, settings);
  const attachments = await openAttachments({ services, library, account, downloadsAhead });
  const parts = { services, library, settings, account, attachments };
  return { ...parts, sync: createSync(parts), notices: createNotices(), questions: createQuestions() };
}
