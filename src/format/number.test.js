import { formatNumber, formatSignedNumber } from './number';

test.each([
  [1320, 0, '1,320'],
  [1234567.891, 2, '1,234,567.89'],
  [999.96, 1, '1,000.0'],
  [-0.04, 1, '0.0'],
  [NaN, 0, '–'],
  [undefined, 0, '–'],
])('formats %p with %p decimals as %p', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test.each([
  [0.4, '+0.4'],
  [-0.4, '−0.4'],
  [0.04, '0.0'],
])('formats the change %p as %p', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});
