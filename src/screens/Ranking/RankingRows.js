import { memo } from 'react';
import { View } from 'react-native';
import { RunnerAvatar } from '../../components/runner/RunnerAvatar';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { i18n } from '../../i18n';
import { createThemedStyles, useTheme } from '../../theme';
import { EntryLink, formatEntryName } from './EntryLink';

const t = i18n.getFixedT(null, 'community');

function formatCellCount(count) {
  return t('ranking.cells', { count, cells: formatNumber(count) });
}

/** Returns the lines under the viewer's name: the gap to the next rank, and to the badge. */
function listGaps({ rank, cellCount, pointsToBadge, pointsToNextRank }, isFinal) {
  if (isFinal) {
    return [formatCellCount(cellCount)];
  }
  if (!pointsToNextRank) {
    return [t(rank ? 'ranking.leading' : 'ranking.unranked')];
  }
  const formatGap = (key, count) =>
    t(key, { count, points: formatNumber(count), rank: formatNumber(rank - 1) });
  const badgeGaps = pointsToBadge ? [formatGap('ranking.toBadge', pointsToBadge)] : [];
  const isBadgeNext = pointsToBadge === pointsToNextRank;
  return isBadgeNext
    ? badgeGaps
    : [formatGap('ranking.toNextRank', pointsToNextRank), ...badgeGaps];
}

function RowContent({ entry, name, children, color = 'text', secondaryColor = 'textSecondary' }) {
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  return (
    <>
      <Text isTabular variant="button" color={secondaryColor} style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      {isLargeText || isNarrow ? null : <RunnerAvatar runner={entry.runner} size={38} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
      <Text isTabular variant="button" color={color}>
        {formatNumber(entry.points)}
      </Text>
    </>
  );
}

/** One row of the card that lists the runners below the podium. */
export const EntryRow = memo(function EntryRow({ entry, isFirst, isLast }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <EntryLink entry={entry} style={[styles.row, entry.isViewer && styles.viewerRow]}>
        <RowContent entry={entry} name={formatEntryName(entry)}>
          <Text variant="caption" color="textSecondary">
            {formatCellCount(entry.cellCount)}
          </Text>
        </RowContent>
      </EntryLink>
    </View>
  );
});

/** The viewer's own row, which stays on screen. */
export function PinnedRow({ standing, isFinal }) {
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const gaps = listGaps(standing, isFinal).slice(0, isLargeText || isNarrow ? 1 : 2);
  return (
    <View accessible role="summary" style={[styles.row, styles.pinnedRow]}>
      <RowContent
        entry={standing}
        name={t('ranking.you')}
        color="onAccent"
        secondaryColor="onAccent"
      >
        {gaps.map(gap => (
          <Text key={gap} variant="caption" color="onAccent">
            {gap}
          </Text>
        ))}
      </RowContent>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  cardTop: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  viewerRow: { backgroundColor: colors.accentTint },
  pinnedRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  rank: { minWidth: 22 },
  labels: { flex: 1 },
}));
