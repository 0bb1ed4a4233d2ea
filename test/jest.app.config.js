import { fileURLToPath } from 'node:url';

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'nanoid',
];

const asPlatform = platform => ({
  displayName: platform,
  rootDir: fileURLToPath(new URL('..', import.meta.url)),
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  // A real timer, such as the pause in typing or the cache's next write, could fire outside act() or outlive its file.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['queueMicrotask', 'nextTick'],
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.js'],
});

export default {
  projects: ['ios', 'android'].map(asPlatform),
  // A file's first test also waits for React Native to be compiled.
  testTimeout: 120_000,
  maxWorkers: 2,
};
