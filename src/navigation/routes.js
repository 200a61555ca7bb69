// Sorts the features' screens into the root stack, the tabs and the Territory tab.
import { TAB_NAMES, TERRITORY_SCREEN_NAMES } from '../components/useOpenScreen';
import { FEATURES } from './features';

/** @type {Record<string, import('./features').FeatureScreen>} */
export const SCREENS = Object.assign({}, ...FEATURES.map(feature => feature.screens));

export const STACK_SCREEN_NAMES = Object.keys(SCREENS).filter(
  name => !TAB_NAMES.includes(name) && !TERRITORY_SCREEN_NAMES.includes(name),
);

/** Returns the `screens` of React Navigation's linking configuration. */
export function buildLinkPaths() {
  const selectPaths = names =>
    Object.fromEntries(
      names.filter(name => SCREENS[name]?.path).map(name => [name, SCREENS[name].path]),
    );
  const Territory = { screens: selectPaths(TERRITORY_SCREEN_NAMES) };
  return {
    Tabs: { screens: { ...selectPaths(TAB_NAMES), Territory } },
    ...selectPaths(STACK_SCREEN_NAMES),
  };
}
