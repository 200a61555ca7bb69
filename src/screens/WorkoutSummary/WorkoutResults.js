import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PostComposer } from '../../components/PostComposer';
import { useUnits } from '../../data/useCurrentUser';
import { BlocksCard } from './BlocksCard';
import { DetailsCard } from './DetailsCard';
import { FeedbackCard } from './FeedbackCard';
import { findNoticeKey } from './figures';
import { RaceResult } from './RaceResult';
import { PointsCard, Rewards } from './Rewards';
import { SetsCard } from './SetsCard';
import { SplitsCard } from './SplitsCard';

const SPEED_LIMIT_KMH = 30;

function OutcomeNotice({ workout }) {
  const { t } = useTranslation('workout');
  const units = useUnits();
  const key = findNoticeKey(workout);
  if (!key) {
    return null;
  }
  const isInvalid = workout.status === 'invalid';
  const speed = `${units.formatDistance(SPEED_LIMIT_KMH * 1000, 0)} ${units.speedUnit}`;
  return (
    <Notice
      icon={isInvalid ? TriangleAlert : Info}
      tone={isInvalid ? 'warning' : 'accent'}
      title={t(`notices.${key}.title`)}
      message={t(`notices.${key}.message`, { speed })}
    />
  );
}

/**
 * Everything under the hero, for a workout that the server has stored.
 * @param {{workout: import('./figures').Workout}} props
 */
export function WorkoutResults({ workout }) {
  return (
    <>
      <OfflineBanner />
      <OutcomeNotice workout={workout} />
      {workout.status === 'finished' ? (
        <>
          <RaceResult workout={workout} />
          <Rewards workout={workout} />
          <FeedbackCard workout={workout} />
          <PostComposer workoutId={workout.id} />
          {workout.cells.length > 0 ? <PointsCard workout={workout} /> : null}
        </>
      ) : null}
      <BlocksCard blocks={workout.blocks} />
      <SplitsCard workout={workout} />
      <SetsCard sets={workout.sets} />
      <DetailsCard workout={workout} />
    </>
  );
}
