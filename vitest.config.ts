import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.{ts,tsx}'],
    // These mount React Native itself, so Jest runs them.
    exclude: ['**/node_modules/**', '**/*.native.test.{ts,tsx}'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
