import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

/**
 * The large title that starts a stack screen's content.
 * @param {{title: string, overline?: string, subtitle?: string}} props
 */
export function PageTitle({ title, overline, subtitle }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {overline ? (
        <Text variant="overline" color="textSecondary">
          {overline}
        </Text>
      ) : null}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.xs, marginBottom: spacing.xs },
}));
