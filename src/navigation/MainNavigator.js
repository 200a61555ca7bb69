import { useMemo } from 'react';
import { buildRootRoute } from '../components/useOpenScreen';
import { useServices } from '../services/ServicesContext';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import { buildLinkPaths, SCREENS, STACK_SCREEN_NAMES } from './routes';
import { StackContainer } from './StackContainer';

const STACK_SCREENS = {
  Tabs: { component: MainTabs },
  ...Object.fromEntries(STACK_SCREEN_NAMES.map(name => [name, SCREENS[name]])),
};
const OVERLAYS = FEATURES.flatMap(feature => feature.overlays ?? []);

/**
 * The app of a runner who has finished onboarding.
 * @param {{initialScreen?: {name: string, params?: object}}} props
 */
export function MainNavigator({ initialScreen }) {
  const { linkScheme } = useServices().config;
  const linking = useMemo(
    () =>
      linkScheme && {
        prefixes: [`${linkScheme}://`],
        config: { initialRouteName: 'Tabs', screens: buildLinkPaths() },
      },
    [linkScheme],
  );

  return (
    <StackContainer
      screens={STACK_SCREENS}
      initialRoute={
        initialScreen ? buildRootRoute(initialScreen.name, initialScreen.params) : undefined
      }
      linking={linking}
    >
      {OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </StackContainer>
  );
}
