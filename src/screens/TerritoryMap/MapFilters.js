import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Hexagon } from '../../components/Hexagon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatNumber } from '../../format/number';
import { createThemedStyles, useTheme } from '../../theme';

function FilterChip({ label, leading, color, backgroundColor, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.chip, backgroundColor && { backgroundColor }]}>
        {leading}
        <Text variant="labelStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The map's legend, whose entries open the totals and filter the cells. */
export function MapFilters({
  territory,
  hasRivals,
  isAtRiskOnly,
  onTotalsPress,
  onRivalsChange,
  onAtRiskChange,
}) {
  const { t } = useTranslation('territory');
  const { colors } = useTheme();
  const styles = useStyles();
  const areRivalsShown = hasRivals && !isAtRiskOnly;
  const restingColor = territory.atRiskCount > 0 ? colors.warning : colors.textSecondary;
  const atRiskColor = isAtRiskOnly ? colors.onBright : restingColor;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <FilterChip
        label={t('filters.mine', { total: formatNumber(territory.cellCount) })}
        leading={<Hexagon size={14} color={colors.cells.mine} />}
        onPress={onTotalsPress}
      />
      <FilterChip
        role="checkbox"
        aria-checked={areRivalsShown}
        label={t('filters.rivals')}
        color={areRivalsShown ? 'text' : 'textSecondary'}
        leading={
          areRivalsShown ? (
            <Hexagon size={14} color={colors.cells.rival} />
          ) : (
            <EyeOff size={14} color={colors.textSecondary} />
          )
        }
        onPress={() => onRivalsChange(!areRivalsShown)}
      />
      <FilterChip
        role="checkbox"
        aria-checked={isAtRiskOnly}
        label={t('filters.atRisk', { total: formatNumber(territory.atRiskCount) })}
        color={atRiskColor}
        backgroundColor={isAtRiskOnly ? colors.cells.atRisk : undefined}
        leading={<Hourglass size={14} color={atRiskColor} />}
        onPress={() => onAtRiskChange(!isAtRiskOnly)}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(
  ({ colors, isLargeText, isNarrow, radii, sizes, spacing }) => ({
    row: { gap: isNarrow || isLargeText ? spacing.xs : spacing.sm, paddingHorizontal: spacing.lg },
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: isNarrow || isLargeText ? 10 : spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.control,
    },
  }),
);
