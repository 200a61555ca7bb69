import MapIcon from 'lucide-react-native/icons/map';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useOpenScreen } from '../../components/useOpenScreen';
import { formatNumber, formatSignedNumber } from '../../format/number';
import { createThemedStyles, useTheme } from '../../theme';

function RewardTile({ color, value, label }) {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  return (
    <Card accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
      <Hexagon size={18} color={color} style={styles.marker} />
      <Text variant={isNarrow ? 'heading' : 'subtitle'}>{value}</Text>
      <Text variant={isNarrow ? 'micro' : 'caption'} color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

/** @param {{workout: import('./figures').Workout}} props A workout with cells. */
export function PointsCard({ workout }) {
  const { t } = useTranslation('workout');
  const openScreen = useOpenScreen();
  const { cellCounts, pointsEarned } = workout;
  const remarks = [
    pointsEarned === 0 && t('rewards.seasonEnded'),
    // Without saved cells, the refreshed ones have a tile.
    cellCounts.saved > 0 &&
      cellCounts.refreshed > 0 &&
      t('rewards.refreshedCount', { count: cellCounts.refreshed }),
    cellCounts.superseded > 0 && t('rewards.superseded', { count: cellCounts.superseded }),
  ].filter(Boolean);

  return (
    <Card isList>
      <ListRow
        icon={MapIcon}
        title={t('rewards.points', { count: pointsEarned })}
        subtitle={remarks.length > 0 ? remarks.join(' · ') : t('rewards.seeMap')}
        onPress={() => openScreen('TerritoryMap', { h3Index: workout.cells[0].h3Index })}
      />
    </Card>
  );
}

/** @param {{workout: import('./figures').Workout}} props */
export function Rewards({ workout }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const styles = useStyles();
  const xp = formatSignedNumber(workout.xpEarned);

  if (workout.cells.length === 0) {
    return workout.xpEarned > 0 ? (
      <Card isList>
        <ListRow icon={Sparkles} title={t('rewards.xpEarned')} value={xp} />
      </Card>
    ) : null;
  }
  const { mine, rival, atRisk } = colors.cells;
  const keptTile =
    workout.cellCounts.saved > 0 ? { saved: atRisk } : { refreshed: colors.blocks.easy };
  return (
    <View style={styles.tiles}>
      {Object.entries({ captured: mine, retaken: rival, ...keptTile }).map(([key, color]) => (
        <RewardTile
          key={key}
          color={color}
          value={formatNumber(workout.cellCounts[key])}
          label={t(`rewards.${key}`)}
        />
      ))}
      <RewardTile color={colors.text} value={xp} label={t('rewards.xp')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, radii, spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '45%' : 0,
    gap: 0,
    paddingVertical: spacing.md,
    paddingLeft: isNarrow ? spacing.sm : spacing.md,
    paddingRight: 0,
    borderRadius: radii.row,
  },
  marker: { marginBottom: spacing.xs },
}));
