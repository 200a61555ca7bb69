import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

/**
 * Returns the props of the Button that starts a session. A retest has its own flow.
 * @param {import('../data/generated/schema').Session} session
 */
export function useStartSession(session) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const isTest = session.type === 'test';

  return {
    icon: Play,
    title: t([`start.${session.type}`, 'start.session']),
    onPress: () =>
      isTest
        ? navigation.navigate('TestIntro')
        : navigation.navigate('StartWorkout', { sessionId: session.id }),
  };
}
