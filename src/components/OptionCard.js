import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { ListRow } from './ListRow';

/**
 * A radio option as a card. The radio mark leads the row, or ends it when there is an icon.
 * @param {{title: string, isSelected: boolean, onPress: () => void}} props Other props go to ListRow.
 */
export function OptionCard({ isSelected, ...rowProps }) {
  const styles = useStyles();
  const radioMark = <View style={[styles.mark, isSelected && styles.selectedMark]} />;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={radioMark}
      trailing={rowProps.icon ? radioMark : null}
      style={[styles.card, isSelected && styles.selectedCard]}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accentText },
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedMark: { borderWidth: 7, borderColor: colors.accentText },
}));
