import {
  AT_RISK_CELLS,
  buildAggregatedViewport,
  buildCellDetail,
  buildEmptyTerritory,
  buildKeepAlive,
  buildLostCells,
  buildNoKeepAlive,
  buildSafeTerritory,
  buildTerritory,
  buildViewport,
  INVADED_CELLS,
  RIVAL,
  RIVAL_CELLS,
} from '../../../test/builders/territory';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';
import { getCornerCoordinate } from '../../standIns/streetGrid';

export const defaultRecords = {
  'GET /territory': buildTerritory(),
  'GET /territory/keep-alive': buildKeepAlive(),
  'GET /cells': buildViewport(),
};

const NOTHING_TO_SAVE = { 'GET /territory/keep-alive': buildNoKeepAlive() };
const WITH_LOSSES = { 'GET /territory': buildTerritory({ lostCells: buildLostCells() }) };

const buildUnavailableRecords = record => ({
  'GET /territory': record,
  'GET /territory/keep-alive': record,
  'GET /cells': record,
});

function buildCellState(name, cell) {
  return {
    name,
    params: { h3Index: cell.h3Index },
    records: { ...WITH_LOSSES, 'GET /cells/{h3Index}': cell },
  };
}

export const states = [
  { name: 'map' },
  {
    name: 'map-safe',
    records: { ...NOTHING_TO_SAVE, 'GET /territory': buildSafeTerritory() },
    prepare: ({ location }) => location.emitFix(getCornerCoordinate(0, 0)),
  },
  {
    name: 'map-empty',
    records: { ...NOTHING_TO_SAVE, 'GET /territory': buildEmptyTerritory() },
    prepare: ({ location }) => location.emitFix(getCornerCoordinate(0, 0)),
  },
  { name: 'map-at-risk', params: { showAtRisk: true } },
  {
    name: 'map-nothing-at-risk',
    params: { showAtRisk: true },
    records: { ...NOTHING_TO_SAVE, 'GET /territory': buildSafeTerritory() },
  },
  {
    name: 'map-walk',
    records: { 'GET /territory/keep-alive': buildKeepAlive({ kind: 'walk', session: undefined }) },
  },
  {
    name: 'map-free-run',
    records: {
      'GET /territory/keep-alive': buildKeepAlive({ kind: 'freeRun', session: undefined }),
    },
  },
  {
    name: 'map-nearest-cells',
    records: {
      'GET /territory/keep-alive': buildKeepAlive({
        kind: 'nearestCells',
        targets: buildKeepAlive().targets.slice(0, 3),
        session: undefined,
        route: undefined,
      }),
    },
  },
  buildCellState(
    'map-cell-invaded',
    buildCellDetail({
      h3Index: INVADED_CELLS[0],
      owner: { ...RIVAL, displayName: 'Maximiliano Weissman' },
    }),
  ),
  buildCellState(
    'map-cell-anonymous',
    buildCellDetail({ h3Index: RIVAL_CELLS[0], owner: undefined, wasMine: false, daysLeft: 9 }),
  ),
  buildCellState(
    'map-cell-at-risk',
    buildCellDetail({
      h3Index: AT_RISK_CELLS[2],
      ownership: 'mine',
      capturedOn: '2026-12-20',
      daysLeft: 2,
      isAtRisk: true,
      wasMine: false,
    }),
  ),
  { name: 'map-totals', records: WITH_LOSSES, play: ({ pressControl }) => pressControl('24 mine') },
  {
    name: 'map-zoomed-out',
    records: { 'GET /cells': buildAggregatedViewport() },
    async play({ pressControl }) {
      await pressControl('Zoom out');
      await pressControl('Zoom out');
    },
  },
  {
    name: 'map-without-tiles',
    prepare({ config }) {
      config.googleMapsApiKey = '';
    },
  },
  { name: 'map-loading', records: buildUnavailableRecords(PENDING) },
  { name: 'map-error', records: buildUnavailableRecords(buildErrorRecord()) },
  { name: 'map-offline', play: ({ services }) => services.network.setOnline(false) },
  {
    name: 'map-location-denied',
    prepare: ({ permissions }) => permissions.setStatus('location', 'blocked'),
    play: ({ pressControl }) => pressControl('Show where I am'),
  },
].map(state => ({ screen: 'TerritoryMap', ...state }));
