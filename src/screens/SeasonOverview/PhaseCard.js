import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { Text } from '../../components/Text';
import { formatPhase } from '../../format/session';
import { formatDate, formatDuration } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { containsDate, TONE_BY_PHASE } from './seasonPhases';

// The rest of the track leaves room for the note after a lighter week.
const PEAK_BAR_PERCENT = 76;

function WeekRow({ week, peakSec, color, isCurrent }) {
  const { t } = useTranslation('plan');
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const variant = isCurrent ? 'captionStrong' : 'caption';
  const note =
    (week.hasRace && t('season.raceWeek')) || (week.isRecoveryWeek && t('season.lightWeek'));

  return (
    <View accessible style={styles.week}>
      <Text
        variant={variant}
        color={isCurrent ? 'accentText' : 'textSecondary'}
        style={styles.date}
      >
        {isCurrent ? t('season.now') : formatDate(week.startDate)}
      </Text>
      <View style={styles.track}>
        {isLargeText ? null : (
          <View
            style={[
              styles.bar,
              {
                width: `${(PEAK_BAR_PERCENT * week.runSec) / (peakSec || 1)}%`,
                backgroundColor: color,
              },
            ]}
          />
        )}
        {note ? (
          <Text variant="micro" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} align="right" isTabular style={styles.duration}>
        {formatDuration(week.runSec)}
      </Text>
    </View>
  );
}

/**
 * One phase, with what it is for and the volume of each of its weeks.
 * @param {object} props
 * @param {ReturnType<typeof import('./seasonPhases').groupByPhase>[number]} props.group
 * @param {number} props.peakSec The season's highest weekly volume.
 * @param {string} props.today
 */
export function PhaseCard({ group: { phase, weeks }, peakSec, today }) {
  const { t } = useTranslation('plan');
  const color = useTheme().colors.blocks[TONE_BY_PHASE[phase]];
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Hexagon size={18} color={color} />
        <Text variant="button" role="heading" style={styles.title}>
          {formatPhase(phase)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('season.weekCount', { count: weeks.length })}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`season.phaseDescriptions.${phase}`)}
      </Text>
      {weeks.map(week => (
        <WeekRow
          key={week.startDate}
          week={week}
          peakSec={peakSec}
          color={color}
          isCurrent={containsDate(week, today)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText, radii, spacing }) => ({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  week: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  date: { minWidth: 50 },
  track: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  bar: { flexShrink: 1, height: 8, borderRadius: radii.pill },
  duration: { minWidth: 72 },
}));
