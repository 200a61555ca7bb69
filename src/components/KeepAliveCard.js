import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetKeepAliveQuery } from '../data/api/territory';
import { describeKeepAlive } from '../format/territory';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles, useTheme } from '../theme';
import { Card } from './Card';
import { Hexagon } from './Hexagon';
import { Text } from './Text';
import { useOpenScreen } from './useOpenScreen';

/**
 * Says how many cells are at risk or lost and what saves them, and opens the map. It renders
 * nothing when there is nothing to save.
 * @param {{sessionId?: string}} props The session to fit; the default is the next run.
 */
export function KeepAliveCard({ sessionId, style }) {
  const { t } = useTranslation('territory');
  const { clock } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const keepAlive = useGetKeepAliveQuery({ sessionId }).currentData;

  if (!keepAlive || keepAlive.kind === 'none') {
    return null;
  }

  const isAtRisk = keepAlive.atRiskCount > 0;
  const count = isAtRisk ? keepAlive.atRiskCount : keepAlive.lostCount;
  const tone = isAtRisk ? 'warning' : 'danger';
  const { title, shortDetail } = describeKeepAlive(keepAlive, clock.now());
  const mapParams = isAtRisk ? { showAtRisk: true } : { h3Index: keepAlive.targets[0].h3Index };

  return (
    <Card
      aria-label={`${title}. ${shortDetail}`}
      onPress={() => openScreen('TerritoryMap', mapParams)}
      style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Hexagon size={40} color={isAtRisk ? colors.cells.atRisk : colors.cells.rival}>
        <Text variant={count < 100 ? 'button' : 'micro'} color="onBright">
          {count}
        </Text>
      </Hexagon>
      <View style={styles.labels}>
        <Text variant="bodyStrong">
          {t(isAtRisk ? 'keepAlive.atRiskLabel' : 'keepAlive.lostLabel', { count })}
        </Text>
        <Text variant="caption" color={tone}>
          {shortDetail}
        </Text>
      </View>
      <ChevronRight size={18} color={colors[tone]} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  labels: { flex: 1 },
}));
