// Each figure renders only when its own text changes.
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording, useRecordingField } from '../../data/useRecording';
import { formatClock } from '../../format/time';
import { Stat } from '../Stat';

const MAX_FRESH_AGE_SEC = 15;

export function TimeStat() {
  const { t } = useTranslation('recording');
  return <Stat label={t('live.time')} value={formatClock(useRecordingField('durationSec'))} />;
}

export function DistanceStat() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const distance = useRecording(snapshot => units.formatDistance(snapshot?.distanceM ?? 0));
  return <Stat label={t('live.distance')} unit={units.distanceUnit} value={distance} />;
}

export function HeartRateStat() {
  const { t } = useTranslation('recording');
  const { bpm, ageSec } = useRecordingField('heartRate') ?? {};
  if (!(ageSec > MAX_FRESH_AGE_SEC)) {
    return <Stat label={t('live.heartRate')} value={bpm ? String(bpm) : t('noValue')} />;
  }
  const label =
    ageSec < 60
      ? t('live.heartRateSecondsAgo', { count: ageSec })
      : t('live.heartRateMinutesAgo', { count: Math.floor(ageSec / 60) });
  return <Stat label={label} value={String(bpm)} color="textSecondary" />;
}
