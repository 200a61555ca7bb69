import { screen, userEvent } from '@testing-library/react-native';
import { buildAnamnesis, buildUser } from '../../../test/builders/account';
import { buildExercise } from '../../../test/builders/content';
import { renderScreen } from '../../../test/renderScreen';
import { ExerciseScreen } from './ExerciseScreen';

const easierExercise = buildExercise({ id: 'sit-to-stand', name: 'Sit-to-stand', chainStep: 1 });

function renderExercise(overrides, user) {
  return renderScreen(ExerciseScreen, {
    user,
    params: { exerciseId: 'squat' },
    records: { 'GET /exercises': { items: [easierExercise, buildExercise(overrides)] } },
  });
}

test('the exercise shows its step, cues and common mistake', async () => {
  await renderExercise();

  expect(await screen.findByText('Squat · Step 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Sit back and down.')).toBeOnTheScreen();
  expect(screen.getByText('Letting the knees fall inwards.')).toBeOnTheScreen();
});

test('the chain opens an easier step', async () => {
  await renderExercise();

  await userEvent.press(await screen.findByRole('button', { name: /Sit-to-stand/ }));

  expect(screen.getByText('Squat · Step 1 of 2')).toBeOnTheScreen();
});

test('the warning names the injured area', async () => {
  const user = buildUser({ anamnesis: buildAnamnesis({ injuryAreas: ['knee', 'foot'] }) });
  await renderExercise({ excludedAreas: ['knee', 'back'] }, user);

  expect(await screen.findByText(/marked as injured: Knee\./)).toBeOnTheScreen();
});

test('an exercise without a figure still shows its cues', async () => {
  await renderExercise({ figure: undefined });

  expect(await screen.findByText('Sit back and down.')).toBeOnTheScreen();
});

test('a removed exercise says so', async () => {
  await renderExercise({ id: 'another' });

  expect(await screen.findByText('This exercise is no longer available')).toBeOnTheScreen();
});
