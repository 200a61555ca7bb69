import { formatSuggestedDose } from './exercise';

test.each([
  [{ setCount: 3, repCount: 12, isPerSide: false }, '3 × 12 reps'],
  [{ setCount: 3, repCount: 10, isPerSide: true }, '3 × 10 reps each side'],
  [{ setCount: 2, durationSec: 20, isPerSide: false }, '2 × 20 s'],
  [{ setCount: 1, durationSec: 30, isPerSide: true }, '30 s each side'],
])('the dose %j reads "%s"', (dose, expected) => {
  expect(formatSuggestedDose(dose)).toBe(expected);
});
