import { useTranslation } from 'react-i18next';
import { WeeklyBarChart } from '../../components/charts/WeeklyBarChart';
import { WeeklyCard } from '../../components/charts/WeeklyCard';
import { PremiumLock } from '../../components/PremiumLock';
import { QueryPlaceholder } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { formatNumber } from '../../format/number';
import { useTheme } from '../../theme';
import { PredictionCard } from './PredictionCard';
import { ZoneCard } from './ZoneCard';

const MIN_RANGE_CELLS = 5;

function formatMinutes(durationSec) {
  return formatNumber(durationSec / 60);
}

function InsightCards({ insights: { weeks, zoneDurations, predictions } }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  return (
    <>
      <ZoneCard durations={zoneDurations} />
      <WeeklyCard
        label={t('adherence.label')}
        unit={t('adherence.unit')}
        weeks={weeks}
        getValue={week => week.runSec}
        formatValue={formatMinutes}
        getDetail={week => t('planned', { amount: formatMinutes(week.plannedRunSec) })}
        explanation={t('adherence.explanation')}
        emptyMessage={t('adherence.empty')}
        chart={WeeklyBarChart}
        chartProps={{ targets: weeks.map(week => week.plannedRunSec) }}
      />
      <WeeklyCard
        label={t('load.label')}
        weeks={weeks}
        getValue={week => week.trainingLoad}
        explanation={t('load.explanation')}
        emptyMessage={t('load.empty')}
        chart={WeeklyBarChart}
        chartProps={{ color: colors.blocks.strength }}
      />
      <PredictionCard predictions={predictions} />
      <WeeklyCard
        label={t('territory.label')}
        weeks={weeks}
        getValue={week => week.heldCellCount}
        getDetail={week =>
          t('territory.change', { gained: week.gainedCellCount, lost: week.lostCellCount })
        }
        explanation={t('territory.explanation')}
        emptyMessage={t('territory.empty')}
        chartProps={{ minRange: MIN_RANGE_CELLS, color: colors.cells.mine }}
      />
    </>
  );
}

/**
 * The premium charts, or their lock.
 * @param {{isUnlocked: boolean, query: object}} props `query` is that of getProgressInsights.
 */
export function Insights({ isUnlocked, query }) {
  const { t } = useTranslation('progress');

  function renderContent() {
    if (!isUnlocked || query.error?.code === 'premium_required') {
      return <PremiumLock title={t('insights.lockTitle')} message={t('insights.lockMessage')} />;
    }
    if (query.currentData) {
      return <InsightCards insights={query.currentData} />;
    }
    return <QueryPlaceholder query={query} skeleton={<SkeletonRows count={2} height={220} />} />;
  }

  return (
    <>
      <SectionHeader title={t('insights.title')} note={t('insights.note')} />
      {renderContent()}
    </>
  );
}
