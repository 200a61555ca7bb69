import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { formatRunnerName } from '../../format/community';
import { formatNumber } from '../../format/number';
import { i18n } from '../../i18n';

/** @param {import('../../data/generated/schema').RankingEntry} entry */
export function formatEntryName(entry) {
  return entry.isViewer ? i18n.t('community:ranking.you') : formatRunnerName(entry.runner);
}

/** Announces a ranking entry as one item, which opens its runner's profile if they are named. */
export function EntryLink({ entry, ...containerProps }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const label = t('ranking.entry', {
    rank: entry.rank,
    name: formatEntryName(entry),
    points: formatNumber(entry.points),
  });

  if (!entry.runner) {
    return <View accessible role="group" aria-label={label} {...containerProps} />;
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('RunnerProfile', { userId: entry.runner.id })}
      {...containerProps}
    />
  );
}
