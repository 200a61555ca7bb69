import { screen, userEvent } from '@testing-library/react-native';
import { buildAnamnesis, buildUser } from '../../../test/builders/account';
import { buildExercise } from '../../../test/builders/content';
import { renderScreen } from '../../../test/renderScreen';
import { ExerciseLibraryScreen } from './ExerciseLibraryScreen';

const stretch = buildExercise({ id: 'calf-stretch', name: 'Calf stretch', pattern: 'static' });

function renderLibrary(user) {
  return renderScreen(ExerciseLibraryScreen, {
    user,
    records: { 'GET /exercises': { items: [buildExercise(), stretch] } },
  });
}

test('a row shows the suggested dose and opens its exercise', async () => {
  const { destinations } = await renderLibrary();

  await userEvent.press(await screen.findByText('3 × 12 reps'));

  expect(destinations).toEqual([{ name: 'Exercise', params: { exerciseId: 'squat' } }]);
});

test('the filter shows one kind of exercise', async () => {
  await renderLibrary();

  await userEvent.press(screen.getByRole('tab', { name: 'Stretch' }));

  expect(await screen.findByText('Calf stretch')).toBeOnTheScreen();
  expect(screen.queryByText('Squat')).not.toBeOnTheScreen();
});

test('an exercise that loads the runner’s injury is marked', async () => {
  await renderLibrary(buildUser({ anamnesis: buildAnamnesis({ injuryAreas: ['knee'] }) }));

  expect(await screen.findByText('Not with your injury')).toBeOnTheScreen();
});
