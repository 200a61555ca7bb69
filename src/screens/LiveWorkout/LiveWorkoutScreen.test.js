import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/account';
import {
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
} from '../../../test/builders/recording';
import { UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, performPress, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { getCornerCoordinate } from '../../../dev/standIns/streetGrid';
import * as ButtonModule from '../../components/Button';
import { getCellAt } from '../../components/map/geometry';
import * as ScreenModule from '../../components/Screen';
import * as StatModule from '../../components/Stat';
import * as WorkoutBarsModule from '../../components/WorkoutBars';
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
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

afterEach(() => jest.restoreAllMocks());

test('without a recording it offers a free run', async () => {
  const { destinations } = await renderRecordingScreen(LiveWorkoutScreen);

  await performPress('Start a free run');

  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});

test('cancelling the countdown records nothing', async () => {
  const { recorder, destinations } = await renderRecordingScreen(LiveWorkoutScreen);
  await perform(() => recorder.start(buildRecordingPlan()));
  expectText('3');

  await performPress('Cancel');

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

    await performPress('Pause');
    await perform(() => runner.standStill(60));
    expectText('Paused');
    await performPress('Resume');
    await perform(() => runner.runNorth(5, 12));

    expectText('0:15');
  });

  test('a block can be skipped', async () => {
    await renderWorkout({ blocks: INTERVALS });

    await performPress('Skip to the next block');

    expectText('Recovery jog');
  });

  test('the voice can be muted', async () => {
    const { services } = await renderWorkout({ blocks: INTERVALS });

    await performPress('Turn voice cues off');
    await performPress('Skip to the next block');

    expect(services.speech.spokenTexts).toHaveLength(1);
  });

  test('leads to strength with one tap once it is complete', async () => {
    const { runner } = await renderWorkout({
      blocks: [buildRunBlock({ durationSec: 60 }), buildStrengthBlock()],
    });
    await perform(() => runner.runNorth(72, 12));
    expectText('+0:12');

    await performPress('Start strength');

    expectText('Strength · 1 of 1');
  });
});

describe('a treadmill run', () => {
  async function finishWithDistance(text) {
    const environment = await renderWorkout({ source: 'treadmill' });
    await perform(() => environment.services.clock.skip(1800000));
    await performPress('Finish');
    fireEvent.changeText(screen.getByLabelText('Distance on the treadmill'), text);
    await performPress('Finish and save');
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
