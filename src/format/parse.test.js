import { parseHeightCm, parseMinutes, parseWeightKg, parseWholeNumber } from './parse';

test.each([
  ['72,5', 'metric', 72.5],
  ['72.5', 'metric', 72.5],
  [' 72 , 5 kg ', 'metric', 72.5],
  ['７２．５', 'metric', 72.5],
  ['160', 'imperial', 72.57],
  ['160 lbs', 'metric', 72.57],
  ['7,2,5', 'metric', null],
  ['72,500', 'metric', null],
  ['72 5', 'metric', null],
  ['11 st', 'imperial', null],
  ['-72', 'metric', null],
  ['', 'metric', null],
])('reads the weight %p (%s) as %p kg', (text, system, expected) => {
  expect(parseWeightKg(text, system)).toBe(expected);
});

test.each([
  ['178', 178],
  ['178 CM', 178],
  ['1,78', 178],
  ['1.78 m', 178],
  ['1m78', 178],
  ['5\'10"', 178],
  ['5’ 10”', 178],
  ['5′ 10″', 178],
  ['5 ft 10 in', 178],
  ['5 10', 178],
  ['70 in', 178],
  ['6', 183],
  ['5 13', null],
  ['tall', null],
  ['', null],
])('reads the height %p as %p cm', (text, expected) => {
  expect(parseHeightCm(text)).toBe(expected);
});

test.each([
  ['0', 0],
  ['90', 90],
  ['90 min', 90],
  ['1h30', 90],
  ['1 h', 60],
  ['1:30', 90],
  ['45:00', 45],
  ['1.5', null],
  ['', null],
])('reads %p as %p minutes', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

test.each([
  ['58 bpm', 58],
  ['fast', null],
])('reads %p as the whole number %p', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
