import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../components/useOpenScreen';

/** Says how to fill a ranking that has no rows below its podium. */
export function RankingPrompt({ isFriendsOnly, isFinal }) {
  const { t } = useTranslation('community');
  const openScreen = useOpenScreen();

  if (isFinal) {
    return null;
  }
  if (isFriendsOnly) {
    return (
      <Notice title={t('ranking.friendsPromptTitle')} message={t('ranking.friendsPrompt')}>
        <Button
          isSmall
          icon={UserPlus}
          title={t('feed.findFriends')}
          onPress={() => openScreen('Feed', { view: 'friends' })}
        />
      </Notice>
    );
  }
  return (
    <Notice title={t('ranking.emptyTitle')} message={t('ranking.rules')}>
      <Button
        isSmall
        icon={Play}
        title={t('ranking.startRun')}
        onPress={() => openScreen('StartWorkout')}
      />
    </Notice>
  );
}
