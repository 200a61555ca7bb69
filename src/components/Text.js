import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

/**
 * Text in a typography variant. The theme applies the system text size, with a cap per variant.
 * @param {object} props Other props go to React Native's Text.
 * @param {keyof import('../theme/ThemeProvider').Theme['typography']} [props.variant]
 * @param {string} [props.color] A colour token's name, or a colour taken from the theme.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.isTabular] Use fixed-width digits, for a number that changes in place.
 */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[color] ?? color, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
