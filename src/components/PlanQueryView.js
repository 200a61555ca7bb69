import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';

/** A QueryView that leads to the test when the runner has no plan. */
export function PlanQueryView(queryViewProps) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  if (queryViewProps.query.error?.code !== 'plan_not_found') {
    return <QueryView {...queryViewProps} />;
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('noPlan.title')}
      message={t('noPlan.message')}
      action={{ title: t('noPlan.action'), onPress: () => navigation.navigate('TestIntro') }}
    />
  );
}
