import { act, fireEvent, screen } from '@testing-library/react-native';
import { getUserRecordings } from '../src/data/recording/getUserRecordings';
import { buildUser } from './builders/account';
import { buildExercise } from './builders/content';
import { buildRecordingPlan, createSimulatedRunner } from './builders/recording';
import { buildNoKeepAlive, buildViewport } from './builders/territory';
import { acceptWorkout, flushPromises, UPLOAD_ROUTE } from './createTestRecorder';
import { renderScreen } from './renderScreen';

const RECORDS = {
  [UPLOAD_ROUTE]: acceptWorkout,
  'GET /cells': buildViewport(),
  'GET /territory/keep-alive': buildNoKeepAlive(),
  'GET /exercises': {
    items: [buildExercise(), buildExercise({ id: 'sit-to-stand', name: 'Sit to stand' })],
  },
  'GET /exercises/{exerciseId}/alternatives': {
    items: [
      {
        exerciseId: 'sit-to-stand',
        sets: 2,
        minReps: 8,
        maxReps: 12,
        restSec: 45,
        isPerSide: false,
      },
    ],
  },
};

/** Runs `action` and lets the screen, the storage and the in-memory API settle. */
export function perform(action) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

/**
 * renderScreen with the records that the recording screens request, and the user's recorder.
 * @param {object} [options] Other options go to renderScreen.
 * @param {object} [options.plan] Overrides of a free run, which then starts and ends its countdown.
 */
export async function renderRecordingScreen(Component, { plan, records, ...options } = {}) {
  const environment = await renderScreen(Component, {
    records: { ...RECORDS, ...records },
    ...options,
  });
  const recorder = getUserRecordings(environment.services, buildUser().id);
  const runner = createSimulatedRunner(environment.services);
  await perform(() => {
    if (plan) {
      recorder.start(buildRecordingPlan(plan));
      runner.waitForCountdown();
    }
  });
  return { ...environment, recorder, runner };
}

/** Presses a button and lets the screen settle. Of several with one name, it takes the topmost. */
export function performPress(name) {
  return perform(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
