import { buildUser } from '../../../test/builders/account';
import {
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { createTestRecorder, flushPromises } from '../../../test/createTestRecorder';
import { completeSet } from '../../recording/exerciseBlock';
import { updatePreferences } from '../preferencesSlice';

const PACED_RUN = buildRunBlock({ pace: { slowSecPerKm: 300, fastSecPerKm: 300 } });

test('each block of a run-walk has one cue at its start, without any fix', async () => {
  const { services, recorder } = await createTestRecorder();
  const cues = [];
  services.speech.speak = async text =>
    cues.push([services.clock.getMonotonicMs() / 1000 - 3, text]);
  const blocks = [1, 2, 3].flatMap(repeatNumber => [
    buildRunBlock({ role: 'work', durationSec: 60, repeatNumber, repeatCount: 3 }),
    buildRunBlock({ role: 'recovery', effort: 'walk', durationSec: 90 }),
  ]);

  recorder.start(buildRecordingPlan({ blocks }));
  services.clock.advance(600000);

  expect(cues).toEqual([
    [0, 'Jog 1 of 3, 1 minute.'],
    [60, 'Walk, 1 minute 30 seconds.'],
    [150, 'Jog 2 of 3, 1 minute.'],
    [210, 'Walk, 1 minute 30 seconds.'],
    [300, 'Jog 3 of 3, 1 minute.'],
    [360, 'Walk, 1 minute 30 seconds.'],
    [450, 'Run complete. Well done. Finish when you’re ready.'],
  ]);
});

test('after a suspension only the current block is announced', async () => {
  const { services, startPlan } = await createTestRecorder();
  startPlan({
    blocks: ['easy', 'tempo', 'walk'].map(effort => buildRunBlock({ effort })),
    source: 'treadmill',
  });

  services.clock.skip(1300000);

  expect(services.speech.spokenTexts).toEqual(['Easy run, 10 minutes.', 'Brisk walk, 10 minutes.']);
});

test('no cue plays during a pause', async () => {
  const { services, recorder, runner, startPlan } = await createTestRecorder();
  startPlan({ blocks: [buildRunBlock({ durationSec: 120 })] });
  runner.runNorth(60, 12);
  recorder.pause();
  const countCues = () =>
    services.speech.spokenTexts.length + services.haptics.triggeredKinds.length;
  const countBefore = countCues();

  services.clock.advance(300000);

  expect(countCues()).toBe(countBefore);
});

test.each([
  [
    'metric',
    'Easy run, 10 minutes, at 5 minutes per kilometre.',
    '1 kilometre. 5 minutes per kilometre.',
  ],
  [
    'imperial',
    'Easy run, 10 minutes, at 8 minutes 3 seconds per mile.',
    '1 mile. 8 minutes 3 seconds per mile.',
  ],
])('paces and splits are spoken in %s units', async (units, ...expectedTexts) => {
  const { services, runner, startPlan } = await createTestRecorder({ user: buildUser({ units }) });
  startPlan({ blocks: [PACED_RUN] });

  runner.runNorth(500, 12);

  expect(services.speech.spokenTexts).toEqual(expectedTexts);
});

test('a race’s splits count from its start, not from the warm-up', async () => {
  const { services, recorder, runner, startPlan } = await createTestRecorder();
  startPlan({
    blocks: [
      buildRunBlock({ role: 'warmUp', durationSec: 150 }),
      buildRunBlock({ effort: 'race' }),
    ],
  });

  runner.runNorth(150, 12);
  recorder.endBlock();
  runner.runNorth(235, 15);
  expect(services.speech.spokenTexts.at(-1)).toBe('Go. Start calmly, and finish strong.');
  runner.runNorth(5, 15);

  expect(services.speech.spokenTexts.at(-1)).toMatch(/^1 kilometre/);
});

test('a runner who beats the predicted race pace is not told to ease off', async () => {
  const { services, runner, startPlan } = await createTestRecorder();
  startPlan({ blocks: [{ ...PACED_RUN, effort: 'race' }] });

  runner.runNorth(100, 15);

  expect(services.speech.spokenTexts.slice(1)).toEqual([]);
});

test('sustained drift from the target is spoken once in 90 s', async () => {
  const { services, runner, startPlan } = await createTestRecorder();
  startPlan({ blocks: [PACED_RUN] });

  runner.runNorth(100, 15);

  expect(services.speech.spokenTexts.slice(1)).toEqual([
    'Ease off a little. You’re at 4 minutes per kilometre.',
  ]);
});

test('a short surge is not drift', async () => {
  const { services, runner, startPlan } = await createTestRecorder();
  startPlan({ blocks: [PACED_RUN] });

  runner.runNorth(60, 12);
  runner.runNorth(3, 15);
  runner.runNorth(60, 12);

  expect(services.speech.spokenTexts).toHaveLength(1);
});

test('strength and stretching are coached through rests and sides', async () => {
  const { services, recorder, startPlan } = await createTestRecorder();
  startPlan({ source: 'none', blocks: [buildStrengthBlock(), buildStretchBlock()] });

  recorder.updateExercises(completeSet);
  services.clock.advance(50000);
  recorder.updateExercises(completeSet);
  services.clock.advance(70000);

  expect(services.speech.spokenTexts).toEqual([
    'Strength.',
    'Rest for 45 seconds.',
    'Rest is over. Squat.',
    'Stretch.',
    'Get ready: Calf stretch, left side.',
    'Go. 30 seconds.',
    'Switch to the right side.',
    'Go. 30 seconds.',
    'Workout complete. Well done.',
  ]);
});

test('a test announces the time that is left', async () => {
  const { services, recorder } = await createTestRecorder();
  services.network.setOnline(false);

  recorder.start({ kind: 'test', testType: '5min', durationSec: 300 });
  services.clock.advance(310000);

  expect(services.speech.spokenTexts.slice(1, -1)).toEqual(
    ['4 minutes', '3 minutes', '2 minutes', '1 minute', '30 seconds', '10 seconds'].map(
      time => `${time} to go.`,
    ),
  );
});

test('a cue whose speech fails still vibrates, and the next cue is spoken', async () => {
  const { services, startPlan } = await createTestRecorder();
  services.speech.setFailing(true);
  startPlan({ source: 'treadmill', blocks: [buildRunBlock(), buildRunBlock({ effort: 'walk' })] });
  expect(services.haptics.triggeredKinds.at(-1)).toBe('heavy');

  services.speech.setFailing(false);
  services.clock.advance(600000);
  await flushPromises();

  expect(services.speech.spokenTexts).toEqual(['Brisk walk, 10 minutes.']);
});

test('voice and vibration can be turned off', async () => {
  const { services, store, recorder, startPlan } = await createTestRecorder();
  store.dispatch(updatePreferences({ isVibrationEnabled: false }));
  recorder.setVoiceEnabled(false);

  startPlan();

  expect([...services.speech.spokenTexts, ...services.haptics.triggeredKinds]).toEqual([]);
});

test('a notification is due just after the rest, in case the process is suspended', async () => {
  const { services, recorder, startPlan } = await createTestRecorder();
  const replaceScheduled = jest.spyOn(services.notifications, 'replaceScheduled');
  startPlan({ source: 'none', blocks: [buildStrengthBlock()] });

  recorder.updateExercises(completeSet);
  expect(replaceScheduled.mock.lastCall[1]).toMatchObject([{ atMs: services.clock.now() + 48000 }]);

  services.clock.advance(45000);
  expect(replaceScheduled.mock.lastCall[1]).toEqual([]);
});
