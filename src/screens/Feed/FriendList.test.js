import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildFriendList, buildRelatedRunner, buildRunner } from '../../../test/builders/community';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { FeedScreen } from './FeedScreen';

const ADD_ROUTE = 'PUT /friends/{userId}';
const REMOVE_ROUTE = 'DELETE /friends/{userId}';

async function renderFriends(items, records) {
  const environment = await renderScreen(FeedScreen, {
    params: { view: 'friends' },
    records: {
      'GET /feed': { items: [] },
      'GET /friends': buildFriendList(items),
      [REMOVE_ROUTE]: null,
      ...records,
    },
  });
  await screen.findByText(/^(No friends yet|\d+ friends?)$/);
  return environment;
}

test('sends a request to a runner found by name', async () => {
  const sentRequest = buildRelatedRunner('Noor', 'requestSent');
  const { api } = await renderFriends([], {
    'GET /runners': { items: [buildRelatedRunner('Noor', 'none')] },
    [ADD_ROUTE]: sentRequest,
  });
  fireEvent.changeText(screen.getByLabelText('Search runners by name'), ' no ');
  await screen.findByRole('button', { name: 'Add Noor as a friend' });
  api.setRecord('GET /runners', { items: [sentRequest] });

  await pressButton('Add Noor as a friend');

  await screen.findByRole('button', { name: 'Cancel request to Noor' });
  expect(api.getRequests('GET /runners')[0].params).toEqual({ query: 'no' });
});

test('moves an accepted request to the friends', async () => {
  const friend = buildRelatedRunner('Noor', 'friend');
  const { api } = await renderFriends([buildRelatedRunner('Noor', 'requestReceived')], {
    [ADD_ROUTE]: friend,
  });
  api.setRecord('GET /friends', buildFriendList([friend]));

  await pressButton('Accept Noor');

  expect(await screen.findByRole('heading', { name: 'Your friends' })).toBeOnTheScreen();
});

test.each([
  ['requestReceived', ['Decline Noor']],
  ['requestSent', ['Cancel request to Noor']],
  ['friend', ['Friends with Noor. Remove', 'Remove friend']],
])('ends the relationship %s', async (relationship, buttonNames) => {
  const { api } = await renderFriends([buildRelatedRunner('Noor', relationship)]);
  api.setRecord('GET /friends', buildFriendList([]));

  for (const name of buttonNames) {
    await pressButton(name);
  }

  await screen.findByText('Better with company');
  expect(api.getRequests(REMOVE_ROUTE).map(request => request.path)).toEqual([
    `/friends/${buildRunner('Noor').id}`,
  ]);
});

test('says why a request could not be accepted', async () => {
  await renderFriends([buildRelatedRunner('Noor', 'requestReceived')], {
    [ADD_ROUTE]: buildErrorRecord(404, 'not_found'),
  });

  await pressButton('Accept Noor');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('invites a friend with the runner’s own name', async () => {
  const { services } = await renderFriends([]);

  await pressButton('Invite a friend');

  expect(services.share.sharedItems[0].text).toContain('Search for Marta');
});
