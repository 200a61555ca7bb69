import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useUnits } from '../../data/useCurrentUser';
import { formatArea, formatComingDay } from '../../format/territory';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Panel } from './Panel';

/** The panel when nothing needs saving: the first-run prompt, or what the user holds. */
export function OverviewPanel({ territory, onFreeRun }) {
  const { t } = useTranslation('territory');
  const { clock } = useServices();
  const { colors } = useTheme();
  const units = useUnits();
  const action = { title: t('startRun'), icon: Play, onPress: onFreeRun };

  if (territory.cellCount === 0) {
    return (
      <Panel
        icon={Flag}
        color={colors.blocks.easy}
        title={t('empty.title')}
        message={t('empty.message')}
        action={action}
      />
    );
  }
  return (
    <Panel
      icon={ShieldCheck}
      color={colors.blocks.tempo}
      title={t('overview.title', { count: territory.cellCount })}
      message={t('overview.message', {
        area: formatArea(territory.areaKm2, units),
        unit: units.distanceUnit,
        day: formatComingDay(territory.expiryDays[0].date, clock.now()),
      })}
      action={action}
    />
  );
}
