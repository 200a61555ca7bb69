import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme';

const SHORTCUTS = [
  { name: 'freeRun', icon: Footprints, screenName: 'StartWorkout' },
  { name: 'month', icon: CalendarDays, screenName: 'Month', needsPlan: true },
  { name: 'season', icon: ChartColumn, screenName: 'SeasonOverview', needsPlan: true },
  { name: 'history', icon: History, screenName: 'WorkoutHistory' },
];

/** @param {{hasPlan: boolean}} props */
export function Shortcuts({ hasPlan }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {SHORTCUTS.filter(shortcut => hasPlan || !shortcut.needsPlan).map(shortcut => (
        <Card
          key={shortcut.name}
          onPress={() => navigation.navigate(shortcut.screenName)}
          style={styles.shortcut}
        >
          <IconTile icon={shortcut.icon} />
          <Text variant="captionStrong" align="center">
            {t(`home.shortcuts.${shortcut.name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: isLargeText ? '45%' : 0,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
