import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecorder, useRecordingField } from '../../data/useRecording';
import { COUNTDOWN_SEC } from '../../recording/recorder';
import { useTheme } from '../../theme';
import { HexagonTimer } from './HexagonTimer';

const NUMBER_ENTRANCE = ZoomIn.duration(220);

export function CountdownView() {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const { discard } = useRecorder();
  const { title } = useRecordingField('plan');
  const countdownSec = useRecordingField('countdownSec');

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button title={t('cancel')} variant="secondary" onPress={discard} />}
    >
      <Text variant="overline" color="textSecondary">
        {t('live.getReady')}
      </Text>
      <HexagonTimer fraction={countdownSec / COUNTDOWN_SEC} color={colors.cells.mine}>
        <Animated.View key={countdownSec} entering={NUMBER_ENTRANCE}>
          <Text variant="display" isTabular>
            {countdownSec}
          </Text>
        </Animated.View>
      </HexagonTimer>
      <Text variant="subtitle" role="heading" align="center">
        {title}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 24 },
});
