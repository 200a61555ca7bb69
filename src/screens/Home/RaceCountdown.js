import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatClock, formatDate } from '../../format/time';
import { useTheme } from '../../theme';

/**
 * The days until the runner's race, which lead to its outlook. Null from race day on.
 * @param {{home: import('../../data/generated/schema').Home}} props
 */
export function RaceCountdown({ home: { plan, today } }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { raceDate, targetDistance, targetTimeSec } = useCurrentUser().goal;
  if (plan?.goal !== 'performance' || !raceDate || raceDate <= today) {
    return null;
  }
  const date = formatDate(raceDate, 'weekdayDayMonth');

  return (
    <Card isList>
      <ListRow
        icon={Flag}
        tint={colors.blocks.intervals}
        title={t('home.race.countdown', {
          distance: t(`raceDistances.${targetDistance}`),
          count: differenceInCalendarDays(parseISO(raceDate), parseISO(today)),
        })}
        subtitle={
          targetTimeSec ? t('home.race.target', { date, time: formatClock(targetTimeSec) }) : date
        }
        onPress={() => navigation.navigate('SeasonOverview')}
      />
    </Card>
  );
}
