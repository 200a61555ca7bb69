import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { HeartRateStat, TimeStat } from '../../components/recording/LiveStats';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording, useRecordingField } from '../../data/useRecording';
import { getMiddlePaceSecPerKm } from '../../recording/paceTarget';
import { createThemedStyles } from '../../theme';
import {
  BlockTitle,
  selectBlockClock,
  SessionBars,
  useBlockColor,
  useCurrentBlock,
} from './BlockProgress';
import { RunControls } from './Controls';
import { HexagonTimer } from './HexagonTimer';
import { LiveTopBar } from './LiveTopBar';
import { EffortHint, StatusPill } from './PacePanel';

function BlockTimer() {
  const styles = useStyles();
  const { durationSec } = useCurrentBlock();
  const elapsedSec = useRecordingField('blockElapsedSec');
  const clock = useRecording(selectBlockClock);
  // Without a planned duration the outline fills once a minute.
  const fraction = durationSec ? Math.min(elapsedSec / durationSec, 1) : (elapsedSec % 60) / 60;
  return (
    <View style={styles.timerArea}>
      <HexagonTimer fraction={fraction} color={useBlockColor()}>
        <Text variant="display" role="timer" isTabular style={styles.clock}>
          {clock}
        </Text>
        <StatusPill style={styles.pill} />
      </HexagonTimer>
    </View>
  );
}

function TargetCard() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const { pace } = useCurrentBlock();
  if (!pace) {
    return <EffortHint align="center" />;
  }
  const paceSecPerKm = getMiddlePaceSecPerKm(pace);
  return (
    <Card>
      <StatRow>
        <Stat
          label={t('live.targetSpeed')}
          unit={units.speedUnit}
          value={units.formatSpeed(3600 / paceSecPerKm)}
        />
        <Stat
          label={t('live.targetPace')}
          unit={units.paceUnit}
          value={units.formatPace(paceSecPerKm)}
        />
      </StatRow>
    </Card>
  );
}

export function TreadmillView({ onFinish }) {
  const header = (
    <LiveTopBar>
      <BlockTitle />
    </LiveTopBar>
  );
  return (
    <Screen header={header} footer={<RunControls onFinish={onFinish} />}>
      <SessionBars />
      <BlockTimer />
      <TargetCard />
      <Card>
        <StatRow>
          <TimeStat />
          <HeartRateStat />
        </StatRow>
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ isNarrow }) => ({
  timerArea: { flexGrow: 1, justifyContent: 'center' },
  clock: isNarrow
    ? { fontSize: 42, lineHeight: 50, letterSpacing: -1.5 }
    : { fontSize: 58, lineHeight: 68, letterSpacing: -2 },
  pill: { alignSelf: 'center' },
}));
