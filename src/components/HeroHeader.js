import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

/**
 * The first line of a hero card: an overline, and a Pill as the child.
 * @param {{title: string}} props
 */
export function HeroHeader({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
