import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { HeroFigure } from '../../components/HeroFigure';
import { HeroHeader } from '../../components/HeroHeader';
import { Hexagon } from '../../components/Hexagon';
import { Pill } from '../../components/Pill';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useCountUp } from '../../components/useCountUp';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatDate } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';

const CELL_SIZE = 20;

/** A column with one hexagon a session, the done ones at the bottom. */
function WeekCells({ weekNumber, week: { doneCount, plannedCount } }) {
  const { t } = useTranslation('training');
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t('review.weekSummary', { weekNumber, doneCount, plannedCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      <View style={styles.cells}>
        {Array.from({ length: plannedCount }, (_, index) => (
          <Hexagon
            key={index}
            size={CELL_SIZE}
            color={index < doneCount ? colors.cells.mine : colors.blocks.recovery}
          />
        ))}
      </View>
      <Text variant="micro" color="textSecondary">
        {t('review.weekLabel', { weekNumber })}
      </Text>
    </View>
  );
}

/** @param {{review: import('../../data/generated/schema').MonthReview}} props */
export function ReviewHero({ review }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const units = useUnits();
  const factor = useCountUp();
  const { plan, doneCount, plannedCount, completionPercent, weeks } = review;

  return (
    <HeroCard>
      <HeroHeader title={t('review.title', plan)}>
        <Pill label={`${formatDate(plan.startDate)} – ${formatDate(plan.endDate)}`} />
      </HeroHeader>
      {plannedCount > 0 ? (
        <View style={styles.completion}>
          <HeroFigure
            label={t('review.sessionsDone', { doneCount, count: plannedCount })}
            value={formatNumber(completionPercent)}
            shownValue={formatNumber(completionPercent * factor)}
            unit="%"
          />
          <View style={styles.weeks}>
            {weeks.map((week, index) =>
              week.plannedCount > 0 ? (
                <WeekCells key={index} weekNumber={index + 1} week={week} />
              ) : null,
            )}
          </View>
        </View>
      ) : (
        <Text variant="subtitle">{t('review.monthOff')}</Text>
      )}
      <StatRow>
        <Stat
          label={t('distance')}
          unit={units.distanceUnit}
          value={units.formatDistance(review.distanceM, 0)}
        />
        <Stat
          label={t('review.time')}
          unit={t('review.hours')}
          value={formatNumber(review.runSec / 3600, 1)}
        />
        <Stat
          label={t('review.longest')}
          unit={t('review.minutes')}
          value={formatNumber(review.longestRunSec / 60)}
        />
      </StatRow>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  completion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  week: { alignItems: 'center', gap: spacing.xs },
  cells: { flexDirection: 'column-reverse', gap: 1 },
}));
