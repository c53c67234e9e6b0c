// Keeps Node's fetch in place of Expo's native one, so that tests reach a local HTTP server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'uuid',
  'yaml',
];

function createProject(platform) {
  // The presets carry watch plugins, which Jest refuses inside `projects`.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules/', '<rootDir>/dist/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
