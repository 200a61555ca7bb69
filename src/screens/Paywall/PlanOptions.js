import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../components/OptionCard';

const PLAN_ORDER = ['annual', 'monthly', 'lifetime'];

function describePlan(plan, plans, t) {
  const monthlyPlan = plans.find(each => each.id === 'monthly');
  const savingPercent = Math.floor(100 * (1 - plan.price / (12 * monthlyPlan?.price)));
  if (plan.id === 'annual' && savingPercent > 0) {
    return t('annualSaving', { monthlyPrice: plan.monthlyPriceText, savingPercent });
  }
  return t(`plans.${plan.id}.description`);
}

/** @param {{plans: import('../../services/interfaces/billing').BillingPlan[]}} props */
export function PlanOptions({ plans, selectedPlanId, onSelect }) {
  const { t } = useTranslation('paywall');
  const sortedPlans = PLAN_ORDER.flatMap(id => plans.filter(plan => plan.id === id));
  return (
    <View role="radiogroup" style={styles.options}>
      {sortedPlans.map(plan => (
        <OptionCard
          key={plan.id}
          title={t(`plans.${plan.id}.title`)}
          subtitle={describePlan(plan, plans, t)}
          value={plan.priceText}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 8 } });
