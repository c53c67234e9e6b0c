import { formatMoney, formatPercent } from '../../formatting';

describe('formatMoney', () => {
  test.each([
    [0, '₹0'],
    [999, '₹999'],
    [25000, '₹25,000'],
    [125000.5, '₹1,25,000.50'],
    [999999999999.99, '₹9,99,99,99,99,999.99'],
    ['₹ 125,000', '₹1,25,000'],
  ])('writes %p with lakh grouping as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });

  test('leaves an invalid amount as typed', () => {
    expect(formatMoney('12.345')).toBe('12.345');
  });
});

test.each([
  [18 / 42, '43%'],
  [0, '0%'],
  [1.5, '150%'],
  [null, '—'],
])('formatPercent writes %p as %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});
