import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Touchable } from './Touchable';

/**
 * A round button that shows only an icon.
 * @param {object} props Other props go to Touchable.
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.label The name that screen readers announce.
 * @param {boolean} [props.isLarge] As high as a Button.
 * @param {boolean} [props.isPlain] Without a background.
 * @param {boolean} [props.hasDot] Marks unread content.
 */
export function IconButton({ icon: Icon, label, isLarge, isPlain, hasDot, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isLarge && styles.large, !isPlain && styles.filled, style]}
      {...props}
    >
      <Icon size={isLarge ? 22 : 20} color={isPlain ? colors.textSecondary : colors.text} />
      {hasDot ? <View style={styles.dot} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { width: sizes.button, height: sizes.button },
  filled: { backgroundColor: colors.control },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.cells.rival,
  },
}));
