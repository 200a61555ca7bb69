import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Stat, StatRow } from '../../components/Stat';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatArea } from '../../format/territory';
import { formatDate } from '../../format/time';
import { useTheme } from '../../theme';
import { ExpiryList } from './ExpiryList';

function groupLosses(lostCells) {
  const groups = new Map();
  for (const { h3Index, cause, date } of lostCells) {
    const key = `${date}:${cause}`;
    if (!groups.has(key)) {
      groups.set(key, { key, cause, date, h3Indexes: [] });
    }
    groups.get(key).h3Indexes.push(h3Index);
  }
  return [...groups.values()];
}

/** The user's totals, what they lost this week, and when each cell fades. */
export function TerritorySheet({ territory, onShowCells, onClose }) {
  const { t } = useTranslation('territory');
  const { colors } = useTheme();
  const units = useUnits();
  const { cellCount, atRiskCount, areaKm2, expiryDays, lostCells } = territory;

  return (
    <Sheet isVisible title={t('sheet.title')} onClose={onClose}>
      <Card>
        <StatRow>
          <Stat label={t('sheet.cells')} value={formatNumber(cellCount)} />
          <Stat
            label={t('sheet.area')}
            unit={t('areaUnit', { unit: units.distanceUnit })}
            value={formatArea(areaKm2, units)}
          />
          <Stat label={t('sheet.atRisk')} value={formatNumber(atRiskCount)} />
        </StatRow>
      </Card>
      {lostCells.length > 0 ? (
        <>
          <SectionHeader title={t('sheet.lost')} />
          <Card isList>
            {groupLosses(lostCells).map(({ key, cause, date, h3Indexes }) => (
              <ListRow
                key={key}
                icon={cause === 'faded' ? Hourglass : Swords}
                tint={cause === 'faded' ? colors.cells.atRisk : colors.cells.rival}
                title={t(`sheet.cause.${cause}`)}
                subtitle={formatDate(date)}
                value={t('cellCount', { count: h3Indexes.length })}
                onPress={() => onShowCells(h3Indexes)}
              />
            ))}
          </Card>
        </>
      ) : null}
      {expiryDays.length > 0 ? (
        <>
          <SectionHeader title={t('sheet.expiry')} />
          <Card isList>
            <ExpiryList expiryDays={expiryDays} onShowCells={onShowCells} />
          </Card>
        </>
      ) : null}
      <Notice
        icon={Info}
        title={t('sheet.rulesTitle')}
        message={t('sheet.rules', { distance: t(`sheet.captureDistance.${units.system}`) })}
      />
    </Sheet>
  );
}
