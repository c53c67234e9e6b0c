import { createId } from '../../device/createId';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xff) }));

test("builds a UUID v4 from expo-crypto's random bytes", () => {
  expect(createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
