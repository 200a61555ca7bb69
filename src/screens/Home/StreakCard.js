import Flame from 'lucide-react-native/icons/flame';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { createThemedStyles, useTheme } from '../../theme';

/** @param {{home: import('../../data/generated/schema').Home}} props */
export function StreakCard({ home: { streakWeeks, xp, plan } }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();
  const facts = [
    {
      Icon: Flame,
      color: streakWeeks > 0 ? colors.danger : colors.textSecondary,
      label: t('home.streak', { count: streakWeeks }),
    },
    plan && {
      Icon: Hexagon,
      color: colors.accentText,
      label: t('home.level', { level: plan.level }),
    },
    { Icon: Sparkles, color: colors.success, label: t('home.xp', { xp: formatNumber(xp) }) },
  ].filter(Boolean);

  return (
    <Card accessible style={styles.card}>
      {facts.map(({ Icon, color, label }) => (
        <View key={label} style={styles.fact}>
          <Icon size={16} color={color} strokeWidth={2.4} />
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    flexWrap: isLargeText ? 'nowrap' : 'wrap',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg - 2,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
