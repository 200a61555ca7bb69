import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useUnits } from '../../data/useCurrentUser';
import { formatDate } from '../../format/time';

const PAGE_SIZE = 10;

/**
 * The entries, latest first, a page at a time.
 * @param {{entries: import('../../data/generated/schema').WeightEntry[]}} props Oldest first.
 */
export function WeightEntries({ entries, onPress }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <>
      <SectionHeader title={t('weight.entriesTitle')} />
      <Card isList>
        {entries
          .slice(-shownCount)
          .reverse()
          .map(entry => (
            <ListRow
              key={entry.date}
              title={formatDate(entry.date, 'weekdayDayMonth')}
              value={units.formatWeightWithUnit(entry.weightKg)}
              onPress={() => onPress(entry)}
            />
          ))}
      </Card>
      {entries.length > shownCount ? (
        <Button
          isSmall
          variant="link"
          title={t('weight.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
