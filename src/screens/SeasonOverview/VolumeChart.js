import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { formatPhase } from '../../format/session';
import { formatDate, formatDuration } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { containsDate, TONE_BY_PHASE } from './seasonPhases';

const BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const DENSE_WEEK_COUNT = 30;

function WeekBar({ week, peakSec, isCurrent }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * week.runSec) / peakSec);
  const backgroundColor = colors.blocks[TONE_BY_PHASE[week.phase]];

  return (
    <View style={styles.column}>
      {week.hasRace ? <Flag size={14} color={colors.text} style={styles.flag} /> : null}
      <View
        style={[styles.bar, week.isRecoveryWeek && styles.lightBar, { height, backgroundColor }]}
      />
      <View style={[styles.marker, isCurrent && styles.currentMarker]} />
    </View>
  );
}

/**
 * The weekly volume as bars in the colours of their phases, for a hero card.
 * @param {object} props
 * @param {import('./seasonPhases').TrainingWeek[]} props.weeks At least one.
 * @param {number} props.peakSec
 * @param {string} props.today
 */
export function VolumeChart({ weeks, peakSec, today }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();
  const phases = [...new Set(weeks.map(week => week.phase))];
  const currentWeek = weeks.find(week => containsDate(week, today));
  const longestRunSec = Math.max(...weeks.map(week => week.longestRunSec));
  const label = t('season.chart', {
    count: weeks.length,
    first: formatDuration(weeks[0].runSec),
    peak: formatDuration(peakSec),
  });
  const stats = [
    ['thisWeek', currentWeek?.runSec ?? NaN],
    ['peakWeek', peakSec],
    ['longestRun', longestRunSec],
  ];

  return (
    <>
      <Text variant="overline" color="textSecondary">
        {t('season.volume')}
      </Text>
      <View accessible role="img" aria-label={label} style={styles.chart}>
        <View style={[styles.bars, weeks.length > DENSE_WEEK_COUNT && styles.denseBars]}>
          {weeks.map(week => (
            <WeekBar
              key={week.startDate}
              week={week}
              peakSec={peakSec || 1}
              isCurrent={week === currentWeek}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {[weeks[0], weeks.at(-1)].map((week, index) => (
            <Text key={index} variant="micro" color="textSecondary">
              {formatDate(week.startDate)}
            </Text>
          ))}
        </View>
        <View style={styles.legend}>
          {phases.map(phase => (
            <View key={phase} style={styles.legendItem}>
              <View
                style={[styles.dot, { backgroundColor: colors.blocks[TONE_BY_PHASE[phase]] }]}
              />
              <Text variant="caption" color="textSecondary">
                {formatPhase(phase)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <StatRow>
        {stats.map(([name, durationSec]) => (
          <Stat key={name} label={t(`season.${name}`)} value={formatNumber(durationSec / 60)} />
        ))}
      </StatRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  denseBars: { gap: 1 },
  column: { flex: 1, gap: spacing.xs },
  flag: { alignSelf: 'center' },
  bar: { borderRadius: 4 },
  lightBar: { opacity: 0.55 },
  marker: { height: 3, borderRadius: radii.pill },
  currentMarker: { backgroundColor: colors.text },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
}));
