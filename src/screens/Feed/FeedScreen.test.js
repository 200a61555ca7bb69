import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildErrorRecord, PENDING } from '../../../dev/api/memoryApi';
import { buildFriendList, buildId, buildPost, buildRunner } from '../../../test/builders/community';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { FeedScreen } from './FeedScreen';

const LIKE_ROUTE = 'PUT /posts/{postId}/like';
const VIEWPORT = { width: 390, height: 800 };
const POST_HEIGHT = 250;

function renderFeed(records) {
  return renderScreen(FeedScreen, {
    records: {
      'GET /feed': { items: [buildPost()] },
      'GET /friends': buildFriendList([]),
      ...records,
    },
  });
}

function buildNumberedPosts(count, firstNumber = 1) {
  return Array.from({ length: count }, (_, index) =>
    buildPost({ id: buildId(firstNumber + index), text: `Post ${firstNumber + index}` }),
  );
}

test('shows markup in a post as text', async () => {
  await renderFeed({ 'GET /feed': { items: [buildPost({ text: '<b>{{name}}</b> **fast**' })] } });

  expect(await screen.findByText('<b>{{name}}</b> **fast**')).toBeOnTheScreen();
});

test('shows a like before the server answers', async () => {
  await renderFeed({ [LIKE_ROUTE]: PENDING });

  await pressButton('Like, 12 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 13 likes' })).toBeOnTheScreen();
});

test('takes a like back when the request fails', async () => {
  await renderFeed({ [LIKE_ROUTE]: buildErrorRecord(429, 'rate_limited') });

  await pressButton('Like, 12 likes');

  await screen.findByText(/Too many tries/);
  expect(screen.getByRole('button', { name: 'Like, 12 likes' })).toBeOnTheScreen();
});

test('opens a post from its comment button', async () => {
  const { destinations } = await renderFeed();

  await pressButton('Comment, 3 comments');

  expect(destinations).toEqual([{ name: 'Post', params: { postId: buildPost().id } }]);
});

test('loads the next page at the end of the list', async () => {
  await renderFeed({
    'GET /feed': ({ params }) =>
      params.cursor === 'second'
        ? { items: buildNumberedPosts(1, 2) }
        : { items: buildNumberedPosts(1), nextCursor: 'second' },
  });
  await screen.findByText('Post 1');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Post 2')).toBeOnTheScreen();
});

test('mounts only the posts near the screen out of 1,000', async () => {
  await renderFeed({ 'GET /feed': { items: buildNumberedPosts(1000) } });
  const layout = { x: 0, y: 0, width: VIEWPORT.width, height: POST_HEIGHT };
  (await screen.findAllByText(/^Post \d+$/)).forEach((post, index) => {
    fireEvent(post, 'layout', { nativeEvent: { layout: { ...layout, y: index * POST_HEIGHT } } });
  });
  const scrollView = screen.UNSAFE_getByType('RCTScrollView');
  const contentSize = { width: VIEWPORT.width, height: 1000 * POST_HEIGHT };

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { y: 500 * POST_HEIGHT },
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });

  await screen.findByText('Post 501');
  expect(screen.getAllByText(/^Post \d+$/).length).toBeLessThan(40);
});

test('keeps cached posts under the offline banner', async () => {
  const { services } = await renderFeed();
  await screen.findByText(buildPost().text);

  act(() => services.network.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText(buildPost().text)).toBeOnTheScreen();
});

test('leads from an empty feed to the friend search', async () => {
  await renderFeed({ 'GET /feed': { items: [] } });

  await pressButton('Find friends');

  expect(await screen.findByLabelText('Search runners by name')).toBeOnTheScreen();
});

test('reports a post with the chosen reason', async () => {
  const { api } = await renderFeed({ 'POST /reports': null });
  await pressButton('Options for the post by Inês');
  await pressButton('Report post');
  fireEvent.press(screen.getByRole('radio', { name: 'Cheating' }));

  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    subject: 'post',
    subjectId: buildPost().id,
    reason: 'cheating',
  });
});

test('removes the posts of a blocked runner', async () => {
  const { api } = await renderFeed({ 'POST /blocks': null });
  await pressButton('Options for the post by Inês');
  await pressButton('Block Inês');
  api.setRecord('GET /feed', { items: [] });

  await pressButton('Block');

  await waitFor(() => expect(screen.queryByText(buildPost().text)).not.toBeOnTheScreen());
  expect(api.getRequests('POST /blocks')[0].body).toEqual({ userId: buildRunner().id });
});
