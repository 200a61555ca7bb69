import { fireEvent, screen } from '@testing-library/react-native';
import { buildBlock } from '../../../test/builders/community';
import { renderScreen } from '../../../test/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

test('removes an unblocked runner from the list', async () => {
  const { api } = await renderScreen(BlockedUsersScreen, {
    records: { 'GET /blocks': { items: [buildBlock()] }, 'DELETE /blocks/{blockId}': null },
  });
  const button = await screen.findByRole('button', { name: 'Unblock Rui' });
  api.setRecord('GET /blocks', { items: [] });

  fireEvent.press(button);

  await screen.findByText('No one is blocked');
  expect(api.getRequests('DELETE /blocks/{blockId}')[0].path).toBe(`/blocks/${buildBlock().id}`);
});
