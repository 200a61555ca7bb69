// Turns alerts, pushed or fetched, into fresh screens and at most one notification each.
import { describeAlert } from '../../format/alert';
import { selectUserId } from '../authSlice';
import { baseApi } from '../baseApi';
import { generatedApi } from '../generated/endpoints';
import { getAppStore } from '../store';
import { scheduleFadeReminders } from './fadeReminders';

const STORAGE_KEY = 'deliveredAlerts';
const STORAGE_VERSION = 1;
const MAX_STORED_ID_COUNT = 200;
// A long absence or a new phone must not fill the notification shade.
const MAX_NOTIFICATION_COUNT = 3;
const MAX_NOTIFICATION_AGE_MS = 24 * 3_600_000;

// Faded cells have no setting: they can fade at night, and a reminder has already warned of it.
const KINDS = {
  invasion: { setting: 'hasInvasionAlerts', tags: ['Territory'] },
  cellsFaded: { tags: ['Territory'] },
  friendRequest: { setting: 'hasSocialAlerts', tags: ['Friends'] },
  friendAccepted: { setting: 'hasSocialAlerts', tags: ['Friends', 'Feed'] },
  like: { setting: 'hasSocialAlerts', tags: ['Feed'] },
  comment: { setting: 'hasSocialAlerts', tags: ['Feed'] },
  seasonResult: { setting: 'hasSocialAlerts', tags: ['Ranking', 'Badges'] },
};

const lastDeliveryByServices = new WeakMap();

function fetchData(store, endpointName, queryArg, { forceRefetch = true } = {}) {
  const endpoint = generatedApi.endpoints[endpointName];
  return store.dispatch(endpoint.initiate(queryArg, { subscribe: false, forceRefetch }));
}

/** Returns the alerts that this phone has not handled, and records them as handled. */
async function claimNewAlerts(storage, alerts) {
  const storedIds = JSON.parse(await storage.getItem(STORAGE_KEY))?.ids ?? [];
  const newAlerts = alerts.filter(alert => !storedIds.includes(alert.id));
  const ids = [...newAlerts.map(alert => alert.id), ...storedIds].slice(0, MAX_STORED_ID_COUNT);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, ids }));
  return newAlerts;
}

async function notifyNewAlerts(services, alerts) {
  const { store } = getAppStore(services);
  const { data: user } = await fetchData(store, 'getMe', undefined, { forceRefetch: false });
  if (!user) {
    return [];
  }
  const newAlerts = await claimNewAlerts(services.storage, alerts);
  if (newAlerts.length > 0) {
    const tags = newAlerts.flatMap(alert => KINDS[alert.kind]?.tags ?? []);
    store.dispatch(baseApi.util.invalidateTags(['Alerts', ...tags]));
  }

  const notifiedAlerts = newAlerts
    .filter(alert => user.settings[KINDS[alert.kind]?.setting])
    .filter(alert => services.clock.now() - Date.parse(alert.createdAt) < MAX_NOTIFICATION_AGE_MS)
    .slice(0, MAX_NOTIFICATION_COUNT);
  for (const alert of notifiedAlerts) {
    const { title, body, target } = describeAlert(alert);
    await services.notifications.show('alerts', {
      id: alert.id,
      title,
      body,
      target: { ...target, alertId: alert.id },
    });
  }
  return notifiedAlerts;
}

/**
 * Handles alerts, newest first, and resolves to those that caused a notification. The server can
 * send an alert more than once, so deliveries run one after another.
 * @param {import('../../services/ServicesContext').Services} services
 * @param {import('../generated/schema').Alert[]} alerts
 */
export function deliverAlerts(services, alerts) {
  const deliver = () => notifyNewAlerts(services, alerts);
  const previousDelivery = lastDeliveryByServices.get(services) ?? Promise.resolve();
  const delivery = previousDelivery.then(deliver, deliver);
  lastDeliveryByServices.set(services, delivery);
  return delivery;
}

/** Fetches and delivers the unread alerts. After a failed request the next catch-up has them. */
export async function catchUpOnAlerts(services) {
  const { store } = getAppStore(services);
  const { data, isSuccess } = await fetchData(store, 'listAlerts', { isUnreadOnly: true });
  if (isSuccess) {
    await deliverAlerts(services, data.items);
  }
}

/** The background task: it needs no mounted screen. */
export async function refreshInBackground(services) {
  const { store, restoration } = getAppStore(services);
  await restoration;
  if (!selectUserId(store.getState())) {
    return;
  }
  const { data: user } = await fetchData(store, 'getMe');
  await catchUpOnAlerts(services);
  const { data: territory } = await fetchData(store, 'getTerritory');
  if (user && territory) {
    await scheduleFadeReminders(services.notifications, territory, user.settings.hasDecayReminders);
  }
}
