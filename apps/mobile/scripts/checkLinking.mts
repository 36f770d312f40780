// Runs the steps of a native build that need no SDK: autolinking and codegen, for both platforms.
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  APP_FOLDER,
  PLATFORMS,
  readJson,
  reportFaults,
  runReactNative,
  WORKSPACE,
  type Platform,
} from './tools.mjs';

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface Autolinking {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const manifestIn = (folder: string) => readJson(path.join(folder, 'package.json')) as Manifest;

const nativeLibraries = Object.keys(manifestIn(APP_FOLDER).dependencies)
  .map((name) => ({ name, folder: path.join(WORKSPACE, 'node_modules', name) }))
  .filter(({ name, folder }) => name !== 'react-native' && readdirSync(folder).includes('android'));

const autolinking = JSON.parse(runReactNative('cli.js', 'config')) as Autolinking;

function findUnlinked(platform: Platform) {
  if (!autolinking.project[platform]) return [`the project in ${platform}/`];
  return nativeLibraries
    .map(({ name }) => name)
    .filter((name) => !autolinking.dependencies[name]?.platforms[platform]);
}

function findUngenerated(platform: Platform) {
  const output = path.join(APP_FOLDER, 'dist', `${platform}-codegen`);
  rmSync(output, { recursive: true, force: true });
  runReactNative(
    'scripts/generate-codegen-artifacts.js',
    `--path=${APP_FOLDER}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
  );
  const generated = readdirSync(output, { recursive: true, encoding: 'utf8' });

  return (
    nativeLibraries
      // Nitro libraries come with their bindings already generated.
      .filter(({ folder }) => !existsSync(path.join(folder, 'nitrogen')))
      .flatMap(({ folder }) => manifestIn(folder).codegenConfig?.name ?? [])
      .filter((specName) => !generated.some((file) => file.includes(specName)))
  );
}

for (const platform of PLATFORMS) {
  reportFaults(`Autolinking for ${platform} did not find:`, findUnlinked(platform));
  reportFaults(`Codegen for ${platform} wrote nothing for:`, findUngenerated(platform));
  console.log(`${platform}: checked autolinking and codegen of ${nativeLibraries.length} native libraries`);
}
