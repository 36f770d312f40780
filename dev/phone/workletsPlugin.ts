import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const CACHE = join(import.meta.dirname, '../../node_modules/.cache/worklets');
const { version } = require('react-native-worklets/package.json');

/** Without the libraries' own worklets, swipes and drags fail silently. */
const SOURCES =
  /(apps\/mobile\/src|react-native-(reanimated|worklets|gesture-handler|reorderable-list))\/.*\.[jt]sx?$/;
const SIGNS_OF_WORKLETS = /worklet|reanimated|gesture|useAnimated|useDerivedValue/i;

async function compile(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [
      [
        require.resolve('react-native-worklets/plugin'),
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return result?.code ?? code;
}

/** Does the part of Metro's Babel step that Vite lacks. Babel is slow, so its results are kept by content. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: SOURCES, code: SIGNS_OF_WORKLETS },
      async handler(code, id) {
        const inputs = [version, process.env.NODE_ENV, id, code].join('\n');
        const cached = join(CACHE, createHash('sha256').update(inputs).digest('hex'));
        if (!existsSync(cached)) {
          const draft = join(CACHE, randomUUID());
          await mkdir(CACHE, { recursive: true });
          await writeFile(draft, await compile(code, id));
          await rename(draft, cached);
        }
        return { code: await readFile(cached, 'utf8'), map: null };
      },
    },
  };
}
