import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A section's heading, with a note or a link at its end.
 * @param {{title: string, note?: string, action?: {title: string, onPress: () => void}}} props
 */
export function SectionHeader({ title, note, action }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
      {action ? (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="accentText">
            {action.title}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
