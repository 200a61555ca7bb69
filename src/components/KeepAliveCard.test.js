import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildKeepAlive,
  buildNoKeepAlive,
  KEEP_ALIVE_SESSION_ID,
} from '../../test/builders/territory';
import { renderScreen } from '../../test/renderScreen';
import { KeepAliveCard } from './KeepAliveCard';

function renderCard(keepAlive, props) {
  const records = { 'GET /territory/keep-alive': keepAlive };
  return renderScreen(() => <KeepAliveCard {...props} />, { records });
}

test('opens the at-risk cells on the map', async () => {
  const { destinations } = await renderCard(buildKeepAlive());
  await userEvent.press(await screen.findByText('Today’s run saves all 5'));
  expect(destinations).toEqual([{ name: 'TerritoryMap', params: { showAtRisk: true } }]);
});

test('asks for the route that fits the given session', async () => {
  const { api } = await renderCard(buildKeepAlive(), { sessionId: KEEP_ALIVE_SESSION_ID });
  await screen.findByText('Cells at risk');
  const [request] = api.getRequests('GET /territory/keep-alive');
  expect(request.params).toEqual({ sessionId: KEEP_ALIVE_SESSION_ID });
});

test('is absent when there is nothing to save', async () => {
  const { api } = await renderCard(buildNoKeepAlive());
  await waitFor(() => expect(api.exchanges.at(-1).response.data.kind).toBe('none'));
  expect(screen.queryByRole('button')).toBeNull();
});
