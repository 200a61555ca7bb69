import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Opens Alerts. */
export function AlertsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={Bell} label={t('alerts')} onPress={() => navigation.navigate('Alerts')} />
  );
}
