import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice among two to four short options.
 * @template Value
 * @param {object} props
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} [props.value]
 * @param {(value: Value) => void} props.onChange
 * @param {string} [props.label] The group's name for screen readers.
 * @param {boolean} [props.isTabs] The options switch views instead of setting a value.
 */
export function SegmentedControl({ options, value, onChange, label, isTabs = false, style }) {
  const { isNarrow, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const accessibilityProps = isTabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={String(option.value)}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            {...accessibilityProps}
          >
            <Text
              variant={isNarrow || isLargeText ? 'labelStrong' : 'bodyStrong'}
              color={isSelected ? 'onBright' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  segment: {
    minHeight: 38,
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.onAccent },
}));
