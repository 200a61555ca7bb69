import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MonthOutlineCard } from '../../components/MonthOutlineCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { showErrorToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useRepeatFirstMonthMutation } from '../../data/api/plan';
import { useGetMonthReviewQuery, useMarkMonthReviewSeenMutation } from '../../data/api/training';
import { ReviewChanges } from './ReviewChanges';
import { ReviewHero } from './ReviewHero';

const SKELETON = (
  <>
    <Skeleton height={320} radius="hero" />
    <Skeleton height={24} width="50%" />
    <Skeleton height={140} />
  </>
);

function ReviewActions({ review: { isLocked, nextMonth } }) {
  const { t } = useTranslation('training');
  const openScreen = useOpenScreen();
  const [repeatFirstMonth, { isLoading }] = useRepeatFirstMonthMutation();

  async function handleRepeat() {
    const { error } = await repeatFirstMonth();
    if (error) {
      showErrorToast(error);
      return;
    }
    openScreen('Plan');
  }

  if (!isLocked) {
    return <Button title={t('review.continue', nextMonth)} onPress={() => openScreen('Plan')} />;
  }
  return (
    <>
      <Button title={t('review.unlock', nextMonth)} onPress={() => openScreen('Paywall')} />
      <Button
        isSmall
        title={t('review.repeat')}
        variant="link"
        isLoading={isLoading}
        onPress={handleRepeat}
      />
    </>
  );
}

export function MonthReviewScreen({ navigation }) {
  const { t } = useTranslation('training');
  const query = useGetMonthReviewQuery();
  const [markSeen] = useMarkMonthReviewSeenMutation();
  const reviewedPlanId = query.currentData?.plan.id;

  useEffect(() => {
    // After a failure the prompt stays on Home, which needs no message.
    if (reviewedPlanId) {
      markSeen();
    }
  }, [reviewedPlanId, markSeen]);

  if (query.error?.code === 'review_not_found') {
    return (
      <Screen header={<TopBar isClose />}>
        <EmptyState
          icon={CalendarCheck}
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{ title: t('back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<TopBar isClose />}
      footer={query.currentData ? <ReviewActions review={query.currentData} /> : null}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {review => (
          <>
            <ReviewHero review={review} />
            <SectionHeader title={t('review.changesTitle')} />
            <ReviewChanges review={review} />
            <MonthOutlineCard outline={review.nextMonth} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
