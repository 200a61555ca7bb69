import { AT_RISK_CELLS, buildAlert, RIVAL, RIVAL_CELLS } from '../../../test/builders/territory';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const POST_ID = '66666666-6666-4666-8666-666666666666';

function buildReadAlert(number, createdAt, overrides) {
  return buildAlert({ number, createdAt, isRead: true, h3Indexes: [], ...overrides });
}

const ALERTS = [
  buildAlert({ h3Indexes: RIVAL_CELLS.slice(0, 6) }),
  buildReadAlert(2, '2027-01-13T07:10:00Z', {
    kind: 'friendRequest',
    isRead: false,
    actor: { ...RIVAL, displayName: 'Maximiliano Weissman' },
  }),
  buildReadAlert(3, '2027-01-12T19:00:00Z', {
    kind: 'comment',
    postId: POST_ID,
    actor: { ...RIVAL, displayName: 'Tomás' },
  }),
  buildReadAlert(4, '2027-01-11T08:00:00Z', {
    kind: 'cellsFaded',
    actor: undefined,
    h3Indexes: AT_RISK_CELLS.slice(0, 3),
  }),
  buildReadAlert(5, '2027-01-10T08:00:00Z', { kind: 'like', postId: POST_ID }),
  buildReadAlert(6, '2027-01-08T08:00:00Z', { actor: undefined, h3Indexes: [RIVAL_CELLS[9]] }),
  buildReadAlert(7, '2027-01-04T08:00:00Z', { kind: 'friendAccepted' }),
  buildReadAlert(8, '2027-01-01T00:05:00Z', {
    kind: 'seasonResult',
    actor: undefined,
    seasonMonth: '2026-12',
    rank: 7,
  }),
];

export const defaultRecords = {
  'GET /alerts': { items: ALERTS },
  'GET /alerts/unread-count': { unreadCount: 2 },
  'POST /alerts/read': { unreadCount: 0 },
};

export const states = [
  { name: 'alerts' },
  { name: 'alerts-empty', records: { 'GET /alerts': { items: [] } } },
  { name: 'alerts-loading', records: { 'GET /alerts': PENDING } },
  { name: 'alerts-error', records: { 'GET /alerts': buildErrorRecord() } },
  { name: 'alerts-offline', play: ({ services }) => services.network.setOnline(false) },
].map(state => ({ screen: 'Alerts', ...state }));
