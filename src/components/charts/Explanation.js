import { createThemedStyles } from '../../theme';
import { Text } from '../Text';

/** The sentence that ends a card and says what its chart means. */
export function Explanation({ text }) {
  return (
    <Text variant="caption" color="textSecondary" style={useStyles().explanation}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  explanation: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.track },
}));
