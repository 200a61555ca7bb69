import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { getToneColors } from './tones';

/**
 * A small status label.
 * @param {{label: string, tone?: import('./tones').Tone, icon?: import('react').ComponentType}} props
 */
export function Pill({ label, tone = 'neutral', icon: Icon, style }) {
  const styles = useStyles();
  const { backgroundColor, color } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {Icon ? <Icon size={15} color={color} /> : null}
      <Text variant="labelStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
}));
