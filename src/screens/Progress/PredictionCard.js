import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyChartCard } from '../../components/charts/ChartPlaceholder';
import { Explanation } from '../../components/charts/Explanation';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatClock } from '../../format/time';

/** @param {{predictions: import('../../data/generated/schema').RacePrediction[]}} props */
export function PredictionCard({ predictions }) {
  const { t } = useTranslation('progress');
  if (predictions.length === 0) {
    return <EmptyChartCard label={t('predictions.label')} message={t('predictions.empty')} />;
  }
  return (
    <Card>
      <View>
        <Text variant="caption" color="textSecondary" role="heading">
          {t('predictions.label')}
        </Text>
        {predictions.map(({ distance, timeSec, fastSec, slowSec }) => (
          <ListRow
            key={distance}
            title={t(`raceDistances.${distance}`)}
            subtitle={t('predictions.range', {
              fast: formatClock(fastSec),
              slow: formatClock(slowSec),
            })}
            value={formatClock(timeSec)}
          />
        ))}
      </View>
      <Explanation text={t('predictions.explanation')} />
    </Card>
  );
}
