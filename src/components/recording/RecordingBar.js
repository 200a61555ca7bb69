import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording, useRecordingField } from '../../data/useRecording';
import { formatClock } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UploadsBar } from './UploadsBar';
import { useRecordingDestination } from './useRecordingDestination';

function ActiveBar() {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const navigation = useNavigation();
  const { title, screenName } = useRecordingDestination();
  const status = useRecordingField('status');
  const durationSec = useRecordingField('durationSec');
  const distance = useRecording(snapshot =>
    snapshot?.plan.source === 'gps' ? units.formatDistanceWithUnit(snapshot.distanceM, 2) : null,
  );

  return (
    <Touchable
      aria-label={t('bar.open', { title })}
      onPress={() => navigation.navigate(screenName)}
      style={styles.bar}
    >
      <View style={[styles.dot, status !== 'recording' && styles.pausedDot]} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" color="onAccent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onAccent" isTabular>
          {[t(`bar.statuses.${status}`), distance].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text variant="heading" color="onAccent" isTabular>
        {formatClock(durationSec)}
      </Text>
      <ChevronUp size={20} color={colors.onAccent} />
    </Touchable>
  );
}

/** Above the tabs: the way back to the current recording, or else the waiting uploads. */
export function RecordingBar() {
  return useRecording(snapshot => snapshot !== null) ? <ActiveBar /> : <UploadsBar />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.accent,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.success },
  pausedDot: { backgroundColor: colors.warning },
  labels: { flex: 1 },
}));
