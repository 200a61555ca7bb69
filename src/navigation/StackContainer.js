import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../theme';
import { renderInErrorBoundary, renderScreens } from './renderScreens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

/**
 * A navigation container with one stack. Children are mounted above the stack.
 * @param {object} props
 * @param {Record<string, import('./features').FeatureScreen>} props.screens The first is the root.
 * @param {{name: string, params?: object}} [props.initialRoute] Replaces the root if it has the
 *   root's name, and otherwise opens above it.
 * @param {object} [props.linking]
 */
export function StackContainer({ screens, initialRoute, linking, children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);

  const names = Object.keys(screens);
  const routesBelow = initialRoute?.name === names[0] ? [] : [{ name: names[0] }];
  const initialState = screens[initialRoute?.name] && { routes: [...routesBelow, initialRoute] };

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      linking={linking}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderInErrorBoundary}>
        {renderScreens(Stack, names, screens)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
