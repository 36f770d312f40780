// Builds the JavaScript of both release builds as Gradle and Xcode would, without either of them.
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  APP_FOLDER,
  folderOfPackage,
  PLATFORMS,
  readJson,
  reportFaults,
  run,
  runReactNative,
  WORKSPACE,
} from './tools.mjs';
import { findUnshippable } from './unshippable.mjs';

const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = path.join(
  folderOfPackage('hermes-compiler'),
  'hermesc',
  HERMESC_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const output = path.join(APP_FOLDER, 'dist');
mkdirSync(output, { recursive: true });

for (const platform of PLATFORMS) {
  const bundle = path.join(output, `${platform}.bundle`);
  const sourceMap = `${bundle}.map`;
  const bytecode = path.join(output, `${platform}.hbc`);

  runReactNative(
    'cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  );
  run(hermesc, '-w', '-O', '-emit-binary', '-out', bytecode, bundle);

  const { sources } = readJson(sourceMap) as { sources: string[] };
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
  reportFaults(`The ${platform} bundle holds files that must not ship:`, findUnshippable(WORKSPACE, sources));
}
