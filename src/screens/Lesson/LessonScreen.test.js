import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildLesson } from '../../../test/builders/content';
import { renderScreen } from '../../../test/renderScreen';
import { LessonScreen } from './LessonScreen';

const COMPLETION_ROUTE = 'PUT /lessons/{lessonId}/completion';
const completedAt = '2027-01-13T09:41:00Z';

async function renderLesson(overrides, otherLessons = []) {
  const environment = await renderScreen(LessonScreen, {
    params: { lessonId: 'run-tall' },
    records: {
      'GET /lessons': { items: [buildLesson(overrides), ...otherLessons] },
      [COMPLETION_ROUTE]: { completedAt, xpEarned: 20 },
    },
  });
  await screen.findByText(/^Lesson ·|no longer available/);
  return environment;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('the lesson shows its Markdown, diagram and drill', async () => {
  await renderLesson();

  expect(screen.getByRole('heading', { name: 'Lean from the ankles' })).toBeOnTheScreen();
  expect(screen.getByText('Keep your hips forward.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'A runner leaning from the ankles.' })).toBeOnTheScreen();
  expect(screen.getByText('Tip forward.')).toBeOnTheScreen();
});

test('marking it done shows the XP and replaces the button', async () => {
  await renderLesson();

  await pressButton('Mark as done');

  expect(await screen.findByText('Lesson done. +20 XP')).toBeOnTheScreen();
  expect(screen.getByText('Done on 13 Jan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as done' })).not.toBeOnTheScreen();
});

test('a failed completion is reported and can be tried again', async () => {
  const { api } = await renderLesson();
  api.setRecord(COMPLETION_ROUTE, buildErrorRecord(429, 'rate_limited'));

  await pressButton('Mark as done');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
});

test('a finished lesson leads to the next unread one', async () => {
  await renderLesson({ completedAt }, [
    buildLesson({ id: 'arms', title: 'Let your arms swing', completedAt }),
    buildLesson({ id: 'hills', title: 'Make friends with hills' }),
  ]);

  await pressButton('Next lesson');

  expect(screen.getByRole('heading', { name: 'Make friends with hills' })).toBeOnTheScreen();
});

test('a YouTube address plays in the lesson', async () => {
  await renderLesson({ videoUrl: 'https://youtu.be/abcdefghijk' });

  expect(screen.getByLabelText('Video abcdefghijk')).toBeOnTheScreen();
});

test('another video address opens outside the app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderLesson({ videoUrl: 'https://example.com/posture.mp4' });

  await pressButton('Watch the video');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/posture.mp4');
});

test('offline, the text stays and the video says that it needs a connection', async () => {
  const { services } = await renderLesson({ videoUrl: 'https://youtu.be/abcdefghijk' });

  act(() => services.network.setOnline(false));

  expect(screen.getByText('Keep your hips forward.')).toBeOnTheScreen();
  expect(screen.getByText(/The video needs a connection/)).toBeOnTheScreen();
});

test('unusual Markdown and a diagram that cannot be parsed leave the text readable', async () => {
  await renderLesson({
    body: '**Unclosed <b>tag ![photo](x.png)\n\n| A | B |\n|---|---|\n| 1 | 2 |\n\n`code`\n\n- a\n  1. b\n\nThe end.',
    diagram: { svg: '<svg viewBox="0 0 1 1"><g></svg>', description: '' },
  });

  expect(screen.getByText('The end.')).toBeOnTheScreen();
});

test('a withdrawn lesson leads to the others', async () => {
  const { destinations } = await renderLesson({ id: 'another' });

  await pressButton('See all lessons');

  expect(destinations).toEqual([{ name: 'Learn' }]);
});
