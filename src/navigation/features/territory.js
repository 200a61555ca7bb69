import { AlertsOverlay } from '../../screens/Alerts/AlertsOverlay';
import { AlertsScreen } from '../../screens/Alerts/AlertsScreen';
import { FadeRemindersOverlay } from '../../screens/TerritoryMap/FadeRemindersOverlay';
import { TerritoryMapScreen } from '../../screens/TerritoryMap/TerritoryMapScreen';

/** @type {import('./index').Feature} */
export const territoryFeature = {
  screens: {
    TerritoryMap: { component: TerritoryMapScreen, path: 'map/:h3Index?' },
    Alerts: { component: AlertsScreen, path: 'alerts' },
  },
  overlays: [AlertsOverlay, FadeRemindersOverlay],
};
