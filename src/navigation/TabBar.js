import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, useTheme } from '../theme';
import { FEATURES } from './features';

const ICONS = {
  Plan: CalendarDays,
  Territory: Hexagon,
  Feed: Users,
  Progress: ChartLine,
  Learn: BookOpen,
};

const ACCESSORIES = FEATURES.map(feature => feature.TabBarAccessory).filter(Boolean);

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}>
      {ACCESSORIES.map((Accessory, index) => (
        <Accessory key={index} />
      ))}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const Icon = ICONS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? colors.text : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => handlePress(route)}
              style={styles.tab}
            >
              <Icon size={23} color={color} strokeWidth={isSelected ? 2.3 : 1.8} />
              <Text variant="micro" color={color} numberOfLines={1}>
                {t(`tabs.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.page },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
