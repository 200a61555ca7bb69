import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatBadgeStatus } from '../../format/badge';
import { createThemedStyles } from '../../theme';

/**
 * Says that a badge is earned, or how far it is.
 * @param {object} props
 * @param {import('../../data/generated/schema').BadgeProgress} props.progress
 * @param {boolean} [props.isCompact] Fits under a tile.
 */
export function BadgeStatus({ progress, isCompact = false }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const units = useUnits();
  const { badge, earnedAt, value } = progress;
  const align = isCompact ? 'center' : undefined;
  const label = formatBadgeStatus(progress, units);

  if (earnedAt || badge.category === 'season') {
    return (
      <Text variant="caption" color={earnedAt ? 'success' : 'textSecondary'} align={align}>
        {isCompact ? t('badges.earned') : label}
      </Text>
    );
  }
  return (
    <View style={isCompact ? styles.compact : styles.wide}>
      <ProgressBar
        fraction={value / badge.criteria.target}
        label={badge.title}
        style={isCompact ? styles.shortBar : styles.longBar}
      />
      <Text isTabular variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  compact: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  wide: isLargeText
    ? { alignSelf: 'stretch', gap: spacing.xs }
    : { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shortBar: { width: 56 },
  longBar: { flexGrow: 1 },
}));
