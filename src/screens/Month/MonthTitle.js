import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/PageTitle';
import { formatDateRange } from '../../format/plan';
import { createThemedStyles, useTheme } from '../../theme';

/**
 * The month's title, with buttons to its neighbours if it has any.
 * @param {object} props
 * @param {import('../../data/generated/schema').Plan} props.plan
 * @param {(planId: string) => void} props.onSelectPlan
 */
export function MonthTitle({ plan, onSelectPlan }) {
  const { t } = useTranslation('plan');
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const dates = formatDateRange(plan.startDate, plan.endDate);
  const neighbours = [
    { name: 'previous', icon: ArrowLeft, planId: plan.previousPlanId },
    { name: 'next', icon: ArrowRight, planId: plan.nextPlanId },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <PageTitle
          overline={isNarrow || isLargeText ? dates : `${t(`goals.${plan.goal}`)} · ${dates}`}
          title={t('month', { monthIndex: plan.monthIndex })}
        />
      </View>
      {neighbours.some(({ planId }) => planId)
        ? neighbours.map(({ name, icon, planId }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`monthView.${name}`)}
              isDisabled={!planId}
              onPress={() => onSelectPlan(planId)}
            />
          ))
        : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
}));
