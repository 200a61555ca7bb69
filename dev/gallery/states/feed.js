import {
  buildBadge,
  buildBlock,
  buildComment,
  buildEarnedProgress,
  buildFriendList,
  buildId,
  buildOwnPost,
  buildPost,
  buildPostDraft,
  buildRelatedRunner,
  buildRunner,
  buildRunnerProfile,
  buildSharedRoute,
  buildSharedWorkout,
  buildStrangerProfile,
  LONG_NAME,
  VIEWER,
} from '../../../test/builders/community';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const run = buildSharedWorkout(buildSharedRoute());
const earnBadge = overrides => buildEarnedProgress(buildBadge(overrides)).badge;
const runPost = buildPost({ workout: run, isLiked: true });
const ownPost = buildOwnPost({ id: buildId(4), workout: run, text: 'Negative split, finally.' });
const posts = [
  runPost,
  buildPost({
    id: buildId(2),
    author: buildRunner('Duarte'),
    text: '',
    workout: undefined,
    badge: earnBadge(),
    commentCount: 0,
  }),
  buildPost({
    id: buildId(3),
    author: buildRunner(LONG_NAME),
    text: 'Legs like jelly 🦵',
    workout: buildSharedWorkout({
      type: 'strength',
      distanceM: 0,
      durationSec: 1500,
      capturedCellCount: 0,
      setCount: 14,
    }),
  }),
  ownPost,
];
const comments = [
  buildComment(),
  buildComment({
    id: buildId(501),
    author: VIEWER,
    isOwn: true,
    text: 'I’m coming for those cells on Sunday.',
  }),
  buildComment({ id: buildId(502), author: undefined, text: 'Great pace!' }),
];
const profileBadges = [
  earnBadge(),
  earnBadge({
    code: 'top',
    title: 'Top 10',
    category: 'season',
    emblem: 'trophy',
    hue: 43,
    month: '2026-12',
  }),
  earnBadge({
    code: 'crown',
    title: 'Conqueror',
    category: 'territory',
    emblem: 'crown',
    hue: 330,
    month: undefined,
  }),
  earnBadge({ code: 'leaf', title: 'Leaf Chaser', emblem: 'leaf', hue: 24, month: '2026-10' }),
];

export const defaultRecords = {
  'GET /feed': { items: posts },
  'GET /friends': buildFriendList([
    buildRelatedRunner('Noor', 'requestReceived'),
    buildRelatedRunner('kenji.k', 'requestSent'),
    ...['Duarte', 'Inês', LONG_NAME].map(name => buildRelatedRunner(name, 'friend')),
  ]),
  'GET /runners': {
    items: [
      buildRelatedRunner('Inês', 'friend'),
      buildRelatedRunner('Ingrid', 'none'),
      buildRelatedRunner(LONG_NAME, 'requestReceived'),
    ],
  },
  'GET /runners/{userId}': buildRunnerProfile({ badges: profileBadges }),
  'GET /runners/{userId}/posts': { items: [runPost] },
  'GET /posts/{postId}': runPost,
  'GET /posts/{postId}/comments': { items: comments },
  'GET /post-drafts/{subject}/{subjectId}': buildPostDraft({ workout: run }),
  'GET /blocks': {
    items: [
      buildBlock(),
      buildBlock({ id: buildId(701), runner: buildRunner(LONG_NAME) }),
      buildBlock({ id: buildId(702), runner: undefined }),
    ],
  },
};

function pressControls(...names) {
  return async ({ pressControl }) => {
    for (const name of names) {
      await pressControl(name);
    }
  };
}

const goOffline = ({ services }) => services.network.setOnline(false);
const searchRunners = ({ fillField }) => fillField('Search runners', 'in');
const notFound = buildErrorRecord(404, 'not_found');
const noItems = { items: [] };
const ownPostRecords = {
  'GET /feed': { items: [ownPost] },
  'GET /post-drafts/{subject}/{subjectId}': buildPostDraft({ workout: run, post: ownPost }),
};

const feedStates = [
  { name: 'feed' },
  { name: 'feed-empty', records: { 'GET /feed': noItems, 'GET /friends': buildFriendList([]) } },
  { name: 'feed-loading', records: { 'GET /feed': PENDING } },
  { name: 'feed-error', records: { 'GET /feed': buildErrorRecord() } },
  {
    name: 'feed-offline',
    async play({ scrollToText, services }) {
      await scrollToText('3 friends');
      services.network.setOnline(false);
    },
  },
  { name: 'feed-menu', play: pressControls('Options for the post by Inês') },
  {
    name: 'feed-report',
    play: pressControls('Options for the post by Inês', 'Report post', 'Spam'),
  },
  { name: 'feed-block', play: pressControls(`Options for the post by ${LONG_NAME}`, 'Block') },
  { name: 'feed-own-menu', records: ownPostRecords, play: pressControls('Options') },
  { name: 'feed-own-edit', records: ownPostRecords, play: pressControls('Options', 'Edit post') },
  {
    name: 'feed-own-picture',
    records: ownPostRecords,
    play: pressControls('Options', 'Share picture'),
  },
  {
    name: 'feed-own-delete',
    records: ownPostRecords,
    play: pressControls('Options', 'Delete post'),
  },
];

const friendStates = [
  { name: 'friends' },
  { name: 'friends-empty', records: { 'GET /friends': buildFriendList([]) } },
  { name: 'friends-loading', records: { 'GET /friends': PENDING } },
  { name: 'friends-error', records: { 'GET /friends': buildErrorRecord() } },
  { name: 'friends-offline', play: goOffline },
  { name: 'friends-remove', play: pressControls('Friends with Duarte') },
  {
    name: 'friends-search',
    async play(tools) {
      await searchRunners(tools);
      await tools.scrollToText('Ingrid');
    },
  },
  {
    name: 'friends-no-match',
    records: { 'GET /runners': noItems },
    async play(tools) {
      await searchRunners(tools);
      await tools.scrollToText('No runner found');
    },
  },
];

const postStates = [
  { name: 'post' },
  { name: 'post-comments', play: ({ scrollToText }) => scrollToText('Great pace') },
  {
    name: 'post-no-comments',
    records: { 'GET /posts/{postId}': posts[1], 'GET /posts/{postId}/comments': noItems },
  },
  {
    name: 'post-comment-failed',
    records: { 'POST /posts/{postId}/comments': buildErrorRecord(429, 'rate_limited') },
    async play({ fillField, pressControl }) {
      await fillField('Add a comment', 'See you on the bridge');
      await pressControl('Send comment');
    },
  },
  { name: 'post-loading', records: { 'GET /feed': PENDING, 'GET /posts/{postId}': PENDING } },
  { name: 'post-gone', records: { 'GET /posts/{postId}': notFound } },
  {
    name: 'post-error',
    records: { 'GET /feed': PENDING, 'GET /posts/{postId}': buildErrorRecord() },
  },
  {
    name: 'post-comments-error',
    records: {
      'GET /posts/{postId}': posts[1],
      'GET /posts/{postId}/comments': buildErrorRecord(),
    },
  },
  { name: 'post-offline', play: goOffline },
];

const profileStates = [
  { name: 'runner-friend' },
  {
    name: 'runner-stranger',
    records: {
      'GET /runners/{userId}': buildStrangerProfile({ runner: buildRunner(LONG_NAME) }),
      'GET /runners/{userId}/posts': noItems,
    },
  },
  {
    name: 'runner-request',
    records: { 'GET /runners/{userId}': buildStrangerProfile({ relationship: 'requestReceived' }) },
  },
  { name: 'runner-loading', records: { 'GET /runners/{userId}': PENDING } },
  { name: 'runner-gone', records: { 'GET /runners/{userId}': notFound } },
  { name: 'runner-error', records: { 'GET /runners/{userId}': buildErrorRecord() } },
  { name: 'runner-offline', play: goOffline },
];

const blockStates = [
  { name: 'blocked' },
  { name: 'blocked-empty', records: { 'GET /blocks': noItems } },
  { name: 'blocked-loading', records: { 'GET /blocks': PENDING } },
  { name: 'blocked-error', records: { 'GET /blocks': buildErrorRecord() } },
  { name: 'blocked-offline', play: goOffline },
];

export const states = [
  ...feedStates.map(state => ({ screen: 'Feed', ...state })),
  ...friendStates.map(state => ({ screen: 'Feed', params: { view: 'friends' }, ...state })),
  ...postStates.map(state => ({ screen: 'Post', params: { postId: runPost.id }, ...state })),
  ...profileStates.map(state => ({
    screen: 'RunnerProfile',
    params: { userId: runPost.author.id },
    ...state,
  })),
  ...blockStates.map(state => ({ screen: 'BlockedUsers', ...state })),
];
