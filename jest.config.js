const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** These need the preset's Babel transform, since they are written in Flow. */
const BABEL_PACKAGES = '@?react-native';
const ESBUILD_PACKAGES = [
  '@?expo[^/]*',
  '@formatjs',
  '@gorhom',
  '@react-navigation',
  '@rnmapbox',
  '@shopify',
  'react-native-(css-interop|gesture-handler|qrcode-svg)',
  'react-native-safe-area-context/jest',
  'standard-navigation',
  'uuid',
].join('|');
const ESBUILD_TRANSFORMER = '<rootDir>/test/native/support/esbuild-transformer.js';

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '/global\\.css$': '<rootDir>/test/native/support/register-styles.ts',
      ...preset.moduleNameMapper,
    },
    // The first match applies. With Babel alone, a run with a cold cache takes minutes.
    transform: {
      '^(?!.*/(node_modules|test/native)/).+\\.tsx?$': ESBUILD_TRANSFORMER,
      [`/node_modules/(${ESBUILD_PACKAGES})/.+\\.[jt]sx?$`]: ESBUILD_TRANSFORMER,
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!(${BABEL_PACKAGES}|${ESBUILD_PACKAGES})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  globalSetup: './test/native/support/compile-styles.js',
  // Jest's default leaves one core idle.
  maxWorkers: 2,
  testTimeout: 120_000,
};
