import { act } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { MidnightRefetch } from './MidnightRefetch';

const HOUR_MS = 3600 * 1000;

test.each([
  ['nothing before midnight', 14, 0],
  ['once after midnight', 15, 1],
])('from 09:41 it refetches %s', async (_, elapsedHours, expectedCount) => {
  const { api, services } = await renderScreen(MidnightRefetch);
  const initialCount = api.getRequests('GET /me').length;

  await act(async () => services.clock.advance(elapsedHours * HOUR_MS));

  expect(api.getRequests('GET /me')).toHaveLength(initialCount + expectedCount);
});
