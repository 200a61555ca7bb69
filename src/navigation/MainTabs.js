import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_NAMES, TERRITORY_SCREEN_NAMES } from '../components/useOpenScreen';
import { InkTheme } from '../theme';
import { renderInErrorBoundary, renderScreens } from './renderScreens';
import { SCREENS } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const TerritoryTabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props) {
  return (
    <InkTheme>
      <TabBar {...props} />
    </InkTheme>
  );
}

// Each of these screens draws the segmented control that switches between them.
function TerritoryNavigator() {
  return (
    <TerritoryTabs.Navigator
      tabBar={() => null}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderInErrorBoundary}
    >
      {renderScreens(TerritoryTabs, TERRITORY_SCREEN_NAMES, SCREENS)}
    </TerritoryTabs.Navigator>
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderInErrorBoundary}
    >
      {renderScreens(Tabs, TAB_NAMES, {
        ...SCREENS,
        Territory: {
          component: TerritoryNavigator,
        },
      })}
    </Tabs.Navigator>
  );
}
