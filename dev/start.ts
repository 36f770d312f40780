import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { ensureTestLogin, startMemoryApi, startPostgresApi, TEST_LOGIN } from './server';

const ROOT = join(import.meta.dirname, '..');

const { values: options } = parseArgs({
  options: {
    memory: { type: 'boolean' },
    'api-port': { type: 'string', default: '3000' },
    'website-port': { type: 'string', default: '5173' },
    'phone-port': { type: 'string', default: '5174' },
  },
});

const running: { close: () => Promise<void> }[] = [];

async function startApi(port: number) {
  const api = options.memory
    ? await startMemoryApi({ port })
    : await startPostgresApi({ port, database: 'downstage_dev', mediaDir: join(ROOT, '.data/media') });
  running.push(api);
  await ensureTestLogin(api.url);
  return api.url;
}

async function startVite(folder: string, port: number) {
  const vite = await createServer({
    root: join(ROOT, folder),
    logLevel: 'warn',
    server: { port, strictPort: true },
  });
  running.push(vite);
  await vite.listen();
  return vite.resolvedUrls?.local[0];
}

let stopping: Promise<unknown> | undefined;

// Ctrl+C arrives more than once: from the terminal, and passed on by npm and tsx.
async function stop(exitCode: number) {
  await (stopping ??= Promise.allSettled(running.map((part) => part.close())));
  process.exit(exitCode);
}

process.on('SIGINT', () => stop(0));
process.on('SIGTERM', () => stop(0));

try {
  // The website's Vite config proxies to this address, and the phone offers it at sign-in.
  const api = (process.env.VITE_API_URL = await startApi(Number(options['api-port'])));
  const website = await startVite('apps/web', Number(options['website-port']));
  const phone = await startVite('dev/phone', Number(options['phone-port']));
  console.log(`
  Phone app   ${phone}
  Website     ${website}
  API         ${api} (${options.memory ? 'in memory, with switches at POST /dev/switches' : 'on PostgreSQL'})
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}

  Press Ctrl+C to stop.
`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  await stop(1);
}
