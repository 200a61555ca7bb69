import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BadgeArt } from './BadgeArt';

/** A card that lays BadgeTiles out in three columns, two on a narrow phone, or one with large text. */
export function BadgeGrid({ children }) {
  return <Card style={useStyles().grid}>{children}</Card>;
}

/**
 * A badge with its title, and its children under it.
 * @param {{badge: import('../../data/generated/schema').Badge}} props Other props go to the
 *   container, which is a button with `onPress`.
 */
export function BadgeTile({ badge, children, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.tile} {...containerProps}>
      <BadgeArt badge={badge} size={76} />
      <Text variant="captionStrong" align="center" style={styles.title}>
        {badge.title}
      </Text>
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, spacing }) => {
  const columnWidth = isNarrow ? '50%' : '33.3%';
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
    tile: {
      width: isLargeText ? '100%' : columnWidth,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
    },
    title: { maxWidth: '100%' },
  };
});
