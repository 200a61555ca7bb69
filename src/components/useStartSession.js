import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

/**
 * Returns the props of the Button that starts a session. A retest has its own flow.
 * @param {import('../data/generated/schema').Session} session
 * @param {{isReplacedByTest?: boolean}} [options] A screen that queries the session must not stay
 *   under the test, because saving a test can remove the session from the plan.
 */
export function useStartSession(session, { isReplacedByTest = false } = {}) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const isTest = session.type === 'test';
  const openTest = isReplacedByTest ? navigation.replace : navigation.navigate;

  return {
    icon: Play,
    title: t([`start.${session.type}`, 'start.session']),
    onPress: () =>
      isTest
        ? openTest('TestIntro')
        : navigation.navigate('StartWorkout', { sessionId: session.id }),
  };
}
