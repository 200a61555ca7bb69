import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatClock } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';

const ALIGNMENTS = ['left', 'center', 'right'];

function TableRow({ cells, ...textProps }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      {cells.map((cell, index) => (
        <Text key={index} isTabular align={ALIGNMENTS[index]} style={styles.cell} {...textProps}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** @param {{splits: import('../../data/generated/schema').RaceSplit[]}} props */
export function RaceSplits({ splits }) {
  const { t } = useTranslation('plan');
  const { isLargeText } = useTheme();
  const units = useUnits();
  const fractionDigits = units.system === 'metric' ? 0 : 1;
  const [variant, finishVariant] = isLargeText ? ['button', 'button'] : ['body', 'button'];

  return (
    <>
      <SectionHeader title={t('session.splits.title')} note={t('session.splits.note')} />
      <Card>
        <TableRow
          variant={isLargeText ? 'micro' : 'caption'}
          color="textSecondary"
          cells={[
            t('session.splits.distance'),
            t('session.splits.pace', { unit: units.paceUnit }),
            t('session.splits.time'),
          ]}
        />
        {splits.map(split => {
          const isFinish = split === splits.at(-1);
          return (
            <TableRow
              key={split.distanceM}
              variant={isFinish ? finishVariant : variant}
              cells={[
                isFinish
                  ? t('session.splits.finish')
                  : units.formatDistanceWithUnit(split.distanceM, fractionDigits),
                units.formatPace(split.paceSecPerKm),
                formatClock(split.elapsedSec),
              ]}
            />
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(() => ({ row: { flexDirection: 'row' }, cell: { flex: 1 } }));
