import { buildHealthDay, buildHealthSyncRecords } from '../../../test/builders/health';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const days = [
  buildHealthDay(),
  buildHealthDay({ date: '2027-01-12', steps: 5230, calories: 188, minHr: 54, maxHr: 104 }),
  buildHealthDay({ date: '2027-01-11', steps: 11875, calories: 592, minHr: 51, maxHr: 158 }),
  { date: '2027-01-10', steps: 14260 },
];

function buildRecords(overrides) {
  return buildHealthSyncRecords({ 'GET /health-samples/days': { items: days }, ...overrides });
}

function connect({ pressControl }) {
  return pressControl('Connect');
}

const healthStates = [
  { name: 'health-sync' },
  { name: 'health-sync-connected', records: buildRecords(), play: connect },
  { name: 'health-sync-empty', play: connect },
  {
    name: 'health-sync-running',
    records: buildHealthSyncRecords({ 'GET /workouts': PENDING }),
    play: connect,
  },
  {
    name: 'health-sync-failed',
    records: buildRecords({ 'GET /workouts': buildErrorRecord(429, 'rate_limited') }),
    play: connect,
  },
  {
    name: 'health-sync-denied',
    prepare: ({ health }) => health.setAnswer('denied'),
    play: connect,
  },
  {
    name: 'health-sync-revoked',
    records: buildRecords(),
    async play(tools) {
      await connect(tools);
      tools.services.health.setPermission('denied');
      await tools.pressControl('Sync now');
    },
  },
  {
    name: 'health-sync-deletion',
    records: buildRecords(),
    play: ({ pressControl }) => pressControl('Delete imported data'),
  },
  {
    name: 'health-sync-unavailable',
    prepare: ({ health }) => health.setAvailability('unavailable'),
  },
  { name: 'health-sync-outdated', prepare: ({ health }) => health.setAvailability('needsUpdate') },
];

/** @type {import('../playTools').GalleryState[]} */
export const states = healthStates.map(state => ({
  screen: 'HealthSync',
  records: buildHealthSyncRecords(),
  ...state,
}));
