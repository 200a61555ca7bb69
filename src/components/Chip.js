import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A selectable pill: a checkbox by default, or one of a set with `role="radio"`.
 * @param {{label: string, isSelected: boolean, onPress: () => void}} props Other props go to
 *   Touchable.
 */
export function Chip({ label, isSelected, isCompact = false, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        isSelected && styles.selectedChip,
        style,
      ]}
      {...touchableProps}
    >
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={isSelected ? 'onAccent' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Wraps Chips onto as many lines as they need. */
export function ChipGroup({ label, children }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  compactChip: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  selectedChip: { backgroundColor: colors.accent },
}));
