import { useTranslation } from 'react-i18next';
import { DistanceStat, HeartRateStat, TimeStat } from '../../components/recording/LiveStats';
import { Stat, StatRow } from '../../components/Stat';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording } from '../../data/useRecording';
import { MIN_AVERAGE_PACE_DISTANCE_M, useCurrentBlock } from './BlockProgress';

function RaceDistanceStat() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const distance = useRecording(snapshot => units.formatDistance(snapshot?.blockDistanceM ?? 0));
  return <Stat label={t('live.raceDistance')} unit={units.distanceUnit} value={distance} />;
}

function RacePaceStat() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const pace = useRecording(snapshot =>
    snapshot?.blockDistanceM >= MIN_AVERAGE_PACE_DISTANCE_M
      ? units.formatAveragePace(snapshot.blockElapsedSec, snapshot.blockDistanceM)
      : t('noValue'),
  );
  return <Stat label={t('live.raceAverage')} unit={units.paceUnit} value={pace} />;
}

/** The workout's totals, or a race's own figures, which leave the warm-up out. */
export function RunStats() {
  const isRace = useCurrentBlock().effort === 'race';
  return (
    <StatRow>
      {isRace ? <RaceDistanceStat /> : <TimeStat />}
      {isRace ? <RacePaceStat /> : <DistanceStat />}
      <HeartRateStat />
    </StatRow>
  );
}
