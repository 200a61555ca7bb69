import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { buildErrorRecord } from '../../dev/api/memoryApi';
import {
  buildOwnPost,
  buildPostDraft,
  buildSharedRoute,
  buildSharedWorkout,
} from '../../test/builders/community';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { PostComposer } from './PostComposer';

const DRAFT_ROUTE = 'GET /post-drafts/{subject}/{subjectId}';
const workoutId = buildSharedWorkout().id;

function renderComposer(records) {
  return renderScreen(() => <PostComposer workoutId={workoutId} />, {
    records: { [DRAFT_ROUTE]: buildPostDraft(), 'PUT /posts': buildOwnPost(), ...records },
  });
}

async function typeCaption(text) {
  await pressButton('Post to feed');
  fireEvent.changeText(await screen.findByLabelText('Caption'), text);
}

test('posts for friends by default', async () => {
  const { api } = await renderComposer();
  await typeCaption('Windy');
  api.setRecord(DRAFT_ROUTE, buildPostDraft({ post: buildOwnPost() }));

  await pressButton('Post');

  await screen.findByText('Posted for friends');
  expect(api.getRequests('PUT /posts')[0].body).toEqual({
    subject: 'workout',
    subjectId: workoutId,
    text: 'Windy',
    visibility: 'friends',
  });
});

test('changes the audience of a post and keeps its text', async () => {
  const { api } = await renderComposer({
    [DRAFT_ROUTE]: buildPostDraft({ post: buildOwnPost({ text: 'Windy' }) }),
  });
  await pressButton('Edit post');

  fireEvent.press(await screen.findByRole('radio', { name: 'Only me' }));
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Caption')).not.toBeOnTheScreen());
  expect(api.getRequests('PUT /posts')[0].body).toMatchObject({
    text: 'Windy',
    visibility: 'private',
  });
});

test('offers only the audiences that the server allows', async () => {
  await renderComposer({
    [DRAFT_ROUTE]: buildPostDraft({ allowedVisibilities: ['friends', 'private'] }),
  });

  await typeCaption('');

  expect(screen.queryByRole('radio', { name: 'Everyone' })).toBeNull();
});

test('counts an emoji of several code points as one character', async () => {
  await renderComposer();

  await typeCaption('🏃🏽‍♀️'.repeat(280));

  expect(screen.getByText('280 of 280 characters')).toBeOnTheScreen();
});

test('refuses a caption above the limit', async () => {
  await renderComposer();

  await typeCaption('a'.repeat(282));

  expect(screen.getByText('Remove 2 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('keeps the caption and shows the cause when posting fails', async () => {
  await renderComposer({ 'PUT /posts': buildErrorRecord(429, 'rate_limited') });
  await typeCaption('Windy');

  await pressButton('Post');

  await screen.findByText(/Too many tries/);
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Windy');
});

test('keeps the caption when the sheet is closed and opened again', async () => {
  await renderComposer();
  await typeCaption('Windy');

  await pressButton('Close');
  await pressButton('Post to feed');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Windy');
});

test('deletes a post after asking', async () => {
  const { api } = await renderComposer({
    [DRAFT_ROUTE]: buildPostDraft({ post: buildOwnPost() }),
    'DELETE /posts/{postId}': null,
  });
  await pressButton('Delete post');
  api.setRecord(DRAFT_ROUTE, buildPostDraft());

  await pressButton('Delete post');

  await screen.findByText('It stays private until you post it.');
  expect(api.getRequests('DELETE /posts/{postId}')).toHaveLength(1);
});

test('hands the picture to the share sheet', async () => {
  const workout = buildSharedWorkout(buildSharedRoute());
  const { services } = await renderComposer({ [DRAFT_ROUTE]: buildPostDraft({ workout }) });
  await pressButton('Share picture');
  // Only the native view can rasterize.
  screen.getByRole('img').findByType(Svg).instance.toDataURL = callback => callback('cG5n');

  await pressButton('Share');

  await waitFor(() =>
    expect(services.share.sharedItems).toEqual([
      { kind: 'image', name: 'stridehold-workout.png', pngBase64: 'cG5n' },
    ]),
  );
});
