import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../data/useCurrentUser';
import { createThemedStyles, useTheme } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

function ZoneRow({ zone: { effort, minPctMas, maxPctMas, pace, previousPace, heartRate } }) {
  const { t } = useTranslation('training');
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const formatRange = range => units.formatPaceRange(range.slowSecPerKm, range.fastSecPerKm);
  const percent = minPctMas === maxPctMas ? minPctMas : `${minPctMas}–${maxPctMas}`;
  const hasChanged = previousPace && formatRange(previousPace) !== formatRange(pace);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.marker, { backgroundColor: colors.blocks[effort] }]} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{t(`zones.${effort}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('zones.percentOfMas', { percent })}
          </Text>
          {heartRate ? (
            <Text variant="caption" color="textSecondary">
              {t('zones.heartRate', heartRate)}
            </Text>
          ) : null}
        </View>
        <View style={styles.paces}>
          <Text variant="button">
            {formatRange(pace)}
            <Text variant="caption" color="textSecondary">{` ${units.paceUnit}`}</Text>
          </Text>
          {hasChanged ? (
            <Text variant="caption" color="textSecondary">
              {t('zones.previousPace', { pace: formatRange(previousPace) })}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

/**
 * The training paces, each beside the one that it replaces.
 * @param {{zones: import('../data/generated/schema').TrainingZone[]}} props
 */
export function ZoneList({ zones }) {
  return (
    <Card isList>
      {zones.map(zone => (
        <ZoneRow key={zone.effort} zone={zone} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm + 2 },
  marker: { width: 6, marginVertical: spacing.xs, borderRadius: radii.pill },
  content: isLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: isLargeText ? {} : { flex: 1 },
  paces: { alignItems: isLargeText ? 'flex-start' : 'flex-end' },
}));
