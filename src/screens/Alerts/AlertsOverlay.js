import { useEffect } from 'react';

import { showToast } from '../../components/toast';
import { useOpenScreen } from '../../components/useOpenScreen';
import {
  catchUpOnAlerts,
  deliverAlerts,
  refreshInBackground,
} from '../../data/alerts/alertDelivery';
import { useMarkAlertsReadMutation } from '../../data/api/alerts';
import { selectUserId } from '../../data/authSlice';
import { getAppStore } from '../../data/store';
import { describeAlert } from '../../format/alert';
import { useServices } from '../../services/ServicesContext';

/** Connects to the push service and returns the function that disconnects. */
function connectPush(services) {
  const { crashReports, permissions, push } = services;
  const { authSession } = getAppStore(services);
  let registeredToken = null;
  let isConnected = true;

  function registerCurrentToken() {
    const token = authSession.getTokens()?.accessToken;
    if (isConnected && token && token !== registeredToken) {
      registeredToken = token;
      push.register(token);
    }
  }

  async function handleAlert(alert) {
    const notifiedAlerts = await deliverAlerts(services, [alert]);
    if (notifiedAlerts.length > 0 && (await permissions.getStatus('notifications')) !== 'granted') {
      showToast(describeAlert(alert).title, 'info');
    }
  }

  // The request renews an expired token, which the connection then needs.
  async function handleCatchUp() {
    await catchUpOnAlerts(services);
    registerCurrentToken();
  }

  const subscriptions = [
    push.onAlert(alert => handleAlert(alert).catch(crashReports.recordError)),
    push.onCatchUp(() => handleCatchUp().catch(crashReports.recordError)),
  ];
  registerCurrentToken();
  return () => {
    isConnected = false;
    subscriptions.forEach(unsubscribe => unsubscribe());
    push.unregister();
  };
}

function startBackgroundFetch(services) {
  const { backgroundFetch, crashReports, notifications } = services;
  const { store } = getAppStore(services);
  const userId = selectUserId(store.getState());
  backgroundFetch.start(() => refreshInBackground(services)).catch(crashReports.recordError);
  return () => {
    // Android also unmounts the app when its activity closes; reminders must outlive that.
    if (selectUserId(store.getState()) !== userId) {
      backgroundFetch.stop().catch(crashReports.recordError);
      notifications.cancelAll().catch(crashReports.recordError);
    }
  };
}

/** Receives alerts while the user is signed in, and opens the target of a tapped notification. */
export function AlertsOverlay() {
  const services = useServices();
  const openScreen = useOpenScreen();
  const [markAlertsRead] = useMarkAlertsReadMutation();

  useEffect(() => connectPush(services), [services]);
  useEffect(() => startBackgroundFetch(services), [services]);
  useEffect(
    () =>
      services.notifications.onPress(({ screen, params, alertId }) => {
        openScreen(screen, params);
        if (alertId) {
          markAlertsRead({ alertSelection: { alertIds: [alertId] } });
        }
      }),
    [services, openScreen, markAlertsRead],
  );

  return null;
}
