import { parseTargetTimeSec } from './parseTargetTime';

test.each([
  ['52:00', '10k', 3120],
  ['52', '10k', 3120],
  ['52.30', '10k', 3150],
  ['1:05', '10k', 3900],
  ['1:45:00', '21k', 6300],
  ['1:45', '21k', 6300],
  ['1h45', '21k', 6300],
  ['105:00', '21k', 6300],
  ['52:00', '42k', null],
  ['52:75', '10k', null],
  ['soon', '5k', null],
])('reads %p for %s as %p seconds', (text, targetDistance, expected) => {
  expect(parseTargetTimeSec(text, targetDistance)).toBe(expected);
});
