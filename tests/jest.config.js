import { fileURLToPath } from 'node:url';

// Prefixes of the packages that ship ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: [fileURLToPath(new URL('native/support/dynamicImportPlugin.cjs', import.meta.url))],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/native/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/native/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first render in a file loads much of React Native, which is slow with a cold cache.
  testTimeout: 300_000,
};
