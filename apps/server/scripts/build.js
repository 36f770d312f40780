import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Core is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@downstage/core'),
  logLevel: 'info',
});
