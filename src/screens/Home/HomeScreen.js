import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeepAliveCard } from '../../components/KeepAliveCard';
import { MonthOutlineCard } from '../../components/MonthOutlineCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useGetHomeQuery, usePrefetch } from '../../data/api/plan';
import { formatWeekKind } from '../../format/plan';
import { useTheme } from '../../theme';
import { HomeHero } from './HomeHero';
import { PromptCard } from './PromptCard';
import { RaceCountdown } from './RaceCountdown';
import { Shortcuts } from './Shortcuts';
import { StreakCard } from './StreakCard';
import { TrainingTools } from './TrainingTools';
import { useCurrentHome } from './useCurrentHome';
import { UpcomingList } from './UpcomingList';
import { useFeedbackPrompt } from './useFeedbackPrompt';
import { WeekList } from './WeekList';
import { WeekNotice } from './WeekNotice';
import { WeekStrip } from './WeekStrip';

const MAX_PROMPT_COUNT = 2;

function formatCaption({ plan, state, nextSession }, isShort, t) {
  return [
    t('month', { monthIndex: plan.monthIndex }),
    t(`goals.${plan.goal}`),
    !isShort && state === 'active' && nextSession && formatWeekKind(nextSession),
  ]
    .filter(Boolean)
    .join(' · ');
}

function HomeSkeleton() {
  return (
    <>
      <Skeleton height={68} radius="row" />
      <Skeleton height={290} radius="hero" />
      <SkeletonRows count={3} />
    </>
  );
}

function SessionList({ home: { week, today, nextSession } }) {
  if (week.sessions.length === 0 && nextSession) {
    return <UpcomingList nextSession={nextSession} />;
  }
  return <WeekList week={week} today={today} />;
}

function HomeContent({ home }) {
  const prompts = [useFeedbackPrompt(), ...home.prompts].filter(Boolean);
  const hasWeek = home.state === 'active' || home.week.sessions.length > 0;

  return (
    <>
      <OfflineBanner />
      {hasWeek ? <WeekStrip week={home.week} today={home.today} /> : null}
      <HomeHero home={home} />
      {prompts.slice(0, MAX_PROMPT_COUNT).map(prompt => (
        <PromptCard key={prompt.kind} prompt={prompt} />
      ))}
      {home.state === 'active' ? <WeekNotice session={home.nextSession} /> : null}
      <RaceCountdown home={home} />
      {home.lockedMonth ? <MonthOutlineCard outline={home.lockedMonth} /> : null}
      <KeepAliveCard />
      <StreakCard home={home} />
      {hasWeek ? <SessionList home={home} /> : null}
      <Shortcuts hasPlan={Boolean(home.plan)} />
      <TrainingTools state={home.state} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('plan');
  const { isNarrow } = useTheme();
  const query = useGetHomeQuery();
  const home = useCurrentHome(query.currentData);
  const prefetchSession = usePrefetch('getSession', { force: true });
  const nextSessionId = home?.nextSession?.id;

  // Caches the lesson and the last strength results, for a session that starts offline. A
  // subscription would refetch together with Home, even if the plan no longer has the session.
  useEffect(() => {
    if (nextSessionId) {
      prefetchSession({ sessionId: nextSessionId });
    }
  }, [prefetchSession, nextSessionId, query.fulfilledTimeStamp]);

  return (
    <Screen onRefresh={query.refetch}>
      <TabHeader
        title={t('home.title')}
        caption={home?.plan ? formatCaption(home, isNarrow, t) : undefined}
      />
      {home ? (
        <HomeContent home={home} />
      ) : (
        <>
          <QueryPlaceholder query={query} skeleton={<HomeSkeleton />} />
          {/* A run can be recorded without the server. */}
          {query.error ? <Shortcuts hasPlan={false} /> : null}
        </>
      )}
    </Screen>
  );
}
