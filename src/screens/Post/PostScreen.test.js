import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildErrorRecord, PENDING } from '../../../dev/api/memoryApi';
import {
  buildComment,
  buildId,
  buildOwnPost,
  buildPost,
  VIEWER,
} from '../../../test/builders/community';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PostScreen } from './PostScreen';

const COMMENTS_ROUTE = 'GET /posts/{postId}/comments';
const CREATE_ROUTE = 'POST /posts/{postId}/comments';
const rateLimited = buildErrorRecord(429, 'rate_limited');

function renderPost(records) {
  return renderScreen(PostScreen, {
    params: { postId: buildPost().id },
    records: {
      'GET /posts/{postId}': buildPost({ commentCount: 1 }),
      [COMMENTS_ROUTE]: { items: [buildComment()] },
      ...records,
    },
  });
}

async function sendComment(text) {
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), text);
  await pressButton('Send comment');
}

test('shows a comment before the server answers', async () => {
  await renderPost({ [CREATE_ROUTE]: PENDING });

  await sendComment(' Bravo ');

  expect(await screen.findByText('Bravo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Comment, 2 comments' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('moves a failed comment back into the input', async () => {
  await renderPost({ [CREATE_ROUTE]: rateLimited });

  await sendComment('Bravo');

  await screen.findByDisplayValue('Bravo');
  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.queryByText('Bravo')).toBeNull();
  expect(screen.getByRole('button', { name: 'Comment, 1 comment' })).toBeOnTheScreen();
});

test('sends a failed comment again under the same id', async () => {
  const { api } = await renderPost({ [CREATE_ROUTE]: rateLimited });
  await sendComment('Bravo');
  await screen.findByDisplayValue('Bravo');

  await pressButton('Send comment');

  await screen.findByDisplayValue('Bravo');
  const [first, second] = api.getRequests(CREATE_ROUTE);
  expect(second.body).toEqual(first.body);
});

test('shows a new comment once when its page arrives later', async () => {
  const laterComments = [buildComment({ id: buildId(501), text: 'Earlier' })];
  await renderPost({
    [COMMENTS_ROUTE]: ({ params }) =>
      params.cursor ? { items: laterComments } : { items: [buildComment()], nextCursor: 'second' },
    [CREATE_ROUTE]: ({ body }) => {
      laterComments.push(buildComment({ ...body, author: VIEWER, isOwn: true }));
      return laterComments.at(-1);
    },
  });
  await sendComment('Bravo');
  await waitFor(() => expect(laterComments).toHaveLength(2));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await screen.findByText('Earlier');
  expect(screen.getAllByText('Bravo')).toHaveLength(1);
});

test('does not send a comment above the limit', async () => {
  await renderPost();

  fireEvent.changeText(await screen.findByLabelText('Add a comment'), '🏃'.repeat(501));

  expect(screen.getByText('Remove 1 character.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('lets the post’s author delete another runner’s comment', async () => {
  await renderPost({ 'GET /posts/{postId}': buildOwnPost(), 'DELETE /comments/{commentId}': null });
  await pressButton('Options for the comment by Duarte');

  await pressButton('Delete comment');

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});

test('blocks an anonymous commenter through the comment', async () => {
  const comment = buildComment({ author: undefined });
  const { api } = await renderPost({
    [COMMENTS_ROUTE]: { items: [comment] },
    'POST /blocks': null,
  });
  await pressButton('Options for the comment by A runner');
  await pressButton('Block this runner');

  await pressButton('Block');

  await screen.findByText('Blocked this runner');
  expect(api.getRequests('POST /blocks')[0].body).toEqual({ commentId: comment.id });
});

test('explains a post that is no longer shared', async () => {
  await renderPost({ 'GET /posts/{postId}': buildErrorRecord(404, 'not_found') });

  expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
});
