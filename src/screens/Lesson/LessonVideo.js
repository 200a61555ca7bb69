import ExternalLink from 'lucide-react-native/icons/external-link';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { selectIsOffline } from '../../data/connectivitySlice';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';
import { openLink, parseYouTubeId } from './links';

/** Plays a YouTube video in place, and links to any other. */
export function LessonVideo({ url }) {
  const { t } = useTranslation('learn');
  const { VideoPlayer } = useServices();
  const styles = useStyles();
  const isOffline = useSelector(selectIsOffline);
  const [hasFailed, setHasFailed] = useState(false);

  const videoId = parseYouTubeId(url);
  const linkButton = (
    <Button
      variant="secondary"
      icon={ExternalLink}
      title={t('lesson.openVideo')}
      onPress={() => openLink(url)}
    />
  );

  if (isOffline) {
    return <Notice icon={VideoOff} message={t('lesson.videoOffline')} />;
  }
  if (hasFailed) {
    return (
      <Notice icon={VideoOff} message={t('lesson.videoFailed')}>
        {linkButton}
      </Notice>
    );
  }
  if (!videoId) {
    return linkButton;
  }
  return (
    <View style={styles.player}>
      <VideoPlayer videoId={videoId} onError={() => setHasFailed(true)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  player: { borderRadius: radii.card, overflow: 'hidden' },
}));
