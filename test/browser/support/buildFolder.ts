import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives this run a folder for its builds, and returns how to remove it. */
export default async function makeBuildFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'downstage-builds-'));
  process.env.BROWSER_BUILDS = folder;
  return () => rm(folder, { recursive: true, force: true });
}
