import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeekKind } from '../format/plan';
import { formatSessionType, getSessionTone } from '../format/session';
import { formatDuration } from '../format/time';
import { createThemedStyles, useTheme } from '../theme';
import { Card } from './Card';
import { Hexagon } from './Hexagon';
import { Text } from './Text';

function OutlineWeek({ week, number }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.week}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t('outline.week', { number })}</Text>
        {week.phase ? (
          <Text variant="caption" color="textSecondary">
            {formatWeekKind(week)}
          </Text>
        ) : null}
      </View>
      <View style={styles.content}>
        <Text variant="button">{formatDuration(week.runSec)}</Text>
        {week.sessionTypes.length > 0 ? (
          <View
            accessible
            role="img"
            aria-label={week.sessionTypes.map(formatSessionType).join(', ')}
            style={styles.sessions}
          >
            {week.sessionTypes.map((type, index) => (
              <Hexagon key={index} size={16} color={colors.blocks[getSessionTone(type)]} />
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

/**
 * The weeks of a month that has not started, with a hexagon for each session.
 * @param {{outline: import('../data/generated/schema').MonthOutline}} props
 */
export function MonthOutlineCard({ outline }) {
  const { t } = useTranslation('plan');

  return (
    <Card>
      <View>
        <Text variant="heading" role="heading">
          {t('outline.title', { monthIndex: outline.monthIndex })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('outline.volume', { duration: formatDuration(outline.weeklyRunSec) })}
        </Text>
      </View>
      {outline.weeks.map((week, index) => (
        <OutlineWeek key={index} week={week} number={index + 1} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, spacing }) => ({
  week: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  content: { alignItems: isLargeText ? 'flex-start' : 'flex-end', gap: 2 },
  sessions: { flexDirection: 'row', gap: 2 },
}));
