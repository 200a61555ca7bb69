import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { SingleChoiceField } from '../../components/profileForms/ChoiceFields';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { usePermission } from '../../data/usePermission';
import { usePreferences } from '../../data/usePreferences';

const NOTIFICATION_SETTINGS = [
  'hasInvasionAlerts',
  'hasDecayReminders',
  'hasSocialAlerts',
  'hasTrainingReminders',
];
const REMINDER_HOURS = [6, 8, 12, 17];

function SettingRow({ name }) {
  const { t } = useTranslation('settings');
  const { settings } = useCurrentUser();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();

  function handleChange(isOn) {
    updateMe({ meUpdate: { settings: { [name]: isOn } } })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <SwitchRow
      title={t(`switches.${name}.title`)}
      subtitle={t(`switches.${name}.subtitle`)}
      isOn={isLoading ? originalArgs.meUpdate.settings[name] : settings[name]}
      onChange={handleChange}
    />
  );
}

function PreferenceRow({ name }) {
  const { t } = useTranslation('settings');
  const [preferences, setPreferences] = usePreferences();
  return (
    <SwitchRow
      title={t(`switches.${name}.title`)}
      subtitle={t(`switches.${name}.subtitle`)}
      isOn={preferences[name]}
      onChange={isOn => setPreferences({ [name]: isOn })}
    />
  );
}

function PermissionNotice() {
  const { t } = useTranslation('settings');
  const { status, requestPermission, openSettings } = usePermission('notifications');
  if (status !== 'denied' && status !== 'blocked') {
    return null;
  }
  return (
    <Notice tone="warning" icon={BellOff} message={t('notifications.blocked')}>
      <Button
        isSmall
        title={t(status === 'blocked' ? 'notifications.openSettings' : 'notifications.allow')}
        onPress={status === 'blocked' ? openSettings : requestPermission}
      />
    </Notice>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('settings');
  const { settings } = useCurrentUser();
  const [preferences, setPreferences] = usePreferences();

  return (
    <Screen header={<TopBar />}>
      <PageTitle title={t('links.NotificationSettings')} />
      <SectionHeader title={t('notifications.duringWorkouts')} />
      <Card isList>
        <SettingRow name="hasVoiceCues" />
        <PreferenceRow name="isVibrationEnabled" />
        <PreferenceRow name="isAutoPauseEnabled" />
      </Card>

      <SectionHeader title={t('notifications.title')} />
      <PermissionNotice />
      <Card isList>
        {NOTIFICATION_SETTINGS.map(name => (
          <SettingRow key={name} name={name} />
        ))}
      </Card>
      {settings.hasTrainingReminders ? (
        <SingleChoiceField
          label={t('notifications.reminderTime')}
          options={REMINDER_HOURS.map(hour => ({ value: hour, label: `${hour}:00` }))}
          value={preferences.trainingReminderHour}
          onChange={trainingReminderHour => setPreferences({ trainingReminderHour })}
        />
      ) : null}
    </Screen>
  );
}
