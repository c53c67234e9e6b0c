import { parseApiUrl } from '../../device/parseApiUrl';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://bank.example/swagat/')).toBe('https://bank.example/swagat');
});

test.each([undefined, '', 'http://bank.example', 'bank.example', 'https://', 'https://a b'])(
  'refuses %j and names the setting',
  (setting) => {
    expect(() => parseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);
