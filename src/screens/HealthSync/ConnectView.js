import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useRequestHealthAccessMutation } from '../../data/api/health';
import { usePreferences } from '../../data/usePreferences';
import { useTheme } from '../../theme';
import { DeleteSamplesButton } from './DeleteSamplesButton';
import { useHealthProvider } from './useHealthProvider';

function Benefits() {
  const { t } = useTranslation('health');
  const { colors } = useTheme();
  const benefits = [
    { name: 'heartRate', icon: HeartPulse, tint: colors.cells.rival },
    { name: 'totals', icon: Flame, tint: colors.blocks.threshold },
    { name: 'runs', icon: Route, tint: colors.blocks.easy },
  ];
  return (
    <Card isList>
      {benefits.map(({ name, icon, tint }) => (
        <ListRow
          key={name}
          icon={icon}
          tint={tint}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.subtitle`)}
        />
      ))}
    </Card>
  );
}

/**
 * Invites the user to connect, or to restore access that they refused or later revoked.
 * @param {{header: import('react').ReactNode, isGranted: boolean}} props
 */
export function ConnectView({ header, isGranted }) {
  const { t } = useTranslation('health');
  const { provider, openSettings } = useHealthProvider();
  const [{ isHealthSyncEnabled: isRevoked }, setPreferences] = usePreferences();
  const [requestAccess, { data: answer, isLoading }] = useRequestHealthAccessMutation();

  // After a refusal the system may no longer show its prompt, so only its settings can help.
  const isRefused = answer === 'denied' && !isGranted;
  const problem = isRefused ? 'denied' : 'revoked';

  async function handleConnect() {
    const { data: permission, error } = await requestAccess();
    if (error) {
      showErrorToast(error);
    } else if (permission === 'granted') {
      setPreferences({ isHealthSyncEnabled: true });
    }
  }

  const connectTitle = t(isRevoked ? 'revoked.allow' : 'invitation.connect');
  const footer = isRefused ? (
    <Button title={t('openSettings', { provider })} onPress={openSettings} />
  ) : (
    <Button title={connectTitle} isLoading={isLoading} onPress={handleConnect} />
  );

  return (
    <Screen header={header} footer={footer}>
      {isRefused || isRevoked ? (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t(`${problem}.title`)}
          message={t(`${problem}.message`, { provider })}
        >
          {isRevoked ? (
            <Button
              isSmall
              variant="secondary"
              title={t('revoked.turnOff')}
              onPress={() => setPreferences({ isHealthSyncEnabled: false })}
            />
          ) : null}
        </Notice>
      ) : (
        <HeroCard>
          <EmptyState
            icon={Watch}
            title={t('invitation.title')}
            message={t('invitation.message', { provider })}
          />
        </HeroCard>
      )}
      <Benefits />
      <Text variant="caption" color="textSecondary">
        {t('invitation.privacy')}
      </Text>
      <DeleteSamplesButton />
    </Screen>
  );
}
