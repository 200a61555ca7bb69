import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { GpsPill, useGpsSignal } from './GpsReadiness';

function SignalPill() {
  return <GpsPill quality={useGpsSignal().quality} />;
}

function setAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}

test('the location is watched only while the app is in the foreground', async () => {
  const { services } = await renderScreen(SignalPill);

  await act(async () => setAppState('background'));
  expect(services.location.isWatched()).toBe(false);

  await act(async () => setAppState('active'));
  expect(services.location.isWatched()).toBe(true);
});
