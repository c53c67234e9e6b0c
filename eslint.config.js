const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** For each app directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  api: ['sync', 'queries', 'context', 'components', 'screens', 'navigation', 'device'],
  sync: ['queries', 'context', 'components', 'screens', 'navigation', 'device'],
  queries: ['components', 'screens', 'navigation', 'device'],
  context: ['screens', 'navigation', 'device'],
  components: ['api', 'sync', 'queries', 'screens', 'navigation', 'device'],
  screens: ['api', 'sync', 'device'],
  navigation: ['device'],
  device: ['api', 'sync', 'queries', 'context', 'screens', 'navigation'],
  formatting: ['api', 'sync', 'queries', 'context', 'components', 'screens', 'device'],
  constants: ['api', 'sync', 'queries', 'context', 'components', 'screens', 'device'],
  utils: ['api', 'sync', 'queries', 'context', 'components', 'screens', 'navigation', 'device'],
};
const APP_PATHS = ['App.js', 'index.js', ...Object.keys(FORBIDDEN_IMPORTS)];
const APP_FILES = APP_PATHS.map((path) => (path.endsWith('.js') ? path : `${path}/**`));
const NODE_FILES = [
  '*.config.js',
  'dev/*.config.js',
  'plugins/**',
  'scripts/**',
  'server/**',
  'e2e/**',
];

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  { target: APP_PATHS, from: ['dev', 'test', 'e2e', 'server/src', 'server/dev', 'server/test'] },
  { target: ['server/src', 'server/rules'], from: ['server/dev', 'server/test', 'server/bench'] },
  { target: 'server/rules', from: ['server/src', 'server/node_modules', 'node_modules'] },
  { target: 'server/src/**/queries.js', from: 'server/src/**/{routes,service}.js' },
  { target: 'server/src/**/service.js', from: 'server/src/**/routes.js' },
];

const DEVICE_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'expo-camera',
    'expo-crypto',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-secure-store',
    'uuid',
  ],
  message: 'Only device/ imports this package. Use the services that App receives.',
};
const HTTP_PACKAGES = { group: ['axios'], message: 'Only api/ sends HTTP requests.' };
const REACT_PACKAGES = { group: ['react', 'react-native'], message: 'sync/ has no React.' };

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/coverage',
    'android',
    'ios',
    'test-results',
    'playwright-report',
    'api/schema.d.ts',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These three parse every imported package, and misread CommonJS ones.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: APP_FILES, rules: { 'no-console': 'error' } },
  restrictImports(APP_FILES, DEVICE_PACKAGES, HTTP_PACKAGES),
  restrictImports(['api/**'], DEVICE_PACKAGES),
  restrictImports(['sync/**'], DEVICE_PACKAGES, HTTP_PACKAGES, REACT_PACKAGES),
  restrictImports(['device/**'], HTTP_PACKAGES),
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      // Playwright's fixture callback is named `use`, like React's hook.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  // Playwright requires a destructuring pattern, even an empty one, as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
