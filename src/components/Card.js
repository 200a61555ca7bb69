import { View } from 'react-native';
import { createThemedStyles, InkTheme } from '../theme';
import { Touchable } from './Touchable';

/**
 * A rounded surface; a button when it has `onPress`.
 * @param {object} props Other props go to the view.
 * @param {boolean} [props.isList] Holds ListRows, which bring their own vertical padding.
 */
export function Card({ isList = false, style, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, isList && styles.list, style]} {...viewProps} />;
}

/** The one dark card of a screen. Its children use the ink colours. */
export function HeroCard({ style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]} {...viewProps}>
      <InkTheme>{children}</InkTheme>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  hero: {
    gap: spacing.lg,
    marginHorizontal: -spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
}));
