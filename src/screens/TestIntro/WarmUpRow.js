import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useLatestUpload } from '../../data/useUploads';
import { formatDuration } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

const MAX_WARM_UP_AGE_MS = 30 * 60 * 1000;

/**
 * Starts the guided warm-up, or confirms one that has just ended.
 * @param {{warmUp: import('../../data/generated/schema').SessionBlock[]}} props
 */
export function WarmUpRow({ warmUp }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { blocks } = useTheme().colors;
  const { clock } = useServices();
  const upload = useLatestUpload();

  const isDone =
    upload?.figures.isTestWarmUp &&
    clock.now() - Date.parse(upload.body.endedAt) <= MAX_WARM_UP_AGE_MS;
  const durationSec = isDone
    ? upload.figures.durationSec
    : warmUp.reduce((totalSec, block) => totalSec + block.durationSec, 0);

  return (
    <ListRow
      icon={isDone ? Check : Flame}
      tint={isDone ? blocks.tempo : blocks.mobility}
      title={t(isDone ? 'intro.warmUp.doneTitle' : 'intro.warmUp.title')}
      subtitle={t(isDone ? 'intro.warmUp.doneMessage' : 'intro.warmUp.message', {
        duration: formatDuration(durationSec),
      })}
      onPress={() => navigation.navigate('StartWorkout', { isTestWarmUp: true })}
    />
  );
}
