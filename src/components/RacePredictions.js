import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../data/useCurrentUser';
import { formatClock } from '../format/time';
import { Card } from './Card';
import { ListRow } from './ListRow';

// A marathon time would suggest a distance that these plans do not prepare for.
const MAX_DISTANCE_COUNTS = { health: 1, fitness: 2 };

/**
 * The range of finish times that the runner could expect today, at the distances that suit their goal.
 * @param {{predictions: import('../data/generated/schema').RacePrediction[]}} props Shortest first.
 */
export function RacePredictions({ predictions }) {
  const { t } = useTranslation();
  const { goal } = useCurrentUser();
  return (
    <Card isList>
      {predictions
        .slice(0, MAX_DISTANCE_COUNTS[goal.type])
        .map(({ distance, fastSec, slowSec }) => (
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
