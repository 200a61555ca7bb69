import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildUser } from '../../../test/builders/account';
import {
  buildPrescription,
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { getCornerCoordinate } from '../../../dev/standIns/streetGrid';
import * as ButtonModule from '../../components/Button';
import { getCellAt } from '../../components/map/geometry';
import * as ScreenModule from '../../components/Screen';
import * as StatModule from '../../components/Stat';
import * as WorkoutBarsModule from '../../components/WorkoutBars';
import { updatePreferences } from '../../data/preferencesSlice';
import { LiveWorkoutScreen } from './LiveWorkoutScreen';

const PACE = { slowSecPerKm: 300, fastSecPerKm: 300 };
const INTERVALS = [
  buildRunBlock({
    role: 'work',
    effort: 'intervals',
    durationSec: 180,
    pace: PACE,
    repeatNumber: 1,
    repeatCount: 5,
  }),
  buildRunBlock({ role: 'recovery', durationSec: 120 }),
];

const renderWorkout = (plan = {}, options = {}) =>
  renderRecordingScreen(LiveWorkoutScreen, { plan, ...options });
const pressButton = name =>
  perform(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

afterEach(() => jest.restoreAllMocks());

test('without a recording it offers a free run', async () => {
  const { destinations } = await renderRecordingScreen(LiveWorkoutScreen);

  await pressButton('Start a free run');

  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});

test('cancelling the countdown records nothing', async () => {
  const { recorder, destinations } = await renderRecordingScreen(LiveWorkoutScreen);
  await perform(() => recorder.start(buildRecordingPlan()));
  expectText('3');

  await pressButton('Cancel');

  expect(recorder.queue.getUploads()).toEqual([]);
  expect(destinations).toEqual([{ name: 'GO_BACK' }]);
});

describe('a run', () => {
  test('shows the block, the time left, the pace against its target and the totals', async () => {
    const { runner } = await renderWorkout({ blocks: INTERVALS });

    await perform(() => runner.runNorth(96, 12));

    [
      'Interval 1 of 5',
      'Next: Recovery jog, 2 min',
      '1:24',
      '5:00',
      'On pace',
      'Target 5:00',
      '1:36',
      '0.32',
      'GPS good',
    ].forEach(expectText);
  });

  test('shows miles to a runner who chose them', async () => {
    const { runner } = await renderWorkout({}, { user: buildUser({ units: 'imperial' }) });

    await perform(() => runner.runNorth(300, 12));

    ['8:03', '/mi', '0.62'].forEach(expectText);
  });

  test('says when the pace is below the target', async () => {
    const { runner } = await renderWorkout({ blocks: INTERVALS });

    await perform(() => runner.runNorth(30, 10));

    expectText('Speed up');
  });

  test('shows a lost signal, and no stale pace', async () => {
    const { services, runner } = await renderWorkout();
    await perform(() => runner.runNorth(30, 12));

    await perform(() => services.clock.advance(10000));

    expectText('GPS lost');
    expect(screen.queryByText('5:00')).toBeNull();
  });

  test('ticks off a keep-alive target when its cell is captured', async () => {
    const targets = [0, 9].map(column => ({
      h3Index: getCellAt(getCornerCoordinate(column, 0)),
      reason: 'atRisk',
    }));
    const { runner } = await renderWorkout({ guide: { targets } });
    expectText('0 of 2 saved');

    await perform(() => runner.standStill(30));

    ['1 of 2 saved', '1 cell'].forEach(expectText);
  });

  test('a fix renders the figures that changed and nothing else', async () => {
    const frameSpies = [
      jest.spyOn(ScreenModule, 'Screen'),
      jest.spyOn(ButtonModule, 'Button'),
      jest.spyOn(WorkoutBarsModule, 'WorkoutBars'),
    ];
    const statSpy = jest.spyOn(StatModule, 'Stat');
    const { runner } = await renderWorkout({ blocks: INTERVALS });
    await perform(() => runner.runNorth(60, 12));
    jest.clearAllMocks();

    await perform(() => runner.runNorth(1, 12));

    expect(frameSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
    expect(statSpy.mock.calls.map(([props]) => props.label)).toEqual(['Time']);
  });

  test('Pause stops the clock until Resume', async () => {
    const { runner } = await renderWorkout();
    await perform(() => runner.runNorth(10, 12));

    await pressButton('Pause');
    await perform(() => runner.standStill(60));
    expectText('Paused');
    await pressButton('Resume');
    await perform(() => runner.runNorth(5, 12));

    expectText('0:15');
  });

  test('a block can be skipped', async () => {
    await renderWorkout({ blocks: INTERVALS });

    await pressButton('Skip to the next block');

    expectText('Recovery jog');
  });

  test('the voice can be muted', async () => {
    const { services } = await renderWorkout({ blocks: INTERVALS });

    await pressButton('Turn voice cues off');
    await pressButton('Skip to the next block');

    expect(services.speech.spokenTexts).toHaveLength(1);
  });

  test('leads to strength with one tap once it is complete', async () => {
    const { runner } = await renderWorkout({
      blocks: [buildRunBlock({ durationSec: 60 }), buildStrengthBlock()],
    });
    await perform(() => runner.runNorth(72, 12));
    expectText('+0:12');

    await pressButton('Start strength');

    expectText('Strength · 1 of 1');
  });
});

describe('finishing', () => {
  test('asks first, and Keep going resumes', async () => {
    const { recorder } = await renderWorkout();

    await pressButton('Finish');
    expect(recorder.getSnapshot().status).toBe('paused');
    await pressButton('Keep going');

    expect(recorder.getSnapshot().status).toBe('recording');
  });

  test('Keep going resumes a run that was auto-paused', async () => {
    const { recorder, runner, store } = await renderWorkout();
    await perform(() => store.dispatch(updatePreferences({ isAutoPauseEnabled: true })));
    await perform(() => runner.standStill(10));
    expectText('Auto-paused');

    await pressButton('Finish');
    await pressButton('Keep going');

    expect(recorder.getSnapshot().status).toBe('recording');
  });

  test('the question before discarding opens no second modal', async () => {
    await renderWorkout();
    await pressButton('Finish');
    const modal = screen.UNSAFE_getByType(Modal);

    await pressButton('Discard workout');

    expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
  });

  test('leads to the summary, also offline', async () => {
    const { services, recorder, destinations } = await renderWorkout();
    const { id } = recorder.getSnapshot();
    await perform(() => services.network.setOnline(false));

    await pressButton('Finish');
    await pressButton('Finish and save');

    expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: id } }]);
  });

  test('a test’s warm-up leads back to the test', async () => {
    const { destinations } = await renderWorkout({ isTestWarmUp: true });

    await pressButton('Finish');
    await pressButton('Finish and save');

    expect(destinations).toEqual([{ name: 'GO_BACK' }]);
  });

  test('discarding needs a second confirmation and uploads nothing', async () => {
    const { api, recorder } = await renderWorkout();
    await pressButton('Finish');

    await pressButton('Discard workout');
    expect(recorder.getSnapshot()).not.toBeNull();
    await pressButton('Discard workout');

    expect(recorder.getSnapshot()).toBeNull();
    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });
});

describe('a treadmill run', () => {
  async function finishWithDistance(text) {
    const environment = await renderWorkout({ source: 'treadmill' });
    await perform(() => environment.services.clock.skip(1800000));
    await pressButton('Finish');
    fireEvent.changeText(screen.getByLabelText('Distance on the treadmill'), text);
    await pressButton('Finish and save');
    return environment;
  }

  test('shows the speed to set', async () => {
    await renderWorkout({ source: 'treadmill', blocks: INTERVALS });

    expectText('12.0');
  });

  test.each(['5,2', ' 5.2 '])('saves the distance "%s" as 5,200 m', async text => {
    const { api } = await finishWithDistance(text);

    expect(api.getRequests(UPLOAD_ROUTE)[0].body.distanceM).toBe(5200);
  });

  test.each([
    ['', /Type the distance as a number/],
    ['5,2,0', /Type the distance as a number/],
    ['5200', /too far for 30 min of running/],
  ])('explains why "%s" is not a distance', async (text, expectedMessage) => {
    await finishWithDistance(text);

    expectText(expectedMessage);
  });
});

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

    await pressButton('Set done');
    await perform(() => services.clock.advance(13000));

    expect(getCheckbox('Set 1')).toBeChecked();
    expectText('0:32');
  });

  test('a set can be unticked', async () => {
    await renderStrength({});
    await pressButton('Set done');

    await perform(() => fireEvent.press(getCheckbox('Set 1')));

    expect(getCheckbox('Set 1')).not.toBeChecked();
  });

  test('a hold times the left side and then the right', async () => {
    const { services } = await renderStrength({ holdSec: 30, isPerSide: true });

    await pressButton('Start hold');
    await perform(() => services.clock.advance(70000));

    expect(getCheckbox('Set 1, Right side')).toBeChecked();
    expect(getCheckbox('Set 2, Left side')).not.toBeChecked();
  });

  test('edited repetitions and a swapped exercise are what is uploaded', async () => {
    const { api } = await renderStrength({});

    await pressButton('One rep more');
    await pressButton('Set done');
    await pressButton('Swap');
    await pressButton(/Sit to stand/);
    await pressButton('Set done');

    expect(api.getRequests(UPLOAD_ROUTE)[0].body.sets).toEqual([
      { exerciseId: 'squat', reps: 11, isDone: true },
      { exerciseId: 'sit-to-stand', reps: 8, isDone: true },
    ]);
  });

  test('a skipped exercise can be returned to', async () => {
    await renderStrength({}, { exerciseId: 'sit-to-stand', name: 'Sit to stand' });

    await pressButton('Skip this exercise');
    expectText('Strength · 2 of 2');
    await pressButton('Previous exercise');

    expectText('Strength · 1 of 2');
  });

  test('skipping the last exercise asks before it finishes the workout', async () => {
    await renderStrength({});

    await pressButton('Skip this exercise');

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
    await pressButton('Swap');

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
