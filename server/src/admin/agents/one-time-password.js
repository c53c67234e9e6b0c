import { randomInt } from 'node:crypto';

// Lower-case letters need no keyboard switch on a phone. "i", "l" and "o" are easily misread.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns about 54 random bits, such as "kqwe-ztab-mnrx". */
export function generateOneTimePassword() {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}
