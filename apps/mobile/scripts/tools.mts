import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP_FOLDER = path.resolve(import.meta.dirname, '..');
export const WORKSPACE = path.resolve(APP_FOLDER, '../..');

export const folderOfPackage = (name: string) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

export const readJson = (file: string): unknown => JSON.parse(readFileSync(file, 'utf8'));

/** Returns what the program printed. If it fails, that is shown and this script ends too. */
export function run(program: string, ...options: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(program, options, {
    cwd: APP_FOLDER,
    encoding: 'utf8',
  });
  if (status === 0) return stdout;
  console.error(error?.message ?? stdout + stderr);
  process.exit(1);
}

export const runReactNative = (script: string, ...options: string[]) =>
  run(process.execPath, path.join(folderOfPackage('react-native'), script), ...options);

export function reportFaults(heading: string, faults: string[]) {
  if (faults.length === 0) return;
  console.error([heading, ...faults].join('\n  '));
  process.exitCode = 1;
}
