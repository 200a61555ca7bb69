import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { HeroFigure } from '../../components/HeroFigure';
import { HeroHeader } from '../../components/HeroHeader';
import { Pill } from '../../components/Pill';
import { Stat, StatRow } from '../../components/Stat';
import { useCountUp } from '../../components/useCountUp';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber, formatSignedNumber } from '../../format/number';
import { formatDate } from '../../format/time';

function ChangePill({ masKmh, previousTest }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  // The difference of the rounded speeds, so that it agrees with the figures on screen.
  const change = Number(units.formatSpeed(masKmh)) - Number(units.formatSpeed(previousTest.masKmh));
  const date = formatDate(previousTest.takenOn);

  if (change === 0) {
    return <Pill label={t('result.unchanged', { date })} />;
  }
  return (
    <Pill
      tone={change > 0 ? 'success' : 'neutral'}
      icon={change > 0 ? TrendingUp : TrendingDown}
      label={t('result.change', { change: formatSignedNumber(change, 1), date })}
    />
  );
}

/** @param {{test: import('../../data/generated/schema').FitnessTest}} props */
export function ResultHero({ test: { type, masKmh, distanceM, vo2max, avgHr, previousTest } }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  const factor = useCountUp();

  return (
    <HeroCard>
      <HeroHeader title={t(`testNames.${type}`)}>
        {previousTest ? <ChangePill masKmh={masKmh} previousTest={previousTest} /> : null}
      </HeroHeader>
      <HeroFigure
        label={t('result.mas')}
        value={units.formatSpeed(masKmh)}
        shownValue={units.formatSpeed(masKmh * factor)}
        unit={units.speedUnit}
      />
      <StatRow>
        <Stat label={t('distance')} unit={t('meters')} value={formatNumber(distanceM * factor)} />
        <Stat label={t('result.vo2max')} value={formatNumber(vo2max * factor, 1)} />
        <Stat
          label={t('result.avgHr')}
          unit={t('result.bpm')}
          value={formatNumber(avgHr * factor)}
        />
      </StatRow>
    </HeroCard>
  );
}
