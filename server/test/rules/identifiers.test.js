import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getIdNumberLast4, isLikelyIdTypo } from '@swagat/rules';
import fc from 'fast-check';
import { assertProperty, createDigitsArbitrary } from '../support/properties.js';

const DIGITS = [...'0123456789'];

/** Returns the completions of 11 digits that get no hint. */
function listValidNationalIds(prefix) {
  const candidates = DIGITS.map((digit) => prefix + digit);
  return candidates.filter((idNumber) => !isLikelyIdTypo('national_id', idNumber));
}

const prefixArbitrary = fc
  .tuple(fc.integer({ min: 2, max: 9 }), createDigitsArbitrary(10))
  .map((parts) => parts.join(''));
const nationalIdArbitrary = prefixArbitrary.map((prefix) => listValidNationalIds(prefix)[0]);

for (const [idType, idNumber, expectedHint] of [
  ['national_id', '2341 2341 2346', false],
  ['national_id', '234123412347', true],
  ['national_id', '23412341234', true],
  ['tax_id', 'abcpv1234d', false],
  ['tax_id', 'ABCP12345D', true],
  ['passport', 'A1234567', false],
  ['passport', 'AB123456', false],
  ['passport', 'AB1234567', true],
  ['passport', 'A1', false],
  [null, 'A1234567', false],
]) {
  test(`${idType} "${idNumber}" gets ${expectedHint ? 'a' : 'no'} typo hint`, () => {
    assert.equal(isLikelyIdTypo(idType, idNumber), expectedHint);
  });
}

test('a national ID that starts with 0 or 1 always gets a hint', () => {
  assert.deepEqual(['03412341234', '13412341234'].flatMap(listValidNationalIds), []);
});

test('every national ID prefix has exactly one check digit', () => {
  assertProperty([prefixArbitrary], (prefix) => {
    assert.equal(listValidNationalIds(prefix).length, 1);
  });
});

test('any one wrong digit of a national ID gets a hint', () => {
  assertProperty(
    [nationalIdArbitrary, fc.nat(11), fc.constantFrom(...DIGITS)],
    (idNumber, index, digit) => {
      const typedNumber = [...idNumber].with(index, digit).join('');
      assert.equal(isLikelyIdTypo('national_id', typedNumber), typedNumber !== idNumber);
    },
  );
});

test('any swap of adjacent digits of a national ID gets a hint', () => {
  assertProperty([nationalIdArbitrary, fc.nat(10)], (idNumber, index) => {
    const typedNumber = [...idNumber]
      .toSpliced(index, 2, idNumber[index + 1], idNumber[index])
      .join('');
    assert.equal(isLikelyIdTypo('national_id', typedNumber), typedNumber !== idNumber);
  });
});

test('the last 4 characters exclude spaces and hyphens', () => {
  assert.equal(getIdNumberLast4('abcpv 12-34 d '), '234D');
});
