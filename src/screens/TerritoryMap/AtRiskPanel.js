import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { describeKeepAlive } from '../../format/territory';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { ExpiryList } from './ExpiryList';
import { Panel } from './Panel';
import { useKeepAliveAction } from './useKeepAliveAction';

/** The at-risk cells by the day on which they fade, with the way to save them. */
export function AtRiskPanel({ territory, keepAlive, onShowCells, onClose }) {
  const { t } = useTranslation('territory');
  const { clock } = useServices();
  const { colors } = useTheme();
  const action = useKeepAliveAction(keepAlive);

  if (territory.atRiskCount === 0) {
    return (
      <Panel
        icon={ShieldCheck}
        color={colors.blocks.tempo}
        title={t('atRisk.emptyTitle')}
        message={t('atRisk.emptyMessage')}
        onClose={onClose}
      />
    );
  }
  return (
    <Panel
      icon={Hourglass}
      color={colors.cells.atRisk}
      title={t('atRisk.title', { count: territory.atRiskCount })}
      message={keepAlive ? describeKeepAlive(keepAlive, clock.now()).detail : t('atRisk.message')}
      action={action}
      onClose={onClose}
    >
      <ExpiryList
        expiryDays={territory.expiryDays.filter(day => day.isAtRisk)}
        onShowCells={onShowCells}
      />
    </Panel>
  );
}
