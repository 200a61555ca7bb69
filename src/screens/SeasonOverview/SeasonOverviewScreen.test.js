import { screen } from '@testing-library/react-native';
import { buildSeasonOverview } from '../../../test/builders/plan';
import { buildAssessment } from '../../../test/builders/training';
import { renderScreen } from '../../../test/renderScreen';
import { SeasonOverviewScreen } from './SeasonOverviewScreen';

function renderSeason(overrides) {
  const records = { 'GET /season-overview': buildSeasonOverview(overrides) };
  return renderScreen(SeasonOverviewScreen, { records });
}

test.each([
  ['2027-04-18', '95 days to go'],
  ['2027-01-13', 'Race day'],
  ['2027-01-12', 'Your outlook'],
])('with a race on %s, is titled "%s"', async (raceDate, title) => {
  await renderSeason({ assessment: buildAssessment({ raceDate }) });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('lists the phases in order', async () => {
  await renderSeason();

  const headings = await screen.findAllByRole('heading', { name: /^(Base|Build|Peak|Taper)$/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Base',
    'Build',
    'Peak',
    'Taper',
  ]);
});

test('summarizes the chart for screen readers', async () => {
  await renderSeason();

  expect(
    await screen.findByRole('img', { name: /15 weeks, from 2 h 50 min to a peak of 4 h 11 min/ }),
  ).toBeOnTheScreen();
});

test('gives the verdict on the target time', async () => {
  await renderSeason();

  expect(await screen.findByText(/52:00 is within reach/)).toBeOnTheScreen();
});

test('has no predictions without a test', async () => {
  await renderSeason({ zones: [], predictions: [], assessment: undefined });

  await screen.findByText('Phase by phase');
  expect(screen.queryByText('Predicted race times')).toBeNull();
});
