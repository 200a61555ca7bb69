import CirclePause from 'lucide-react-native/icons/circle-pause';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { usePreferences } from '../../data/usePreferences';

export function CueSettings({ isVoiceEnabled, onVoiceChange, canAutoPause }) {
  const { t } = useTranslation('recording');
  const [preferences, setPreferences] = usePreferences();
  return (
    <Card isList>
      <SwitchRow
        icon={Volume2}
        title={t('start.voice')}
        subtitle={t('start.voiceHint')}
        isOn={isVoiceEnabled}
        onChange={onVoiceChange}
      />
      <SwitchRow
        icon={Vibrate}
        title={t('start.vibration')}
        isOn={preferences.isVibrationEnabled}
        onChange={isVibrationEnabled => setPreferences({ isVibrationEnabled })}
      />
      {canAutoPause ? (
        <SwitchRow
          icon={CirclePause}
          title={t('start.autoPause')}
          subtitle={t('start.autoPauseHint')}
          isOn={preferences.isAutoPauseEnabled}
          onChange={isAutoPauseEnabled => setPreferences({ isAutoPauseEnabled })}
        />
      ) : null}
    </Card>
  );
}
