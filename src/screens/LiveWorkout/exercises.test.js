import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPrescription,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, performPress, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { LiveWorkoutScreen } from './LiveWorkoutScreen';

const renderWorkout = (plan = {}, options = {}) =>
  renderRecordingScreen(LiveWorkoutScreen, { plan, ...options });
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

describe('strength', () => {
  const renderStrength = (...overrides) =>
    renderWorkout({
      source: 'none',
      blocks: [buildStrengthBlock(overrides.map(buildPrescription))],
    });
  const getCheckbox = name => screen.getByRole('checkbox', { name });

  test('shows the cues and last time’s result', async () => {
    await renderStrength({ lastSetAmounts: [12, 11] });

    ['Sit back and down. Press through the whole foot.', 'Last time: 12, 11'].forEach(expectText);
  });

  test('Set done ticks the set and counts the rest down', async () => {
    const { services } = await renderStrength({});

    await performPress('Set done');
    await perform(() => services.clock.advance(13000));

    expect(getCheckbox('Set 1')).toBeChecked();
    expectText('0:32');
  });

  test('a set can be unticked', async () => {
    await renderStrength({});
    await performPress('Set done');

    await perform(() => fireEvent.press(getCheckbox('Set 1')));

    expect(getCheckbox('Set 1')).not.toBeChecked();
  });

  test('a hold times the left side and then the right', async () => {
    const { services } = await renderStrength({ holdSec: 30, isPerSide: true });

    await performPress('Start hold');
    await perform(() => services.clock.advance(70000));

    expect(getCheckbox('Set 1, Right side')).toBeChecked();
    expect(getCheckbox('Set 2, Left side')).not.toBeChecked();
  });

  test('edited repetitions and a swapped exercise are what is uploaded', async () => {
    const { api } = await renderStrength({});

    await performPress('One rep more');
    await performPress('Set done');
    await performPress('Swap');
    await performPress(/Sit to stand/);
    await performPress('Set done');

    expect(api.getRequests(UPLOAD_ROUTE)[0].body.sets).toEqual([
      { exerciseId: 'squat', reps: 11, isDone: true },
      { exerciseId: 'sit-to-stand', reps: 8, isDone: true },
    ]);
  });

  test('a skipped exercise can be returned to', async () => {
    await renderStrength({}, { exerciseId: 'sit-to-stand', name: 'Sit to stand' });

    await performPress('Skip this exercise');
    expectText('Strength · 2 of 2');
    await performPress('Previous exercise');

    expectText('Strength · 1 of 2');
  });

  test('skipping the last exercise asks before it finishes the workout', async () => {
    await renderStrength({});

    await performPress('Skip this exercise');

    expectText('Finish this workout?');
  });
});

describe('mobility', () => {
  const renderStretching = () => renderWorkout({ source: 'none', blocks: [buildStretchBlock()] });

  test('moves to the other side by itself', async () => {
    const { services } = await renderStretching();

    await perform(() => services.clock.advance(48000));

    ['Calf stretch', 'Right side', 'Hold', '0:22'].forEach(expectText);
  });

  test('the swap sheet closes when its exercise ends', async () => {
    const { services } = await renderWorkout({
      source: 'none',
      blocks: [buildStretchBlock(), buildStretchBlock()],
    });
    await performPress('Swap');

    await perform(() => services.clock.advance(71000));

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('keeps the screen awake until it ends in the summary', async () => {
    const { services, destinations } = await renderStretching();
    expect(services.screen.isKeptAwake()).toBe(true);

    await perform(() => services.clock.advance(70000));

    expect(services.screen.isKeptAwake()).toBe(false);
    expect(destinations).toMatchObject([{ name: 'WorkoutSummary' }]);
  });
});
