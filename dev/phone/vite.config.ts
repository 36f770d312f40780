import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig } from 'vite';
import { worklets } from './workletsPlugin.ts';

const root = import.meta.dirname;

// The libraries ship their own .web files, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root,
    appType: 'mpa',
    cacheDir: '../../node_modules/.cache/phone',
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    plugins: [react(), worklets()],
    worker: { format: 'es' },
    optimizeDeps: {
      include: ['comlink'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define }, plugins: [worklets()] },
    },
    build: {
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, input: [join(root, 'index.html'), join(root, 'app.html')] },
    },
  };
});
