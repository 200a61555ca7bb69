import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { PageTitle } from '../../components/PageTitle';
import { PlanQueryView } from '../../components/PlanQueryView';
import { RacePredictions } from '../../components/RacePredictions';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TargetVerdict } from '../../components/TargetVerdict';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { ZoneList } from '../../components/ZoneList';
import { useGetSeasonOverviewQuery } from '../../data/api/plan';
import { formatDate } from '../../format/time';
import { PhaseCard } from './PhaseCard';
import { groupByPhase } from './seasonPhases';
import { VolumeChart } from './VolumeChart';

function SeasonTitle({ season: { assessment, today } }) {
  const { t } = useTranslation('plan');

  if (!assessment?.raceDate || assessment.raceDate < today) {
    return <PageTitle overline={t('season.open')} title={t('season.title')} />;
  }
  const dayCount = differenceInCalendarDays(parseISO(assessment.raceDate), parseISO(today));
  return (
    <PageTitle
      overline={t('season.race', {
        distance: t(`raceDistances.${assessment.distance}`),
        date: formatDate(assessment.raceDate, 'weekdayDayMonth'),
      })}
      title={t('season.daysToRace', { count: dayCount })}
    />
  );
}

function SeasonContent({ season }) {
  const { t } = useTranslation('plan');
  const { weeks, today, assessment, predictions, zones } = season;
  const peakSec = Math.max(0, ...weeks.map(week => week.runSec));

  return (
    <>
      <SeasonTitle season={season} />
      {weeks.length > 0 ? (
        <HeroCard>
          <VolumeChart weeks={weeks} peakSec={peakSec} today={today} />
        </HeroCard>
      ) : null}
      {assessment ? <TargetVerdict assessment={assessment} /> : null}
      {predictions.length > 0 ? (
        <>
          <SectionHeader title={t('season.predictions')} />
          <RacePredictions predictions={predictions} />
        </>
      ) : null}
      <SectionHeader title={t('season.phases')} />
      {groupByPhase(weeks).map(group => (
        <PhaseCard key={group.weeks[0].startDate} group={group} peakSec={peakSec} today={today} />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('season.assumption')}
      </Text>
      {zones.length > 0 ? (
        <>
          <SectionHeader title={t('season.zones')} />
          <ZoneList zones={zones} />
        </>
      ) : null}
    </>
  );
}

function SeasonSkeleton() {
  return (
    <>
      <Skeleton height={54} width="65%" radius="tile" />
      <Skeleton height={300} radius="hero" />
      <SkeletonRows count={3} />
    </>
  );
}

export function SeasonOverviewScreen() {
  const query = useGetSeasonOverviewQuery();

  return (
    <Screen header={<TopBar />} onRefresh={query.refetch}>
      <PlanQueryView query={query} skeleton={<SeasonSkeleton />}>
        {season => <SeasonContent season={season} />}
      </PlanQueryView>
    </Screen>
  );
}
