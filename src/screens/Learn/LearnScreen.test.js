import { screen, userEvent } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildExercise, buildLesson, buildLibraryRoutine } from '../../../test/builders/content';
import { renderScreen } from '../../../test/renderScreen';
import { LearnScreen } from './LearnScreen';

const doneLesson = buildLesson({ completedAt: '2027-01-08T18:00:00Z' });
const cadenceLesson = buildLesson({ id: 'cadence', topic: 'cadence', title: 'Find your cadence' });

function renderLearn({ lessons = [doneLesson, cadenceLesson], records } = {}) {
  return renderScreen(LearnScreen, {
    records: {
      'GET /lessons': { items: lessons },
      'GET /exercises': { items: [buildExercise()] },
      'GET /routines': { items: [buildLibraryRoutine()] },
      ...records,
    },
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function showRoutines() {
  await userEvent.press(screen.getByRole('tab', { name: 'Strength' }));
}

test('the header counts the lessons done', async () => {
  await renderLearn();

  expect(await screen.findByText('1 of 2 lessons done')).toBeOnTheScreen();
});

test('the main action opens the first unread lesson', async () => {
  const { destinations } = await renderLearn();

  await pressButton('Read lesson');

  expect(destinations).toEqual([{ name: 'Lesson', params: { lessonId: 'cadence' } }]);
});

test('a lesson with a new topic and no diagram is listed', async () => {
  const lesson = buildLesson({ topic: 'weather', title: 'Run in the rain', diagram: undefined });
  await renderLearn({ lessons: [lesson] });

  expect(await screen.findByRole('button', { name: /Run in the rain/ })).toBeOnTheScreen();
});

test('a runner who has read everything is told so', async () => {
  await renderLearn({ lessons: [doneLesson] });

  expect(await screen.findByText('You’ve read every lesson')).toBeOnTheScreen();
});

test('a failed list loads on retry', async () => {
  const { api } = await renderLearn({
    records: { 'GET /lessons': buildErrorRecord(429, 'rate_limited') },
  });
  await screen.findByText('That didn’t load');
  api.setRecord('GET /lessons', { items: [cadenceLesson] });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Read lesson' })).toBeOnTheScreen();
});

test('a routine starts as a workout', async () => {
  const { destinations } = await renderLearn();
  await showRoutines();

  await pressButton('Start Strong legs');

  expect(destinations).toEqual([{ name: 'StartWorkout', params: { routineId: 'legs' } }]);
});

test('a routine’s drawing opens its exercise', async () => {
  const { destinations } = await renderLearn();
  await showRoutines();

  await pressButton('Squat');

  expect(destinations).toEqual([{ name: 'Exercise', params: { exerciseId: 'squat' } }]);
});
