import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useGetUnreadAlertCountQuery } from '../data/api/alerts';
import { IconButton } from './IconButton';

/** Opens Alerts, and marks that some are unread. */
export function AlertsButton() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const unreadCount = useGetUnreadAlertCountQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('buttonLabel', { count: unreadCount }) : t('alerts')}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
