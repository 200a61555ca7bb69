import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildUser } from '../../../test/builders/account';
import { buildPostDraft } from '../../../test/builders/community';
import { buildExercise } from '../../../test/builders/content';
import { buildSession } from '../../../test/builders/session';
import {
  buildCapture,
  buildSplits,
  buildWorkout,
  buildWorkoutBlock,
  storeQueuedWorkout,
  WORKOUT_ID,
} from '../../../test/builders/workout';
import { renderScreen } from '../../../test/renderScreen';
import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

const UPLOAD_ROUTE = 'PUT /workouts/{workoutId}';
const FEEDBACK_ROUTE = 'PUT /workouts/{workoutId}/feedback';
const GPX_ROUTE = 'GET /workouts/{workoutId}/gpx';
const capture = buildCapture({ captured: 7, retaken: 3, saved: 5 });

async function renderSummary(overrides, { records, ...options } = {}) {
  const workout = buildWorkout({ ...capture, pointsEarned: 120, ...overrides });
  const environment = await renderScreen(WorkoutSummaryScreen, {
    params: { workoutId: WORKOUT_ID },
    records: {
      'GET /workouts/{workoutId}': workout,
      'GET /post-drafts/{subject}/{subjectId}': buildPostDraft(),
      [FEEDBACK_ROUTE]: ({ body }) => ({ ...workout, feedback: body }),
      ...records,
    },
    ...options,
  });
  await screen.findByText('Time');
  return environment;
}

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

describe('a stored workout', () => {
  test('shows distance, time, pace, heart rate and calories', async () => {
    await renderSummary({ avgHr: 158 });

    for (const text of ['6.94', '42:10', '6:05', '158', 'Calories, est.', '472']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a run through cells that were already mine shows them as refreshed', async () => {
    await renderSummary(buildCapture({ refreshed: 8 }));

    expect(screen.getByLabelText('8 refreshed')).toBeOnTheScreen();
  });

  test('shows the cells and XP that it earned', async () => {
    await renderSummary();

    for (const label of ['7 captured', '3 retaken', '5 saved', '+69 XP']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('opens its cells on the map', async () => {
    const { destinations } = await renderSummary();

    pressButton(/120 season points/);

    expect(destinations).toEqual([
      { name: 'TerritoryMap', params: { h3Index: capture.cells[0].h3Index } },
    ]);
  });

  test('says when a later run holds some of its cells', async () => {
    await renderSummary(buildCapture({ superseded: 2 }));

    expect(screen.getByText('2 cells stay with a rival who ran later')).toBeOnTheScreen();
  });

  test('takes its title from its session', async () => {
    const session = buildSession('intervals');

    await renderSummary(
      { sessionId: session.id },
      { records: { 'GET /sessions/{sessionId}': session } },
    );

    expect(await screen.findByText('5 × 3 min intervals')).toBeOnTheScreen();
  });

  test('compares each block with its target', async () => {
    await renderSummary({ blocks: [buildWorkoutBlock({ paceSecPerKm: 291, verdict: 'tooSlow' })] });

    for (const text of ['3:00 of 3:00 · target 4:33', '4:51', 'Slower', '0 of 1']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows mile splits to a runner who uses miles', async () => {
    const splits = { kmSplits: buildSplits([360]), mileSplits: buildSplits([300], 1609.3) };

    await renderSummary(splits, { user: buildUser({ units: 'imperial' }) });

    expect(screen.getByLabelText('1 mi: 8:03 /mi')).toBeOnTheScreen();
  });

  test('shows the later splits of a long run on request', async () => {
    await renderSummary({ kmSplits: buildSplits(Array(21).fill(300)) });
    expect(screen.queryByLabelText(/^21 km/)).toBeNull();

    pressButton('Show all 21');

    expect(screen.getByLabelText(/^21 km/)).toBeOnTheScreen();
  });

  test('lists the finished sets of each exercise', async () => {
    const sets = [12, 10, 8].map(reps => ({ exerciseId: 'squat', reps, isDone: reps > 8 }));

    await renderSummary({ sets }, { records: { 'GET /exercises': { items: [buildExercise()] } } });

    expect(await screen.findByRole('button', { name: 'Squat' })).toHaveTextContent(
      /12, 10 reps2 of 3/,
    );
  });

  test('can be posted', async () => {
    await renderSummary();

    expect(await screen.findByRole('button', { name: 'Post to feed' })).toBeOnTheScreen();
  });

  test('explains an invalid run and offers no rating or post', async () => {
    await renderSummary({ ...buildCapture({}), status: 'invalid', invalidReason: 'tooFast' });

    expect(screen.getByText(/faster than 30 km\/h/)).toBeOnTheScreen();
    expect(screen.queryByText('How did it feel?')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Post to feed' })).toBeNull();
  });
});

describe('feedback', () => {
  test('saves the effort together with the earlier answers', async () => {
    const { api } = await renderSummary({ feedback: { painArea: 'hip' } });

    fireEvent.press(screen.getByRole('radio', { name: 'Too hard' }));

    await screen.findByRole('radio', { name: 'Too hard', checked: true });
    expect(api.getRequests(FEEDBACK_ROUTE)[0].body).toEqual({ effort: 'tooHard', painArea: 'hip' });
  });

  test('restores the earlier effort when saving fails', async () => {
    const records = { [FEEDBACK_ROUTE]: buildErrorRecord() };
    await renderSummary({ feedback: { effort: 'tooEasy' } }, { records });

    fireEvent.press(screen.getByRole('radio', { name: 'Too hard' }));

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('radio', { name: 'Too easy' })).toBeChecked();
  });

  test('advises rest after sharp pain', async () => {
    await renderSummary();
    pressButton(/Any pain/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Knee' }));
    fireEvent(screen.getByLabelText(/sharp/), 'valueChange', true);

    pressButton('Save');

    expect(await screen.findByText('Rest, and get it checked')).toBeOnTheScreen();
  });

  test('gives emergency advice for chest pain before anything is sent', async () => {
    await renderSummary();
    pressButton(/Any pain/);

    fireEvent(await screen.findByLabelText(/chest pain/), 'valueChange', true);

    expect(screen.getByText(/Call your emergency number/)).toBeOnTheScreen();
  });
});

describe('GPX export', () => {
  test('hands the file to the share sheet', async () => {
    const { services } = await renderSummary({}, { records: { [GPX_ROUTE]: '<gpx/>' } });

    pressButton(/Export as GPX/);

    const file = { name: 'stridehold-2027-01-13.gpx', mimeType: 'application/gpx+xml' };
    await waitFor(() =>
      expect(services.share.sharedItems).toEqual([{ kind: 'file', content: '<gpx/>', ...file }]),
    );
  });

  test('reports a failed download', async () => {
    await renderSummary({}, { records: { [GPX_ROUTE]: buildErrorRecord() } });

    pressButton(/Export as GPX/);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });
});

describe('a workout on the phone', () => {
  const refusal = { status: 'refused', error: { code: 'body_too_large', status: 413 } };

  test('Done returns to the tab where the workout began', async () => {
    const records = { [UPLOAD_ROUTE]: buildErrorRecord() };
    const { destinations } = await renderSummary({}, { prepare: storeQueuedWorkout, records });

    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

    expect(destinations).toEqual([{ name: 'Tabs' }]);
  });

  test('shows its own figures until the upload succeeds', async () => {
    const records = { [UPLOAD_ROUTE]: buildErrorRecord() };
    const { api } = await renderSummary({}, { prepare: storeQueuedWorkout, records });
    await screen.findByText('Saved on this phone');
    expect(screen.getByText('6.94')).toBeOnTheScreen();

    api.setRecord(UPLOAD_ROUTE, buildWorkout(capture));
    pressButton('Upload now');

    expect(await screen.findByLabelText('7 captured')).toBeOnTheScreen();
  });

  test('is sent again by a pull to refresh', async () => {
    const records = { [UPLOAD_ROUTE]: buildErrorRecord() };
    const { api } = await renderSummary({}, { prepare: storeQueuedWorkout, records });
    await screen.findByRole('button', { name: 'Upload now' });
    api.setRecord(UPLOAD_ROUTE, buildWorkout(capture));

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(await screen.findByLabelText('7 captured')).toBeOnTheScreen();
  });

  test('gives the reason for a refusal', async () => {
    await renderSummary({}, { prepare: services => storeQueuedWorkout(services, refusal) });

    expect(await screen.findByText(/too large to send/)).toBeOnTheScreen();
  });

  test('is deleted only after a confirmation', async () => {
    const { services } = await renderSummary(
      {},
      { prepare: each => storeQueuedWorkout(each, refusal) },
    );
    const hasStoredRecord = async () =>
      (await services.storage.getAllKeys()).some(key => key.includes(WORKOUT_ID));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete workout' }));
    await screen.findByText('Delete this workout?');
    expect(await hasStoredRecord()).toBe(true);

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Delete workout' }).at(-1)),
    );

    expect(await hasStoredRecord()).toBe(false);
  });
});
