import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { createThemedStyles, useTheme } from '../../theme';

/** @param {{home: import('../../data/generated/schema').Home}} props */
export function StreakCard({ home: { streakWeeks, xp, plan }, style }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();
  const hasStreak = streakWeeks > 0;

  return (
    <Card accessible style={[styles.card, style]}>
      <Hexagon size={40} color={hasStreak ? colors.dangerTint : colors.track}>
        <Flame size={19} color={hasStreak ? colors.danger : colors.textSecondary} />
      </Hexagon>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t('home.streak', { count: streakWeeks })}</Text>
        <Text variant="caption" color="textSecondary">
          {t(plan ? 'home.levelAndXp' : 'home.xp', { level: plan?.level, xp: formatNumber(xp) })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  labels: { flex: 1 },
}));
