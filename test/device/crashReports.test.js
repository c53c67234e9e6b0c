import Constants from 'expo-constants';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { createCrashReporter } from '../../device/crashReports';
import { redactError } from '../../device/crashReports/redactError';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

const mockCrashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };
const CUSTOMER_TEXT = 'Meera Joshi 9000012345';
const FRAME = '    at saveLead (address at index.android.bundle:1:48213)';

function createHermesError(message, properties) {
  const stack = `Error: ${message}\n${FRAME}\n    at apply (native)`;
  return Object.assign(new Error(message), { stack }, properties);
}

const serializeError = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

describe('redactError', () => {
  test.each([
    ['its message', createHermesError(`Cannot save ${CUSTOMER_TEXT}`)],
    ['a message line shaped like a frame', createHermesError(`x\n    at ${CUSTOMER_TEXT}:1:2`)],
    ['a message that was replaced', createHermesError(CUSTOMER_TEXT, { message: 'Failed' })],
    ['its cause', new Error('Failed', { cause: new Error(CUSTOMER_TEXT) })],
    ['a request body', createHermesError('Failed', { config: { data: CUSTOMER_TEXT } })],
    ['its name', createHermesError('Failed', { name: 'Meera' })],
    ['its code', createHermesError('Failed', { code: '9000012345' })],
    ['a thrown string', CUSTOMER_TEXT],
    ['a thrown object', { fullName: CUSTOMER_TEXT }],
  ])('drops customer data in %s', (_location, thrownValue) => {
    expect(serializeError(redactError(thrownValue))).not.toMatch(/Meera|9000012345/);
  });

  test('gives the same report whatever the message is', () => {
    const expectedStack = redactError(createHermesError('Failed')).stack;
    const messages = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('', 'Error', 'at'));

    fc.assert(
      fc.property(messages, (message) => {
        expect(redactError(createHermesError(message)).stack).toBe(expectedStack);
      }),
      { seed: 1 },
    );
  });

  test('keeps the class name, the error code and the stack frames', () => {
    const error = createHermesError('Failed', { name: 'ApiError', code: 'version_conflict' });

    expect(redactError(error).stack).toBe(
      `Error: ApiError version_conflict\n${FRAME}\n    at apply (native)`,
    );
  });
});

describe('createCrashReporter', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();

  beforeEach(() => {
    jest.resetAllMocks();
    Constants.expoConfig.extra.crashlyticsPlatforms = [Platform.OS];
    mockCrashlytics.getCrashlytics.mockImplementation(() => {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return 'crashlytics';
    });
  });

  afterEach(() => {
    ErrorUtils.setGlobalHandler(originalHandler);
    delete globalThis.HermesInternal;
  });

  test('sends a non-fatal error without its message', () => {
    createCrashReporter().recordError(new TypeError(CUSTOMER_TEXT));

    expect(mockCrashlytics.recordError).toHaveBeenCalledWith('crashlytics', new Error('TypeError'));
  });

  test('sends an uncaught error without its message', () => {
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(new TypeError(CUSTOMER_TEXT), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  test('sends an unhandled rejection without its message', () => {
    globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
    createCrashReporter();
    const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new TypeError(CUSTOMER_TEXT));

    expect(mockCrashlytics.recordError).toHaveBeenCalledWith('crashlytics', new Error('TypeError'));
  });

  test('does not start Firebase in a build without its file', () => {
    Constants.expoConfig.extra.crashlyticsPlatforms = [];

    createCrashReporter().recordError(new Error('Failed'));

    expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
  });

  test.each(['getCrashlytics', 'recordError'])('does not throw when %s throws', (functionName) => {
    mockCrashlytics[functionName].mockImplementation(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });

    expect(() => createCrashReporter().recordError(new Error('Failed'))).not.toThrow();
  });
});
