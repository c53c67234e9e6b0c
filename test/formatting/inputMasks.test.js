import fc from 'fast-check';

import { applyAmountMask, applyDateMask, applyMobileMask, formatDateInput } from '../../formatting';

function typeKeys(mask, keys) {
  return [...keys].reduce((text, key) => mask(text + key, text), '');
}

describe('applyDateMask', () => {
  test.each([
    ['14', '14'],
    ['140', '14/0'],
    ['14031994', '14/03/1994'],
    ['14/03/1994', '14/03/1994'],
    ['1.3.1994', '1/3/1994'],
  ])('turns the keys %s into %s', (keys, expected) => {
    expect(typeKeys(applyDateMask, keys)).toBe(expected);
  });

  test('lets each backspace remove one character', () => {
    const date = '14/03/1994';
    const prefixes = [...date].map((_, index) => date.slice(0, index));
    expect(prefixes.map(applyDateMask)).toEqual(prefixes);
  });

  test('keeps the month and year while the day is edited', () => {
    expect(applyDateMask('1/03/1994')).toBe('1/03/1994');
  });

  test('restores a slash deleted from the middle', () => {
    expect(applyDateMask('1403/1994')).toBe('14/03/1994');
  });

  test.each(['14031994', '14-03-1994', '1994-03-14', ' 14 03 1994 ', '१४०३१९९४'])(
    'reads the paste %p',
    (text) => {
      expect(applyDateMask(text)).toBe('14/03/1994');
    },
  );

  test('never drops a letter or digit', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789/-. a'), maxLength: 14 });
    const sortCharacters = (text) => [...text.replace(/\W/g, '')].sort();
    fc.assert(
      fc.property(texts, (text) => {
        expect(sortCharacters(applyDateMask(text))).toEqual(sortCharacters(text));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['1994-03-14', '14/03/1994'],
  ['1/3/1994', '01/03/1994'],
  ['31/02/1990', '31/02/1990'],
])('formatDateInput writes %s as %s', (text, expected) => {
  expect(formatDateInput(text)).toBe(expected);
});

describe('applyAmountMask', () => {
  test('groups digits as they are typed', () => {
    expect(typeKeys(applyAmountMask, '125000.50')).toBe('1,25,000.50');
  });

  test('regroups after a deletion', () => {
    expect(applyAmountMask('1,25,00', '1,25,000')).toBe('12,500');
  });

  test.each(['', '5,000'])(
    'leaves a decimal comma pasted over %p for the rules to refuse',
    (text) => {
      expect(applyAmountMask('500,50', text)).toBe('500,50');
    },
  );
});

test('applyMobileMask removes a pasted +91', () => {
  expect(applyMobileMask('+91 90000-12345')).toBe('90000 12345');
});

test('applyMobileMask keeps an over-long paste whole', () => {
  expect(applyMobileMask('+91 90000 123456')).toBe('+91 90000 123456');
});
