import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PlanQueryView } from '../../components/PlanQueryView';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/SessionRow';
import { Skeleton } from '../../components/Skeleton';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useGetCurrentPlanQuery, useGetPlanQuery } from '../../data/api/plan';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatDateRange, formatWeekKind } from '../../format/plan';
import { formatReasons } from '../../format/session';
import { formatDuration } from '../../format/time';
import { createThemedStyles } from '../../theme';
import { MonthCalendar } from './MonthCalendar';
import { MonthTitle } from './MonthTitle';
import { listMonthWeeks } from './monthWeeks';

function MonthSummary({ plan: { doneCount, plannedCount, weeklyRunSec, status } }) {
  const { t } = useTranslation('plan');
  const isFree = useCurrentUser().premium === 'none';

  return (
    <HeroCard>
      <StatRow>
        <Stat
          label={t('monthView.sessions')}
          value={t('monthView.sessionCount', { doneCount, plannedCount })}
        />
        <Stat label={t('monthView.weeklyVolume')} value={formatNumber(weeklyRunSec / 60)} />
      </StatRow>
      <ProgressBar fraction={doneCount / (plannedCount || 1)} label={t('monthView.progress')} />
      {status === 'active' ? (
        <Text variant="caption" color="textSecondary">
          {t(isFree ? 'monthView.freeGrowthHint' : 'monthView.growthHint')}
        </Text>
      ) : null}
    </HeroCard>
  );
}

function MonthWeek({ week, today }) {
  const styles = useStyles();
  const { planDates, sessions, runSec } = week;
  const note = [formatWeekKind(week), runSec > 0 && formatDuration(runSec)];

  return (
    <View style={styles.week}>
      <SectionHeader
        title={formatDateRange(planDates[0], planDates.at(-1))}
        note={note.filter(Boolean).join(' · ')}
      />
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} isToday={session.scheduledDate === today} />
      ))}
    </View>
  );
}

function MonthContent({ plan, onSelectPlan }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const weeks = listMonthWeeks(plan);
  const explanation = formatReasons(plan.reasons);

  return (
    <>
      <MonthTitle plan={plan} onSelectPlan={onSelectPlan} />
      <MonthSummary plan={plan} />
      {explanation ? <Notice icon={Info} message={explanation} /> : null}
      <MonthCalendar weeks={weeks} today={plan.today} />
      {weeks
        .filter(week => week.sessions.length > 0)
        .map(week => (
          <MonthWeek key={week.dates[0]} week={week} today={plan.today} />
        ))}
      {plan.sessions.length === 0 ? (
        <Text color="textSecondary">{t('monthView.empty')}</Text>
      ) : null}
      <Button
        variant="link"
        icon={ChartColumn}
        title={t('monthView.season')}
        onPress={() => navigation.navigate('SeasonOverview')}
      />
    </>
  );
}

function MonthSkeleton() {
  return (
    <>
      <Skeleton height={54} width="60%" radius="tile" />
      <Skeleton height={160} radius="hero" />
      <Skeleton height={330} />
    </>
  );
}

export function MonthScreen() {
  const [planId, setPlanId] = useState(null);
  const currentQuery = useGetCurrentPlanQuery();
  const otherQuery = useGetPlanQuery({ planId }, { skip: planId === null });

  const query = planId === null ? currentQuery : otherQuery;

  return (
    <Screen header={<TopBar />} onRefresh={query.refetch}>
      <PlanQueryView query={query} skeleton={<MonthSkeleton />}>
        {plan => <MonthContent plan={plan} onSelectPlan={setPlanId} />}
      </PlanQueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ week: { gap: spacing.sm } }));
