import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeArt } from '../../components/badge/BadgeArt';
import { BadgeSummary } from '../../components/badge/BadgeSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PostEditor } from '../../components/post/PostEditor';
import { Sheet } from '../../components/Sheet';
import { createThemedStyles } from '../../theme';
import { BadgeStatus } from './BadgeStatus';

/**
 * A badge in detail, which an earned one can be posted from. Mount it to open it.
 * @param {{progress: import('../../data/generated/schema').BadgeProgress, onClose: () => void}} props
 */
export function BadgeSheet({ progress, onClose }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const styles = useStyles();
  const [isPosting, setIsPosting] = useState(false);
  const { badge } = progress;

  function openRanking() {
    onClose();
    navigation.navigate('Ranking');
  }

  if (isPosting) {
    return (
      <Sheet isVisible title={t('ownPost.titles.create')} onClose={onClose}>
        <PostEditor subject="badge" subjectId={badge.award.id} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={badge.title} onClose={onClose}>
      <Card style={styles.card}>
        <BadgeArt isPreview={Boolean(badge.month)} badge={badge} size={148} />
        <BadgeSummary badge={badge} />
        <BadgeStatus progress={progress} />
      </Card>
      {badge.award ? (
        <Button title={t('badges.share')} icon={Send} onPress={() => setIsPosting(true)} />
      ) : null}
      {!badge.award && badge.category === 'season' ? (
        <Button title={t('badges.openRanking')} onPress={openRanking} />
      ) : null}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
}));
