import { readFileSync } from 'node:fs';
import { buildRunBlock, buildSession } from '../../test/builders/session';
import {
  buildSessionBars,
  formatBlockDuration,
  formatBlockTarget,
  formatBlockTitle,
  formatDose,
  formatReason,
  formatSessionSummary,
  formatSessionTitle,
} from './session';
import { createUnits } from './units';

const metricUnits = createUnits('metric');

test.each([
  ['intervals', '5 × 3 min intervals'],
  ['threshold', 'Threshold pyramid'],
  ['hybrid', 'Easy run + strength'],
  ['runWalk', '6 × 90 s jog'],
  ['strength', 'Strength'],
])('titles a %s session "%s"', (templateName, expected) => {
  expect(formatSessionTitle(buildSession(templateName))).toBe(expected);
});

test('titles an unknown format by its type', () => {
  expect(formatSessionTitle(buildSession('intervals', { format: 'hills' }))).toBe('Intervals');
});

test.each([
  ['hybrid', '25 min run · 5 exercises'],
  ['easy', '35 min run · 5.0 km'],
  ['runWalk', '30 min run-walk · 4.3 km'],
  ['race', '54 min run · 10.0 km'],
  ['strength', '25 min · 5 exercises'],
])('summarizes a %s session as "%s"', (templateName, expected) => {
  expect(formatSessionSummary(buildSession(templateName), metricUnits)).toBe(expected);
});

test.each([
  [90, '90 s'],
  [150, '2:30 min'],
  [180, '3 min'],
  [1410, '24 min'],
])('formats a block of %d s as "%s"', (durationSec, expected) => {
  expect(formatBlockDuration(durationSec)).toBe(expected);
});

test.each([
  ['warmUp', 'easy', 'Warm-up'],
  ['work', 'easy', 'Jog'],
  ['work', 'intervals', 'Interval'],
  ['recovery', 'walk', 'Walk'],
  ['main', 'walk', 'Brisk walk'],
])('titles a %s block at %s effort "%s"', (role, effort, expected) => {
  expect(formatBlockTitle(buildRunBlock(role, effort, 60))).toBe(expected);
});

test('gives a target in the runner’s units', () => {
  const block = buildRunBlock('work', 'intervals', 180, 100);

  expect(formatBlockTarget(block, createUnits('imperial'))).toBe('100% MAS · 7:19 /mi');
});

test('describes the feel of a block without a pace', () => {
  expect(formatBlockTarget(buildRunBlock('work', 'easy', 90), metricUnits)).toBe(
    'Slow enough to talk in sentences',
  );
});

test('formats a dose for each side', () => {
  expect(formatDose({ sets: 3, minReps: 8, maxReps: 12, isPerSide: true })).toBe(
    '3 × 8–12 reps each side',
  );
});

test('draws one bar a block', () => {
  const tones = buildSessionBars(buildSession('hybrid').blocks).map(bar => bar.tone);

  expect(tones).toEqual(['mobility', 'easy', 'strength', 'mobility']);
});

test('names the body area of a reason', () => {
  expect(formatReason({ code: 'painAdjusted', params: { area: 'knee' } })).toContain('pain (knee)');
});

test('leaves out a reason that it does not know', () => {
  expect(formatReason({ code: 'futureRule' })).toBe('');
});

test('has a sentence for every reason code of the planner', () => {
  const source = readFileSync('server/internal/planner/reason.go', 'utf8');
  const codes = [...source.matchAll(/ReasonCode = "(\w+)"/g)].map(match => match[1]);

  expect(codes).not.toHaveLength(0);
  expect(codes.filter(code => formatReason({ code }) === '')).toEqual([]);
});
