import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { getToneColors } from './tones';

/**
 * A tinted explanation or warning. Children, such as a Button, go under the message.
 * @param {object} props
 * @param {import('react').ComponentType} [props.icon] Omitted with large text, which needs the width.
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {import('./tones').Tone} [props.tone] `danger` is announced as an alert.
 */
export function Notice({ icon: Icon, title, message, tone = 'accent', style, children }) {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { backgroundColor, color } = getToneColors(colors, tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }, style]}
    >
      {Icon && !isLargeText ? <Icon size={20} color={color} /> : null}
      <View style={styles.content}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? <Text>{message}</Text> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
