import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';

/**
 * A heavy numeral under a small label, as in "Distance, km / 6.94".
 * @param {{label: string, value: string, unit?: string, isSmall?: boolean, color?: string}} props
 */
export function Stat({ label, value, unit, isSmall = false, color, style }) {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const largeVariant = isNarrow ? 'subtitle' : 'stat';
  return (
    <View accessible style={[styles.stat, style]}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {unit ? `${label}, ${unit}` : label}
      </Text>
      <Text variant={isSmall ? 'heading' : largeVariant} color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}

/** Lays Stats out in equal columns, and in two columns with large text. */
export function StatRow({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.row, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, flexBasis: isLargeText ? '45%' : 0, justifyContent: 'space-between' },
  label: isNarrow ? { letterSpacing: -0.3 } : {},
}));
