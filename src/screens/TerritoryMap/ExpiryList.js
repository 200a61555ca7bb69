import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { formatTimeLeft } from '../../format/territory';
import { formatDate } from '../../format/time';

/** Joins the two entries that the server sends for the day on which the at-risk limit falls. */
function mergeByDate(expiryDays) {
  const daysByDate = new Map();
  for (const day of expiryDays) {
    const earlierIndexes = daysByDate.get(day.date)?.h3Indexes ?? [];
    daysByDate.set(day.date, { ...day, h3Indexes: [...earlierIndexes, ...day.h3Indexes] });
  }
  return [...daysByDate.values()];
}

/** One row for each day on which cells fade; a press shows those cells. */
export function ExpiryList({ expiryDays, onShowCells }) {
  const { t } = useTranslation('territory');
  return (
    <View>
      {mergeByDate(expiryDays).map(({ date, daysLeft, h3Indexes }) => (
        <ListRow
          key={date}
          title={formatTimeLeft(daysLeft)}
          subtitle={formatDate(date, 'weekdayDayMonth')}
          value={t('cellCount', { count: h3Indexes.length })}
          onPress={() => onShowCells(h3Indexes)}
        />
      ))}
    </View>
  );
}
