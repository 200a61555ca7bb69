import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

/**
 * A form control's label, with its error or its hint underneath.
 * @param {{label?: string, hint?: string, error?: string}} props
 */
export function Field({ label, hint, error, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="captionStrong">{label}</Text> : null}
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ field: { gap: spacing.sm - 2 } }));
