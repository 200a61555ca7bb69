import {
  buildPastSeason,
  buildRanking,
  buildRankingEntries,
  LONG_NAME,
  VIEWER,
} from '../../../test/builders/community';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const friendsRanking = buildRanking({
  standing: { runner: VIEWER, rank: 2, points: 615, cellCount: 47, pointsToNextRank: 574 },
  items: buildRankingEntries([
    [LONG_NAME, 1188],
    ['Marta', 615],
  ]),
});
const pastRanking = buildRanking({
  season: { month: '2026-12', daysLeft: 0 },
  standing: { runner: VIEWER, rank: 12, points: 615, cellCount: 47 },
});

export const defaultRecords = {
  'GET /ranking': ({ params }) => {
    if (params.month) {
      return pastRanking;
    }
    return params.scope === 'friends' ? friendsRanking : buildRanking();
  },
  'GET /seasons': {
    items: [buildPastSeason({ rank: 12, points: 615 }), buildPastSeason({ month: '2026-11' })],
  },
};

export const states = [
  { name: 'ranking' },
  { name: 'ranking-friends', play: ({ pressControl }) => pressControl('Friends') },
  { name: 'ranking-seasons', play: ({ pressControl }) => pressControl('Past seasons') },
  {
    name: 'ranking-no-seasons',
    records: { 'GET /seasons': { items: [] } },
    play: ({ pressControl }) => pressControl('Past seasons'),
  },
  {
    name: 'ranking-seasons-error',
    records: { 'GET /seasons': buildErrorRecord() },
    play: ({ pressControl }) => pressControl('Past seasons'),
  },
  { name: 'ranking-past', params: { month: '2026-12' } },
  {
    name: 'ranking-empty',
    records: {
      'GET /ranking': buildRanking({
        season: { regionName: 'Nordrhein-Westfalen', daysLeft: 1 },
        standing: { runner: VIEWER, points: 0, cellCount: 0 },
        items: [],
      }),
    },
  },
  {
    name: 'ranking-offline',
    async play({ scrollToText, services }) {
      await scrollToText('Map');
      services.network.setOnline(false);
    },
  },
  { name: 'ranking-loading', records: { 'GET /ranking': PENDING } },
  { name: 'ranking-error', records: { 'GET /ranking': buildErrorRecord() } },
].map(state => ({ screen: 'Ranking', ...state }));
