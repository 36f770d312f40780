import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createScratchSpace } from '../../../dev/server/localPostgres';

const ROOT = join(import.meta.dirname, '../../..');

/** Waits for a condition, however slow the machine is. */
export const until = (condition) => vi.waitUntil(condition, { timeout: 45_000, interval: 20 });

/** A database and media folder that last for one test, and the settings that name them. */
export async function scratchSpace() {
  const space = await createScratchSpace();
  onTestFinished(space.remove);
  return { ...space, settings: { DATABASE_URL: space.databaseUrl, MEDIA_DIR: space.mediaDir } };
}

/** Runs one of the server's entry points. With `largestFileBlocks`, the system refuses to let a file grow. */
export function runEntry(entry, settings, { args = [], largestFileBlocks } = {}) {
  const node = [process.execPath, '--import', 'tsx', `apps/server/src/${entry}.ts`, ...args];
  const [command, ...rest] = largestFileBlocks
    ? ['sh', '-c', `ulimit -f ${largestFileBlocks} && TSX_DISABLE_CACHE=1 exec "$@"`, 'sh', ...node]
    : node;
  const env = {
    ...process.env,
    DATABASE_URL: '',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(command, rest, { cwd: ROOT, env });
  const run = { output: '', hasEnded: () => child.exitCode !== null || child.signalCode !== null };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  run.stop = (signal) => (child.kill(signal), run.ended);
  onTestFinished(() => run.stop('SIGKILL'));
  return run;
}

export async function startServerProcess(settings, options) {
  const run = runEntry('main', settings, options);
  const url = await until(() => {
    if (run.hasEnded()) throw new Error(run.output);
    return /listening at (http:[^"]+)/.exec(run.output)?.[1];
  });
  return Object.assign(run, { url });
}
