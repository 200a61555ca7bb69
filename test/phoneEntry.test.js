// Boots the phone entries with only the native modules replaced.
import { setPlatform } from './nativeModules';

import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));

function bootEntry(loadEntry) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('');
  loadEntry();
  const [name, getComponent] = registerComponent.mock.lastCall;
  return { name, Root: getComponent() };
}

test('index.js registers the background handlers and opens on Welcome', async () => {
  setPlatform('android');
  const { name, Root } = bootEntry(() => require('../index'));
  expect(name).toBe('Stridehold');
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1);

  setPlatform('ios');
  render(<Root />);
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('the debug entry hands the app the stand-in store', async () => {
  // The entry starts an endless stream of fixes.
  jest.useFakeTimers();
  const { Root } = bootEntry(() => require('../dev/phone'));
  jest.useRealTimers();
  const plans = await Root().props.services.billing.getPlans();
  expect(plans.map(plan => plan.id)).toEqual(['monthly', 'annual', 'lifetime']);
});
