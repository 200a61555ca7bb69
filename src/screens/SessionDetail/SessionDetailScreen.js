import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useRestoreSessionMutation } from '../../data/api/plan';
import { useSession } from '../../data/useSession';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { SessionContent } from './SessionContent';
import { SessionMenu } from './SessionMenu';
import { StartButton } from './StartButton';

function RestoreButton({ sessionId }) {
  const { t } = useTranslation('plan');
  const [restoreSession, { isLoading }] = useRestoreSessionMutation();

  async function handleRestore() {
    const { error } = await restoreSession({ sessionId });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('session.restored'));
    }
  }

  return (
    <Button
      icon={Undo2}
      title={t('session.restore')}
      isLoading={isLoading}
      onPress={handleRestore}
    />
  );
}

function WorkoutButton({ workoutId }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  return (
    <Button
      title={t('session.seeWorkout')}
      onPress={() => navigation.navigate('WorkoutSummary', { workoutId })}
    />
  );
}

/** Returns the session's main action, or null for one that can only be read. */
function renderFooter(session, today) {
  if (!session.isEditable) {
    return session.workoutId ? <WorkoutButton workoutId={session.workoutId} /> : null;
  }
  if (session.type === 'race' && session.status === 'planned' && session.scheduledDate > today) {
    return null;
  }
  return session.status === 'skipped' ? (
    <RestoreButton sessionId={session.id} />
  ) : (
    <StartButton session={session} today={today} />
  );
}

function SessionSkeleton() {
  return (
    <>
      <Skeleton height={54} width="75%" radius="tile" />
      <Skeleton height={56} radius="tile" />
      <Skeleton height={104} />
      <Skeleton height={256} />
    </>
  );
}

export function SessionDetailScreen({ route }) {
  const query = useSession(route.params.sessionId);
  const session = query.currentData;
  const today = formatDate(useServices().clock.now(), 'iso');
  const hasMenu = session?.isEditable && session.status !== 'skipped';

  return (
    <Screen
      header={<TopBar>{hasMenu ? <SessionMenu session={session} /> : null}</TopBar>}
      footer={session ? renderFooter(session, today) : null}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SessionSkeleton />}>
        {() => <SessionContent session={session} />}
      </QueryView>
    </Screen>
  );
}
