import { useTranslation } from 'react-i18next';
import { formatClock } from '../format/time';
import { Card } from './Card';
import { ListRow } from './ListRow';

/**
 * The range of finish times that the runner could expect today at each race distance.
 * @param {{predictions: import('../data/generated/schema').RacePrediction[]}} props
 */
export function RacePredictions({ predictions }) {
  const { t } = useTranslation();
  return (
    <Card isList>
      {predictions.map(({ distance, fastSec, slowSec }) => (
        <ListRow
          key={distance}
          accessible
          title={t(`raceDistances.${distance}`)}
          value={`${formatClock(fastSec)}–${formatClock(slowSec)}`}
        />
      ))}
    </Card>
  );
}
