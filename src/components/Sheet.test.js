import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { ConfirmSheet } from './Sheet';

async function renderConfirmSheet() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderScreen(() => (
    <ConfirmSheet isVisible title="Discard?" message="It is lost." confirmTitle="Discard" {...handlers} />
  ));
  return handlers;
}

test('confirms through its main button', async () => {
  const { onConfirm } = await renderConfirmSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('closes without confirming on Cancel', async () => {
  const { onClose, onConfirm } = await renderConfirmSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
