import { useTranslation } from 'react-i18next';
import { useRecording } from '../../data/useRecording';
import { Card } from '../Card';
import { Stat, StatRow } from '../Stat';
import { DistanceStat, TimeStat } from './LiveStats';

/** What the current recording holds so far. */
export function RecordingTotals() {
  const { t } = useTranslation('recording');
  const isOutdoors = useRecording(snapshot => snapshot?.plan.source === 'gps');
  const cellCount = useRecording(snapshot => snapshot?.cells.length);
  return (
    <Card>
      <StatRow>
        <TimeStat />
        {isOutdoors ? <DistanceStat /> : null}
        {isOutdoors ? <Stat label={t('live.cellCount')} value={String(cellCount)} /> : null}
      </StatRow>
    </Card>
  );
}
