import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch, parseSearch } from '@swagat/rules';
import fc from 'fast-check';
import { assertProperty, createDigitsArbitrary } from '../support/properties.js';

const record = { fullName: 'Anil D’Souza', mobile: '9000012345' };

for (const [text, expectedMatch] of [
  ['  ', true],
  ["l  d'SOU", true],
  ['+91 90000', true],
  ['090000 12345', true],
  ['१२३', true],
  ['anil 9', false],
  ['54', false],
  ['%', false],
  ['-', false],
]) {
  test(`"${text}" ${expectedMatch ? 'matches' : 'does not match'} Anil D’Souza, 9000012345`, () => {
    assert.equal(matchesSearch(record, parseSearch(text)), expectedMatch);
  });
}

test("any run of a mobile's digits matches it", () => {
  assertProperty(
    [createDigitsArbitrary(10), fc.nat(9), fc.nat(9)],
    (mobile, start, extraLength) => {
      const search = parseSearch(mobile.slice(start, start + 1 + extraLength));
      assert.ok(matchesSearch({ fullName: 'Kavya', mobile }, search));
    },
  );
});
