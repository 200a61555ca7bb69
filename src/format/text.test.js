import { getInitials } from './text';

test.each([
  ['marta', 'MA'],
  ['Sofia P', 'SP'],
  ['tiago_r', 'TR'],
  ['𠮷田', '𠮷田'],
  ['...', ''],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
