import { NOW_MS } from '../../test/builders/account';
import { buildKeepAlive } from '../../test/builders/territory';
import { describeKeepAlive, formatArea, formatComingDay, formatTimeLeft } from './territory';
import { createUnits } from './units';

const AT_RISK = { reason: 'atRisk' };
const LOST = { reason: 'lost' };

test.each([
  ['2027-01-13', 'today'],
  ['2027-01-14', 'tomorrow'],
  ['2027-01-19', 'Tuesday'],
  ['2027-01-20', '20 Jan'],
])('on Wednesday 13 January, %s is "%s"', (date, expected) => {
  expect(formatComingDay(date, NOW_MS)).toBe(expected);
});

test.each([
  [0, 'Fades today'],
  [1, 'Fades tomorrow'],
  [2, 'Fades in 2 days'],
])('%i days left reads "%s"', (daysLeft, expected) => {
  expect(formatTimeLeft(daysLeft)).toBe(expected);
});

test('25.9 km² are 10 square miles', () => {
  expect(formatArea(25.9, createUnits('imperial'))).toBe('10.0');
});

test.each([
  [{ atRiskCount: 1, targets: [AT_RISK] }, 'saves it'],
  [{ atRiskCount: 2, targets: [AT_RISK, AT_RISK] }, 'saves all 2'],
  [{ atRiskCount: 5, targets: [AT_RISK, AT_RISK, LOST] }, 'saves 2 and wins back 1'],
  [{ atRiskCount: 0, lostCount: 2, targets: [LOST, LOST] }, 'wins back 2'],
])('suggestion %# %j "%s"', (overrides, outcome) => {
  const { detail } = describeKeepAlive(buildKeepAlive(overrides), NOW_MS);
  expect(detail).toBe(`Your 3 Jan route ${outcome}`);
});

test.each([
  [{}, '5 cells fade by Friday'],
  [{ lastExpiresOn: '2027-01-13' }, '5 cells fade today'],
  [{ atRiskCount: 0, lostCount: 3, lastExpiresOn: undefined }, '3 cells to win back'],
])('the title of %j is "%s"', (overrides, expected) => {
  expect(describeKeepAlive(buildKeepAlive(overrides), NOW_MS).title).toBe(expected);
});
