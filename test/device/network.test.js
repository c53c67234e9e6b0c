import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../device/network';
import { emitAppState } from './appStateEvents';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const apiUrl = 'https://swagat.bank.example';

function collectValues(states) {
  const values = [];
  createNetwork({ apiUrl }).subscribe((isConnected) => values.push(isConnected));
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => listener(state));
  return values;
}

beforeEach(() => jest.clearAllMocks());

test('replaces the default reachability address before anyone subscribes', () => {
  createNetwork({ apiUrl });

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${apiUrl}/health`);
});

test('counts an unknown state as connected', () => {
  expect(collectValues([{ isConnected: null }])).toEqual([true]);
});

test('reports only changes of the connection', () => {
  const states = [
    { isConnected: true, type: 'wifi' },
    { isConnected: true, type: 'cellular' },
    { isConnected: false, type: 'none' },
  ];

  expect(collectValues(states)).toEqual([true, false]);
});

test('reads the state again when the app returns to the foreground', () => {
  createNetwork({ apiUrl }).subscribe(() => {});

  ['background', 'active'].forEach(emitAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
