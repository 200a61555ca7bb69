import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import alerts from './en/alerts.json';
import common from './en/common.json';
import community from './en/community.json';
import health from './en/health.json';
import learn from './en/learn.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import plan from './en/plan.json';
import progress from './en/progress.json';
import recording from './en/recording.json';
import session from './en/session.json';
import settings from './en/settings.json';
import territory from './en/territory.json';
import training from './en/training.json';
import workout from './en/workout.json';

const en = {
  account,
  alerts,
  common,
  community,
  health,
  learn,
  onboarding,
  paywall,
  plan,
  progress,
  recording,
  session,
  settings,
  territory,
  training,
  workout,
};

export const NAMESPACES = Object.keys(en);

/** The app's translations. A key that a namespace lacks falls back to the common namespace. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
