import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { WorkoutBars } from '../../components/WorkoutBars';
import { useUnits } from '../../data/useCurrentUser';
import { buildSessionBars, formatBlockTitle, getBlockTone } from '../../format/session';
import { formatClock } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { CollapsibleRows } from './CollapsibleRows';
import { listBlockRows } from './figures';

const VERDICT_COLORS = {
  onTarget: 'success',
  tooFast: 'warning',
  tooSlow: 'warning',
  skipped: 'textSecondary',
};

const toSessionBlock = ({ kind, role = 'main', zone, durationSec }) => ({
  kind,
  role,
  effort: zone,
  durationSec,
});

function formatBlockName(block, t) {
  const name = formatBlockTitle(toSessionBlock(block));
  return block.repeatNumber ? t('blocks.numbered', { name, number: block.repeatNumber }) : name;
}

function BlockRow({ block }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const units = useUnits();
  const styles = useStyles();
  const { verdict, paceSecPerKm, targetFastestPaceSecPerKm, targetSlowestPaceSecPerKm } = block;
  const details = [
    t('blocks.duration', {
      actual: formatClock(block.durationSec),
      planned: formatClock(block.plannedDurationSec),
    }),
    targetFastestPaceSecPerKm &&
      t('blocks.target', {
        pace: units.formatPaceRange(targetSlowestPaceSecPerKm, targetFastestPaceSecPerKm),
      }),
  ];

  return (
    <ListRow
      leading={<Hexagon size={16} color={colors.blocks[getBlockTone(toSessionBlock(block))]} />}
      title={formatBlockName(block, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.result}>
          {paceSecPerKm ? <Text variant="button">{units.formatPace(paceSecPerKm)}</Text> : null}
          {verdict ? (
            <Text variant="micro" color={VERDICT_COLORS[verdict]}>
              {t(`blocks.verdicts.${verdict}`)}
            </Text>
          ) : null}
        </View>
      }
    />
  );
}

/** @param {{blocks: import('./figures').Workout['blocks']}} props */
export function BlocksCard({ blocks }) {
  const { t } = useTranslation('workout');
  const styles = useStyles();
  if (blocks.length === 0) {
    return null;
  }
  const bars = buildSessionBars(blocks.filter(block => block.durationSec > 0).map(toSessionBlock));

  return (
    <>
      <SectionHeader title={t('blocks.title')} />
      <Card isList>
        {bars.length > 1 ? <WorkoutBars bars={bars} height={44} style={styles.bars} /> : null}
        <CollapsibleRows
          rows={listBlockRows(blocks).map((block, index) => (
            <BlockRow key={index} block={block} />
          ))}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bars: { marginTop: spacing.md, marginBottom: spacing.sm },
  result: { alignItems: 'flex-end' },
}));
