import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HexagonEmblem } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { usePreferences } from '../../data/usePreferences';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

function PermissionStep({ frame, name, icon, onRequest }) {
  const { t } = useTranslation('onboarding');
  const { colors, isLargeText, isNarrow } = useTheme();
  const [pendingChoice, setPendingChoice] = useState(null);

  async function handleChoice(choice) {
    setPendingChoice(choice);
    if (choice === 'allow') {
      // A permission that cannot be requested must not block onboarding.
      await onRequest().catch(() => showToast(t('permissions.failed'), 'info'));
    }
    await frame.onSaved();
    setPendingChoice(null);
  }

  return (
    <Screen
      header={frame.header}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            title={t(`permissions.${name}.allow`)}
            isLoading={pendingChoice === 'allow'}
            onPress={() => handleChoice('allow')}
          />
          <Button
            variant="link"
            isSmall
            title={t('permissions.skip')}
            isLoading={pendingChoice === 'skip'}
            onPress={() => handleChoice('skip')}
          />
        </>
      }
    >
      {isNarrow || isLargeText ? null : <HexagonEmblem icon={icon} />}
      <Text variant="title" role="heading" align="center">
        {t(`permissions.${name}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`permissions.${name}.message`)}
      </Text>
      <Card isList style={styles.benefits}>
        {t(`permissions.${name}.benefits`, { returnObjects: true }).map(benefit => (
          <ListRow
            key={benefit}
            title={benefit}
            leading={<Check size={20} color={colors.success} />}
            style={styles.benefit}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function LocationStep({ frame }) {
  const { permissions } = useServices();
  const requestLocation = () => permissions.request('location');
  return <PermissionStep frame={frame} name="location" icon={MapPin} onRequest={requestLocation} />;
}

export function NotificationsStep({ frame }) {
  const { permissions } = useServices();
  const requestNotifications = () => permissions.request('notifications');
  return (
    <PermissionStep
      frame={frame}
      name="notifications"
      icon={Bell}
      onRequest={requestNotifications}
    />
  );
}

export function HealthStep({ frame }) {
  const { t } = useTranslation('onboarding');
  const { health } = useServices();
  const [, setPreferences] = usePreferences();

  async function connectHealth() {
    if ((await health.getAvailability()) !== 'available') {
      showToast(t('permissions.health.unavailable'), 'info');
      return;
    }
    setPreferences({ isHealthSyncEnabled: (await health.requestPermission()) === 'granted' });
  }

  return <PermissionStep frame={frame} name="health" icon={HeartPulse} onRequest={connectHealth} />;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  benefits: { marginTop: 12 },
  benefit: { minHeight: 48 },
});
