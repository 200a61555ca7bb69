import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export const TAB_NAMES = ['Plan', 'Territory', 'Feed', 'Progress', 'Learn'];
export const TERRITORY_SCREEN_NAMES = ['TerritoryMap', 'Ranking', 'Badges'];

/** Returns the root stack's route that shows a screen, which may be nested in the tabs. */
export function buildRootRoute(name, params) {
  if (TERRITORY_SCREEN_NAMES.includes(name)) {
    return buildRootRoute('Territory', { screen: name, params });
  }
  return TAB_NAMES.includes(name)
    ? { name: 'Tabs', params: { screen: name, params } }
    : { name, params };
}

/**
 * Returns a function that opens any screen by name. Opening a tab's screen closes the stack
 * screens above the tabs, which `navigation.navigate` does not do.
 * @returns {(name: string, params?: object) => void}
 */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const route = buildRootRoute(name, params);
      const options = { pop: route.name === 'Tabs' };
      navigation.dispatch(CommonActions.navigate(route.name, route.params, options));
    },
    [navigation],
  );
}
