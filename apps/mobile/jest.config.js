const path = require('node:path');
const preset = require('@react-native/jest-preset');

const support = path.resolve(__dirname, '../../test/native');

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', support],
  testMatch: ['**/*.native.test.{ts,tsx}'],
  testEnvironment: `${support}/environment.js`,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!.*react-native|@react-navigation|@exodus|nitro-core|standard-navigation)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [`${support}/setUp.ts`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
