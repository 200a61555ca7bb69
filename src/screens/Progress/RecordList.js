import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatClock, formatDate } from '../../format/time';
import { useTheme } from '../../theme';

const DISTANCES = ['1k', '5k', '10k', '21k', '42k'];

function RecordRow({ distance, record }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { colors, isLargeText, isNarrow } = useTheme();
  const units = useUnits();

  const title = t([`raceDistances.${distance}`, `records.distances.${distance}`]);
  const emblem = (
    <Hexagon size={42} color={record ? colors.medals.gold : colors.track}>
      <Text aria-hidden variant="micro" color={record ? 'onBright' : 'textSecondary'}>
        {distance.toUpperCase()}
      </Text>
    </Hexagon>
  );

  if (!record) {
    return <ListRow leading={emblem} title={title} subtitle={t('records.notSet')} />;
  }
  const separator = isNarrow || isLargeText ? '\n' : ' · ';
  const pace = units.formatPaceWithUnit(record.paceSecPerKm);
  return (
    <ListRow
      leading={emblem}
      title={title}
      subtitle={[pace, formatDate(record.achievedOn, 'full')].join(separator)}
      value={formatClock(record.durationSec)}
      onPress={() => navigation.navigate('WorkoutSummary', { workoutId: record.workoutId })}
    />
  );
}

/** @param {{records: import('../../data/generated/schema').PersonalRecord[]}} props */
export function RecordList({ records }) {
  const { t } = useTranslation('progress');
  return (
    <>
      <SectionHeader title={t('records.title')} note={t('records.note')} />
      <Card isList>
        {DISTANCES.map(distance => (
          <RecordRow
            key={distance}
            distance={distance}
            record={records.find(record => record.distance === distance)}
          />
        ))}
      </Card>
    </>
  );
}
