// The entry of a phone debug build with DEBUG_ENTRY=dev/phone/index: the native services, with
// stand-ins for the store and for location, controlled from React Native's Dev Menu.
import 'react-native-get-random-values';

import { DevSettings } from 'react-native';

import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/native';
import { createStandInBilling, STORE_ANSWERS } from '../standIns/billing';
import { DEMO_ROUTES, DEMO_START } from '../standIns/demoRoutes';
import { createStandInPermissions } from '../standIns/device';
import { createStandInHealth } from '../standIns/health';
import { createStandInLocation } from '../standIns/location';

const nativeServices = createNativeServices();
const billing = createStandInBilling();
const location = createStandInLocation({
  clock: nativeServices.clock,
  permissions: createStandInPermissions(),
  health: createStandInHealth(),
});

location.standAt(DEMO_START);
for (const [name, buildTrack] of Object.entries(DEMO_ROUTES)) {
  DevSettings.addMenuItem(`Replay: ${name}`, () => location.replay(buildTrack()));
}
DevSettings.addMenuItem('Replay: stand at the start', () => location.standAt(DEMO_START));
for (const answer of STORE_ANSWERS) {
  DevSettings.addMenuItem(`Store: ${answer}`, () => billing.setAnswer(answer));
}

registerApp({ ...nativeServices, billing, location });
