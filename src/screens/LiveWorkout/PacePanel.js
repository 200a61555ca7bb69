import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording, useRecordingField } from '../../data/useRecording';
import { formatBlockTarget } from '../../format/session';
import { getToleratedPaces } from '../../recording/paceTarget';
import { createThemedStyles } from '../../theme';
import { useCurrentBlock } from './BlockProgress';

const VERDICT_APPEARANCES = {
  onTarget: { icon: Check, tone: 'success' },
  tooFast: { icon: ArrowDown, tone: 'warning' },
  tooSlow: { icon: ArrowUp, tone: 'warning' },
};
const BAND_START_PERCENT = 35;
const BAND_WIDTH_PERCENT = 30;

/** Returns the pace's position on the gauge, whose band spans the tolerated paces. */
function getMarkerPercent(paceSecPerKm, target) {
  const { slowSecPerKm, fastSecPerKm } = getToleratedPaces(target);
  const bandFraction = (slowSecPerKm - paceSecPerKm) / (slowSecPerKm - fastSecPerKm);
  return Math.min(Math.max(BAND_START_PERCENT + bandFraction * BAND_WIDTH_PERCENT, 2), 98);
}

/** Shows a pause, and otherwise how the pace compares with the target. */
export function StatusPill({ style }) {
  const { t } = useTranslation('recording');
  const isPaused = useRecording(snapshot => ['paused', 'interrupted'].includes(snapshot?.status));
  const isAutoPaused = useRecordingField('isAutoPaused');
  const verdict = useRecordingField('paceVerdict');
  if (isPaused) {
    return (
      <Pill
        icon={Pause}
        tone="warning"
        label={t(isAutoPaused ? 'live.autoPaused' : 'live.paused')}
        style={style}
      />
    );
  }
  return verdict ? (
    <Pill label={t(`live.verdicts.${verdict}`)} {...VERDICT_APPEARANCES[verdict]} style={style} />
  ) : null;
}

/** How to run a block that has no target pace. */
export function EffortHint({ align }) {
  const units = useUnits();
  const block = useCurrentBlock();
  return block.effort ? (
    <Text color="textSecondary" align={align}>
      {formatBlockTarget(block, units)}
    </Text>
  ) : null;
}

function PaceGauge({ target, paceSecPerKm }) {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const styles = useStyles();
  const labels = [
    t('live.slower'),
    t('live.target', { pace: units.formatPaceRange(target.slowSecPerKm, target.fastSecPerKm) }),
    t('live.faster'),
  ];
  return (
    <View style={styles.gauge}>
      <View aria-hidden style={styles.track}>
        <View style={styles.band} />
        {paceSecPerKm ? (
          <View style={[styles.marker, { left: `${getMarkerPercent(paceSecPerKm, target)}%` }]} />
        ) : null}
      </View>
      <View style={styles.labels}>
        {labels.map(label => (
          <Text
            key={label}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function PacePanel() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const styles = useStyles();
  const paceSecPerKm = useRecordingField('paceSecPerKm');
  const target = useCurrentBlock().pace;
  const pace = units.formatPace(paceSecPerKm);

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={t('live.paceLabel', { pace, unit: units.paceUnit })}
          style={styles.pace}
        >
          <Text
            variant="display"
            color={paceSecPerKm ? 'text' : 'outline'}
            isTabular
            style={[styles.number, !paceSecPerKm && styles.placeholder]}
          >
            {paceSecPerKm ? pace : t('live.noPace')}
          </Text>
          <Text variant="heading" color="textSecondary">
            {units.paceUnit}
          </Text>
        </View>
        <StatusPill style={styles.pill} />
      </View>
      {target ? <PaceGauge target={target} paceSecPerKm={paceSecPerKm} /> : <EffortHint />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isNarrow, radii, spacing }) => ({
  panel: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  pace: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  number: isNarrow ? { fontSize: 56, lineHeight: 62, letterSpacing: -2 } : {},
  placeholder: { letterSpacing: 0, fontVariant: [] },
  pill: { alignSelf: 'flex-end', marginBottom: spacing.sm },
  gauge: { gap: spacing.sm, paddingTop: spacing.sm },
  track: {
    height: 8,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  band: {
    height: 8,
    marginLeft: `${BAND_START_PERCENT}%`,
    width: `${BAND_WIDTH_PERCENT}%`,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: 12,
    height: 26,
    marginLeft: -6,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
