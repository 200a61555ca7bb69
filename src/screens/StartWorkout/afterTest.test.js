import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/builders/session';
import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { StartWorkoutScreen } from './StartWorkoutScreen';

test('the blocks after a test start as a workout outside the session', async () => {
  const session = buildSession('test', { status: 'done' });
  const { recorder } = await renderRecordingScreen(StartWorkoutScreen, {
    params: { sessionId: session.id, isAfterTest: true },
    records: { 'GET /sessions/{sessionId}': session },
  });

  await perform(() => fireEvent.press(screen.getByRole('button', { name: /^Start/ })));

  const { plan } = recorder.getSnapshot();
  expect(plan.sessionId).toBeUndefined();
  expect(plan.blocks).toMatchObject([{ kind: 'run', role: 'coolDown' }, { kind: 'mobility' }]);
});
