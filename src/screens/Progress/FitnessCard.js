import { useNavigation } from '@react-navigation/native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ChartPlaceholder } from '../../components/charts/ChartPlaceholder';
import { summarizeSeries } from '../../components/charts/summary';
import { TrendChart } from '../../components/charts/TrendChart';
import { useChartSelection } from '../../components/charts/useChartSelection';
import { Pill } from '../../components/Pill';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber, formatSignedNumber } from '../../format/number';
import { formatDate } from '../../format/time';
import { createThemedStyles } from '../../theme';

const MIN_RANGE_KMH = 1;

/** The history of MAS and VO₂max. One line serves both, since VO₂max is a multiple of MAS. */
export function FitnessCard({ tests }) {
  return <HeroCard>{tests.length > 0 ? <TestHistory tests={tests} /> : <NoTests />}</HeroCard>;
}

function NoTests() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <>
      <Text variant="subtitle" role="heading">
        {t('fitness.emptyTitle')}
      </Text>
      <ChartPlaceholder message={t('fitness.emptyMessage')} />
      <Button title={t('fitness.takeTest')} onPress={() => navigation.navigate('TestIntro')} />
    </>
  );
}

function ChangePill({ fromKmh, toKmh }) {
  const { t } = useTranslation('progress');
  const percent = Math.round((toKmh / fromKmh - 1) * 100);
  const otherIcon = percent < 0 ? TrendingDown : MoveRight;
  return (
    <Pill
      tone={percent > 0 ? 'success' : 'neutral'}
      icon={percent > 0 ? TrendingUp : otherIcon}
      label={t('percent', { percent: formatSignedNumber(percent) })}
    />
  );
}

function TestHistory({ tests }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const units = useUnits();
  const selection = useChartSelection(tests.length);

  const test = tests[selection.index];
  const points = tests.map(({ takenOn, masKmh }) => ({ date: takenOn, value: masKmh }));

  return (
    <>
      <View style={styles.header}>
        <Stat
          label={t('fitness.mas')}
          unit={units.speedUnit}
          value={units.formatSpeed(test.masKmh)}
          style={styles.stat}
        />
        {tests.length > 1 ? <ChangePill fromKmh={tests[0].masKmh} toKmh={test.masKmh} /> : null}
      </View>
      {tests.length > 1 ? (
        <TrendChart
          points={points}
          selection={selection}
          labels={points.map(point => units.formatSpeed(point.value))}
          minRange={MIN_RANGE_KMH}
          summary={summarizeSeries(t('fitness.mas'), points, units.formatSpeedWithUnit)}
          valueText={`${formatDate(test.takenOn)}, ${units.formatSpeedWithUnit(test.masKmh)}`}
        />
      ) : (
        <ChartPlaceholder hasFirstPoint message={t('fitness.onePoint')} />
      )}
      <StatRow style={styles.details}>
        <Stat isSmall label={t('fitness.vo2max')} value={formatNumber(test.vo2max, 1)} />
        <Stat isSmall label={t('fitness.testedOn')} value={formatDate(test.takenOn, 'full')} />
      </StatRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, spacing }) => ({
  header: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  stat: { flexBasis: 'auto', flexShrink: 1 },
  details: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.track },
}));
