import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, InkTheme, useTheme } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { showToast } from '../toast';
import { ShareCard } from './ShareCard';

const MAX_CARD_WIDTH = 360;
const FILE_NAME = 'stridehold-workout.png';

/**
 * Previews a workout's share card and hands it to the system share sheet.
 * @param {{workout: import('../../data/generated/schema').SharedWorkout}} props
 */
export function SharePicture({ workout }) {
  const { t } = useTranslation('community');
  const { spacing } = useTheme();
  const styles = useStyles();
  const { share } = useServices();
  const cardRef = useRef(null);
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - 2 * spacing.lg);

  async function handleShare() {
    try {
      const pngBase64 = await new Promise(resolve => cardRef.current.toDataURL(resolve));
      await share.shareImage({ name: FILE_NAME, pngBase64 });
    } catch {
      showToast(t('picture.failed'), 'error');
    }
  }

  return (
    <>
      <View accessible role="img" aria-label={t('picture.preview')} style={styles.preview}>
        <InkTheme>
          <ShareCard ref={cardRef} workout={workout} width={cardWidth} />
        </InkTheme>
      </View>
      {workout.route ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('editor.routeHint')}
        </Text>
      ) : null}
      <Button title={t('picture.share')} icon={Share} onPress={handleShare} />
    </>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  preview: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
}));
