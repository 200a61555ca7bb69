import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, useTheme } from '../../theme';

/** @param {{onFreeRun?: () => void}} props `onFreeRun` is absent when the panel offers a run. */
export function MapButtons({ isLocating, onZoom, onLocate, onFreeRun }) {
  const { t } = useTranslation('territory');
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const freeRunButton = isLargeText ? (
    <IconButton icon={Play} label={t('freeRun')} onPress={onFreeRun} />
  ) : (
    <Button isSmall variant="secondary" icon={Play} title={t('freeRun')} onPress={onFreeRun} />
  );

  return (
    <View style={styles.row}>
      <View style={styles.start}>{onFreeRun ? freeRunButton : null}</View>
      <View style={styles.zoom}>
        <IconButton icon={Minus} label={t('zoomOut')} onPress={() => onZoom(-1)} />
        <IconButton icon={Plus} label={t('zoomIn')} onPress={() => onZoom(1)} />
      </View>
      <IconButton
        icon={LocateFixed}
        label={t('locate.button')}
        isDisabled={isLocating}
        onPress={onLocate}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  start: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  zoom: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.control },
}));
