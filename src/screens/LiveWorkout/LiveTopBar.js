import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useRecorder, useRecordingField } from '../../data/useRecording';
import { createThemedStyles } from '../../theme';

/** Minimize and mute, with the children between them. */
export function LiveTopBar({ trailing, style, children }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const styles = useStyles();
  const { setVoiceEnabled } = useRecorder();
  const isMuted = useRecordingField('isVoiceEnabled') === false;

  return (
    <View style={[styles.bar, style]}>
      <IconButton
        icon={ChevronDown}
        label={t('live.minimize')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={isMuted ? VolumeX : Volume2}
        label={t(isMuted ? 'live.unmute' : 'live.mute')}
        onPress={() => setVoiceEnabled(isMuted)}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
