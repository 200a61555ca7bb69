import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { summarizeSeries } from '../../components/charts/summary';
import { TrendChart } from '../../components/charts/TrendChart';
import { useChartSelection } from '../../components/charts/useChartSelection';
import { HeroFigure } from '../../components/HeroFigure';
import { HeroHeader } from '../../components/HeroHeader';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatSignedNumber } from '../../format/number';
import { formatDate } from '../../format/time';

const MIN_CHART_RANGE_KG = 2;
const STEADY_CHANGE_KG = 0.1;
const FAST_WEEKLY_LOSS_SHARE = 0.01;

function ChangePill({ changeKg, isLossWelcome }) {
  const { t } = useTranslation('training');
  const { weightUnit: unit, weightUnitKg } = useUnits();
  if (Math.abs(changeKg) < STEADY_CHANGE_KG) {
    return <Pill label={t('weight.steady')} />;
  }
  const change = formatSignedNumber(changeKg / weightUnitKg, 1);
  return (
    <Pill
      tone={changeKg < 0 && isLossWelcome ? 'success' : 'neutral'}
      label={t('weight.weeklyChange', { change, unit })}
    />
  );
}

/** @param {{log: import('../../data/generated/schema').WeightLog}} props With at least one entry. */
export function WeightTrendCard({ log: { entries, weeklyChangeKg, allowsWeightLossWording } }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  const selection = useChartSelection(entries.length);

  const { date, trendKg } = entries[selection.index];
  const points = entries.map(entry => ({ date: entry.date, value: entry.trendKg }));
  const isLossFast = weeklyChangeKg < -FAST_WEEKLY_LOSS_SHARE * entries.at(-1).trendKg;
  const isLossWelcome = allowsWeightLossWording && !isLossFast;

  return (
    <>
      <HeroCard>
        <HeroHeader title={t('weight.trend')}>
          {weeklyChangeKg === undefined ? null : (
            <ChangePill changeKg={weeklyChangeKg} isLossWelcome={isLossWelcome} />
          )}
        </HeroHeader>
        <HeroFigure
          label={formatDate(date, 'weekdayDayMonth')}
          value={units.formatWeight(trendKg)}
          unit={units.weightUnit}
        />
        {points.length > 1 ? (
          <TrendChart
            points={points}
            selection={selection}
            minRange={MIN_CHART_RANGE_KG}
            summary={summarizeSeries(t('weight.trend'), points, units.formatWeightWithUnit)}
            valueText={`${formatDate(date)}, ${units.formatWeightWithUnit(trendKg)}`}
          />
        ) : null}
        <Text variant="caption" color="textSecondary">
          {t(points.length > 1 ? 'weight.trendHint' : 'weight.firstEntryHint')}
        </Text>
      </HeroCard>
      {isLossFast ? (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('weight.fastLoss.title')}
          message={t('weight.fastLoss.message')}
        />
      ) : null}
    </>
  );
}
