import { expect, test } from 'vitest';
import { findUnshippable } from './unshippable.mjs';

test('finds tooling, tests and the browser renderer among the sources of a bundle', () => {
  const unshippable = [
    'dev/phone/main.tsx',
    'test/support/testClient.ts',
    'packages/core/src/text/fold.test.ts',
    'node_modules/react-native-web/dist/index.js',
  ];
  const product = [
    'apps/mobile/index.js',
    'node_modules/react-native-webview/index.js',
    'node_modules/a/dev/b.js',
  ];
  const sources = [...product, ...unshippable].map((source) => `/home/dev/downstage/${source}`);
  expect(findUnshippable('/home/dev/downstage', sources)).toEqual(unshippable);
});
