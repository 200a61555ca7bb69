import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const COLLAPSED_ROW_COUNT = 8;
// A button that hides fewer rows would save no space.
const MIN_HIDDEN_ROW_COUNT = 3;

/** Shows the first rows of a long list, with a button for the others. */
export function CollapsibleRows({ rows }) {
  const { t } = useTranslation('workout');
  const [isExpanded, setExpanded] = useState(false);
  if (isExpanded || rows.length < COLLAPSED_ROW_COUNT + MIN_HIDDEN_ROW_COUNT) {
    return rows;
  }
  return (
    <>
      {rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        isSmall
        variant="link"
        title={t('summary.showAll', { count: rows.length })}
        onPress={() => setExpanded(true)}
      />
    </>
  );
}
