import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Watch from 'lucide-react-native/icons/watch';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatClock, formatDate } from '../../format/time';
import { formatWorkoutType } from '../../format/workout';
import { createThemedStyles, useTheme, withOpacity } from '../../theme';

const THUMBNAIL_SIZE = 64;
const ICONS = {
  strength: { Icon: Dumbbell, tone: 'strength' },
  mobility: { Icon: PersonStanding, tone: 'mobility' },
  watch: { Icon: Watch, tone: 'tempo' },
  run: { Icon: Footprints, tone: 'easy' },
};
const STATUS_COLORS = {
  pending: 'warning',
  uploading: 'accentText',
  refused: 'danger',
  invalid: 'warning',
};

function Thumbnail({ workout }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (workout.route) {
    return <RouteThumbnail route={workout.route} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />;
  }
  const { Icon, tone } = ICONS[workout.type] ?? ICONS[workout.source] ?? ICONS.run;
  return (
    <View style={[styles.icon, { backgroundColor: withOpacity(colors.blocks[tone], 0.25) }]}>
      <Icon size={26} color={colors.text} />
    </View>
  );
}

function Remark({ workout, status }) {
  const { t } = useTranslation('workout');
  if (status !== 'finished') {
    return (
      <Text variant="captionStrong" color={STATUS_COLORS[status]}>
        {t(`history.statuses.${status}`)}
      </Text>
    );
  }
  const count = workout.cellCounts.captured + workout.cellCounts.retaken;
  return count > 0 ? (
    <Text variant="captionStrong" color="accentText">
      {t('history.cells', { count })}
    </Text>
  ) : null;
}

function formatFigures({ distanceM, durationSec, runDurationSec, setCount }, units, t) {
  if (distanceM === 0) {
    const time = formatClock(durationSec);
    return setCount > 0 ? `${time} · ${t('history.sets', { count: setCount })}` : time;
  }
  const pace = units.formatPaceWithUnit((runDurationSec / distanceM) * 1000);
  return [units.formatDistanceWithUnit(distanceM, 2), formatClock(runDurationSec), pace].join(
    ' · ',
  );
}

/** `status` is the workout's, or that of its upload while it is on the phone. */
export const WorkoutRow = memo(function WorkoutRow({ workout, status }) {
  const { t } = useTranslation('workout');
  const navigation = useNavigation();
  const units = useUnits();
  const styles = useStyles();

  return (
    <Card
      style={styles.row}
      onPress={() => navigation.navigate('WorkoutSummary', { workoutId: workout.id })}
    >
      <Thumbnail workout={workout} />
      <View style={styles.labels}>
        <View style={styles.overline}>
          <Text variant="caption" color="textSecondary">
            {formatDate(workout.localDate ?? workout.startedAt, 'weekdayDayMonth')}
          </Text>
          <Remark workout={workout} status={status} />
        </View>
        <Text variant="bodyStrong">{formatWorkoutType(workout)}</Text>
        <Text variant="caption">{formatFigures(workout, units, t)}</Text>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ isLargeText, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  icon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  labels: { flex: 1, gap: 2 },
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
