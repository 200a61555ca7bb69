import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GpsPill } from '../../components/GpsReadiness';
import { Pill } from '../../components/Pill';
import { RunMap } from '../../components/recording/RunMap';
import { Screen } from '../../components/Screen';
import { useRecordingField } from '../../data/useRecording';
import { getTargetContext } from '../../format/territory';
import { createThemedStyles, useTheme } from '../../theme';
import { BlockHeader, SessionBars } from './BlockProgress';
import { RunControls } from './Controls';
import { LiveTopBar } from './LiveTopBar';
import { PacePanel } from './PacePanel';
import { RunStats } from './RunStats';

function LiveMap({ paddingTop }) {
  const { t } = useTranslation('recording');
  const { radii, sizes } = useTheme();
  const cells = useRecordingField('cells');
  return (
    <RunMap
      label={t('live.mapLabel', { count: cells.length })}
      guide={useRecordingField('plan').guide}
      capturedCells={cells}
      route={useRecordingField('route')}
      position={useRecordingField('position')}
      paddingTop={paddingTop + sizes.touchTarget}
      paddingBottom={radii.hero + sizes.touchTarget}
      style={StyleSheet.absoluteFill}
    />
  );
}

function SignalPill() {
  return <GpsPill quality={useRecordingField('gpsQuality')} style={useStyles().signalPill} />;
}

function CellPills() {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const cells = useRecordingField('cells');
  const targets = useRecordingField('plan').guide?.targets ?? [];
  const reachedCount = targets.filter(target => cells.includes(target.h3Index)).length;
  const isEveryReached = reachedCount === targets.length;

  return (
    <View style={styles.pills}>
      <Pill icon={Hexagon} tone="accent" label={t('live.cells', { count: cells.length })} />
      {targets.length > 0 ? (
        <Pill
          icon={isEveryReached ? CircleCheck : Hourglass}
          tone={isEveryReached ? 'success' : 'warning'}
          label={t('live.targetsReached', {
            context: getTargetContext(targets),
            reachedCount,
            count: targets.length,
          })}
        />
      ) : null}
    </View>
  );
}

export function RunView({ onFinish }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Screen isFullBleed contentStyle={styles.content} footer={<RunControls onFinish={onFinish} />}>
      <View style={[styles.mapArea, { paddingTop: top }]}>
        <LiveMap paddingTop={top} />
        <LiveTopBar>
          <SignalPill />
        </LiveTopBar>
        <CellPills />
      </View>
      <View style={styles.panel}>
        <BlockHeader />
        <SessionBars />
        <PacePanel />
        <RunStats />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, isNarrow, radii, spacing }) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: spacing.sm },
  mapArea: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: isLargeText ? 230 : 200,
    paddingBottom: radii.hero,
  },
  signalPill: { alignSelf: 'center' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  panel: {
    gap: isNarrow ? spacing.sm : spacing.md,
    marginTop: -radii.hero,
    paddingTop: isNarrow ? spacing.lg : spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
}));
