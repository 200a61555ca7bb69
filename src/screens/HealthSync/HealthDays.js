import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';

function formatHeartRateRange({ minHr, maxHr }) {
  return minHr === maxHr ? formatNumber(minHr) : `${minHr}–${maxHr}`;
}

function DayRow({ day }) {
  const { t } = useTranslation('health');
  const details = [
    day.steps && t('days.stepCount', { steps: formatNumber(day.steps) }),
    day.calories && t('days.calorieCount', { calories: formatNumber(day.calories) }),
    day.minHr && t('days.heartRateRange', { range: formatHeartRateRange(day) }),
  ];
  return (
    <ListRow
      title={formatDate(day.date, 'weekdayDayMonth')}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}

/** @param {{days: import('../../data/generated/schema').HealthDay[]}} props Newest first. */
export function HealthDays({ days: [latestDay, ...earlierDays] }) {
  const { t } = useTranslation('health');
  const { health } = useServices();

  if (!latestDay) {
    return (
      <EmptyState
        icon={HeartPulse}
        title={t('days.emptyTitle')}
        message={t(`days.emptyMessage.${health.provider}`)}
      />
    );
  }
  return (
    <>
      <HeroCard>
        <Text variant="overline" color="textSecondary">
          {formatDate(latestDay.date, 'weekdayDayMonth')}
        </Text>
        <StatRow>
          <Stat label={t('days.steps')} value={formatNumber(latestDay.steps)} />
          <Stat label={t('days.calories')} value={formatNumber(latestDay.calories)} />
        </StatRow>
        <StatRow>
          <Stat isSmall label={t('days.minHeartRate')} value={formatNumber(latestDay.minHr)} />
          <Stat isSmall label={t('days.maxHeartRate')} value={formatNumber(latestDay.maxHr)} />
        </StatRow>
      </HeroCard>
      {earlierDays.length > 0 ? (
        <>
          <SectionHeader title={t('days.title')} />
          <Card isList>
            {earlierDays.map(day => (
              <DayRow key={day.date} day={day} />
            ))}
          </Card>
        </>
      ) : null}
    </>
  );
}
