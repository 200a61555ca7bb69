import { buildFadeReminders } from './fadeReminders';

const buildDay = (date, cellCount) => ({ date, h3Indexes: Array(cellCount).fill('cell') });
const summarize = reminders => reminders.map(({ atMs, title }) => [new Date(atMs).toJSON(), title]);

test('reminds at 10:00 on the two days before cells fade', () => {
  expect(summarize(buildFadeReminders([buildDay('2027-01-22', 4)]))).toEqual([
    ['2027-01-20T10:00:00.000Z', '4 cells fade by Friday'],
    ['2027-01-21T10:00:00.000Z', '4 cells fade by tomorrow'],
  ]);
});

test('cells that fade on consecutive days share one reminder a day', () => {
  const reminders = buildFadeReminders([buildDay('2027-01-22', 4), buildDay('2027-01-23', 1)]);
  expect(summarize(reminders)).toEqual([
    ['2027-01-20T10:00:00.000Z', '4 cells fade by Friday'],
    ['2027-01-21T10:00:00.000Z', '5 cells fade by Saturday'],
    ['2027-01-22T10:00:00.000Z', '1 cell fades by tomorrow'],
  ]);
});

test('the local hour holds across the start of daylight saving time', () => {
  const times = summarize(buildFadeReminders([buildDay('2027-03-29', 1)])).map(([time]) => time);
  expect(times).toEqual(['2027-03-27T10:00:00.000Z', '2027-03-28T09:00:00.000Z']);
});
