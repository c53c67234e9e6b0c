import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { FONT_ASSETS } from '../../constants/fonts';
import { runCleanups } from './cleanup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real HTTP requests, which a busy machine delays past the default second.
configure({ asyncUtilTimeout: 10_000 });

// An icon whose font is not loaded yet would update itself outside act().
beforeAll(() => loadAsync(FONT_ASSETS));

// Any console.error or console.warn fails the test. A test that expects one silences it with
// `jest.spyOn(console, 'error').mockImplementation(() => {})`.
const consoleMessages = [];

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    console[level] = (...parts) => consoleMessages.push(`console.${level}: ${format(...parts)}`);
  }
});

afterEach(async () => {
  await runCleanups();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
