import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useRecorder, useRecording, useRecordingField } from '../../data/useRecording';
import { isRaceDistanceCovered } from '../../recording/race';
import { createThemedStyles, useTheme } from '../../theme';

/**
 * The buttons at the bottom of a live view. The wide one is `action` while there is one to take,
 * and otherwise Pause or Resume.
 *
 * @param {object} props
 * @param {object} [props.action] The props of a Button.
 * @param {{label: string, onPress: () => void}} [props.skip]
 * @param {() => void} props.onFinish
 */
export function Controls({ action, skip, onFinish }) {
  const { t } = useTranslation('recording');
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const { pause, resume } = useRecorder();
  const status = useRecordingField('status');
  const hasStorageError = useRecordingField('hasStorageError');
  const isOver = useRecordingField('canResume') === false || status === 'complete';

  const buttons = {
    finish: { title: t('live.finish'), icon: Flag, onPress: onFinish },
    pause: { title: t('live.pause'), icon: Pause, variant: 'contrast', onPress: pause },
    resume: { title: t('live.resume'), icon: Play, onPress: resume },
  };
  const activeButton = status === 'recording' ? (action ?? buttons.pause) : buttons.resume;
  const { icon, ...mainButton } = isOver ? buttons.finish : activeButton;
  const sideButton = activeButton === action ? buttons.pause : buttons.finish;

  return (
    <>
      {hasStorageError ? (
        <Notice tone="danger" icon={HardDrive} message={t('live.storageError')} />
      ) : null}
      <View style={styles.row}>
        {isOver ? null : (
          <IconButton
            isLarge
            icon={sideButton.icon}
            label={sideButton.title}
            onPress={sideButton.onPress}
          />
        )}
        <Button
          {...mainButton}
          icon={isLargeText || isNarrow ? undefined : icon}
          style={styles.main}
        />
        {skip && !isOver && status !== 'interrupted' ? (
          <IconButton isLarge icon={SkipForward} {...skip} />
        ) : null}
      </View>
    </>
  );
}

function selectIsNearFinishLine(snapshot) {
  const block = snapshot?.plan.blocks[snapshot.blockIndex];
  return (
    block?.effort === 'race' && isRaceDistanceCovered(snapshot.blockDistanceM, block.distanceM)
  );
}

/** The controls of a run block, outdoors or on a treadmill. */
export function RunControls({ onFinish }) {
  const { t } = useTranslation('recording');
  const { endBlock } = useRecorder();
  const { blocks } = useRecordingField('plan');
  const nextBlock = blocks[useRecordingField('blockIndex') + 1];
  const isOvertime = useRecordingField('isOvertime');
  const isNearFinishLine = useRecording(selectIsNearFinishLine);

  if (isNearFinishLine) {
    const action = { title: t('live.finishRace'), icon: Flag, onPress: endBlock };
    return <Controls action={action} onFinish={onFinish} />;
  }
  if (!isOvertime) {
    const skip = nextBlock && { label: t('live.skipBlock'), onPress: endBlock };
    return <Controls skip={skip} onFinish={onFinish} />;
  }
  const titleKey = nextBlock?.effort === 'race' ? 'startRace' : `beginNext.${nextBlock?.kind}`;
  const action = nextBlock
    ? { title: t(`live.${titleKey}`), icon: ArrowRight, onPress: endBlock }
    : { title: t('live.finish'), icon: Flag, onPress: onFinish };
  return <Controls action={action} onFinish={onFinish} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: { flex: 1, paddingHorizontal: spacing.md },
}));
