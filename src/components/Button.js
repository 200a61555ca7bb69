import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme, withOpacity } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  contrast: { background: 'text', foreground: 'page' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  link: { foreground: 'accentText' },
};

/**
 * A pill button. `secondary` suits the page and `tinted` suits a card.
 * @param {object} props Other props go to Touchable.
 * @param {string} props.title
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 * @param {import('react').ComponentType} [props.icon]
 * @param {boolean} [props.isSmall]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function Button({
  title,
  variant = 'primary',
  icon: Icon,
  isSmall = false,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'primary' && !isSmall && styles.glow,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {Icon && !isLoading ? <Icon size={isSmall ? 16 : 19} color={colors[foreground]} /> : null}
      <Text
        variant={isSmall && !isLargeText ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  glow: { boxShadow: `0 6px 16px ${withOpacity(colors.accent, 0.28)}` },
  title: { flexShrink: 1 },
}));
