import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../test/renderScreen';
import { ConfirmSheet } from './Sheet';
import { showToast } from './toast';

async function renderConfirmSheet() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderScreen(() => (
    <ConfirmSheet
      isVisible
      title="Discard?"
      message="It is lost."
      confirmTitle="Discard"
      {...handlers}
    />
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

test('a toast outlives the sheet that showed it', async () => {
  function SendingSheet() {
    const [isVisible, setIsVisible] = useState(true);
    function handleConfirm() {
      showToast('Sent');
      setIsVisible(false);
    }
    return <ConfirmSheet isVisible={isVisible} confirmTitle="Send" onConfirm={handleConfirm} />;
  }
  await renderScreen(SendingSheet);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
