import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

/**
 * Stands where a premium feature would be, and leads to the Paywall.
 * @param {{title: string, message: string}} props Children go under the button.
 */
export function PremiumLock({ title, message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState icon={Lock} title={title} message={message} />
      <Button title={t('seePremium')} onPress={() => navigation.navigate('Paywall')} />
      {children}
    </Card>
  );
}
