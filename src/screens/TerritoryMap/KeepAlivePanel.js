import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { useUnits } from '../../data/useCurrentUser';
import { describeKeepAlive } from '../../format/territory';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Panel, PillRow } from './Panel';
import { useKeepAliveAction } from './useKeepAliveAction';

/** @param {{keepAlive: import('../../data/generated/schema').KeepAlive}} props */
export function KeepAlivePanel({ keepAlive }) {
  const { t } = useTranslation('territory');
  const { clock } = useServices();
  const { colors } = useTheme();
  const units = useUnits();
  const action = useKeepAliveAction(keepAlive);
  const { title, detail, sessionDay } = describeKeepAlive(keepAlive, clock.now());
  const isAtRisk = keepAlive.atRiskCount > 0;

  return (
    <Panel
      icon={isAtRisk ? Hourglass : Swords}
      color={isAtRisk ? colors.cells.atRisk : colors.cells.rival}
      title={title}
      message={detail}
      action={action}
    >
      {keepAlive.route ? (
        <PillRow>
          <Pill icon={Route} label={units.formatDistanceWithUnit(keepAlive.route.distanceM)} />
          {sessionDay ? (
            <Pill icon={Check} tone="success" label={t('keepAlive.fits', { day: sessionDay })} />
          ) : (
            <Pill
              icon={Footprints}
              tone="accent"
              label={t(keepAlive.kind === 'walk' ? 'keepAlive.walkCounts' : 'keepAlive.anyPace')}
            />
          )}
        </PillRow>
      ) : null}
    </Panel>
  );
}
