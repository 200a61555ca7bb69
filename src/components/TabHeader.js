import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../data/useCurrentUser';
import { createThemedStyles } from '../theme';
import { AlertsButton } from './AlertsButton';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The start of a tab's content: its title, with the Alerts and Profile buttons.
 * @param {{title: string, caption?: string}} props
 */
export function TabHeader({ title, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label" color="textSecondary">
          {caption ?? ' '}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      <AlertsButton />
      <Touchable aria-label={t('profile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={user.displayName} photoPath={user.photoPath} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
}));
