import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { createThemedStyles } from '../../theme';
import { CollapsibleRows } from './CollapsibleRows';
import { listSplitRows } from './figures';

function SplitRow({ split }) {
  const { t } = useTranslation('workout');
  const units = useUnits();
  const styles = useStyles();
  const label = split.isPartial ? units.formatDistance(split.distanceM) : String(split.number);
  const pace = units.formatPace(split.paceSecPerKm);
  const row = t('splits.row', { label, pace, unit: units.distanceUnit, paceUnit: units.paceUnit });

  return (
    <View
      accessible
      role="group"
      aria-label={split.isFastest ? t('splits.fastestRow', { row }) : row}
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" isTabular style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            split.isFastest && styles.fastestBar,
            { width: `${split.barFraction * 100}%` },
          ]}
        />
      </View>
      <Text variant="bodyStrong" align="right" isTabular style={styles.pace}>
        {pace}
      </Text>
    </View>
  );
}

/** @param {{workout: import('./figures').Workout}} props */
export function SplitsCard({ workout }) {
  const { t } = useTranslation('workout');
  const units = useUnits();
  const styles = useStyles();
  const splits = units.system === 'metric' ? workout.kmSplits : workout.mileSplits;
  const rows = listSplitRows(splits, units.distanceUnitM);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('splits.title')} note={t('splits.note', { unit: units.paceUnit })} />
      <Card style={styles.card}>
        <CollapsibleRows
          rows={rows.map(split => (
            <SplitRow key={split.number} split={split} />
          ))}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: typography.caption.fontSize * 2.5 },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: radii.pill, backgroundColor: colors.blocks.easy },
  fastestBar: { backgroundColor: colors.accent },
  pace: { width: typography.bodyStrong.fontSize * 3.1 },
}));
