import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build, preview } from 'vite';

const ROOTS = {
  phone: join(import.meta.dirname, '../../../dev/phone'),
  website: join(import.meta.dirname, '../../../apps/web'),
};

/** Makes a production build under `folder`, unless it is already there, and says where it is. */
export async function buildOnce(name: keyof typeof ROOTS, folder: string) {
  const outDir = join(folder, name);
  if (!existsSync(join(outDir, 'index.html'))) {
    await build({ root: ROOTS[name], logLevel: 'error', build: { outDir } });
  }
  return outDir;
}

/** Serves a production build of the phone app on a free port. */
export async function servePhone(folder: string) {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: await buildOnce('phone', folder) },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}
