import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber, formatSignedNumber } from '../../format/number';
import { formatReasons } from '../../format/session';
import { createThemedStyles, useTheme } from '../../theme';

function ChangeCard({ label, previous, next, formatValue, message }) {
  const { t } = useTranslation('training');
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round((next / previous - 1) * 100);
  const values = { label, previous: formatValue(previous), next: formatValue(next) };

  return (
    <Card>
      <View accessible role="group" aria-label={t('review.changeSummary', values)}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={styles.figures}>
          {previous === next ? null : (
            <>
              <Text variant="stat" color="textSecondary">
                {values.previous}
              </Text>
              <ArrowRight size={20} color={colors.textSecondary} />
            </>
          )}
          <Text variant="stat" style={styles.next}>
            {values.next}
          </Text>
          <Pill
            tone={percent > 0 ? 'success' : 'neutral'}
            label={percent === 0 ? t('review.unchanged') : `${formatSignedNumber(percent)}%`}
            style={styles.pill}
          />
        </View>
      </View>
      {message ? <Text>{message}</Text> : null}
    </Card>
  );
}

/**
 * How the volume changes and why, and the change in MAS if the month had a retest.
 * @param {{review: import('../../data/generated/schema').MonthReview}} props
 */
export function ReviewChanges({ review: { plan, nextMonth, reasons, startMasKmh, endMasKmh } }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  return (
    <>
      <ChangeCard
        label={t('review.volume')}
        previous={plan.weeklyRunSec}
        next={nextMonth.weeklyRunSec}
        formatValue={durationSec => formatNumber(durationSec / 60)}
        message={formatReasons(reasons)}
      />
      {startMasKmh && endMasKmh && startMasKmh !== endMasKmh ? (
        <ChangeCard
          label={t('review.mas', { unit: units.speedUnit })}
          previous={startMasKmh}
          next={endMasKmh}
          formatValue={units.formatSpeed}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  next: { flexGrow: 1 },
  pill: { alignSelf: 'center' },
}));
