import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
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

test('is hidden while another screen covers its own', async () => {
  const Stack = createNativeStackNavigator();
  function SheetScreen({ navigation }) {
    const openOtherScreen = () => navigation.navigate('Other');
    return <ConfirmSheet isVisible confirmTitle="Open" onConfirm={openOtherScreen} />;
  }
  await renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="Sheet" component={SheetScreen} />
      <Stack.Screen name="Other" component={View} />
    </Stack.Navigator>
  ));

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByText('Open', { includeHiddenElements: true })).toBeNull();
});
