import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Links to the terms and the privacy policy that the server publishes. */
export function LegalLinks() {
  const { t } = useTranslation('account');
  const { config } = useServices();
  return (
    <View style={styles.links}>
      {['terms', 'privacy'].map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => Linking.openURL(`${config.apiUrl}/${page}`)}
          style={styles.link}
        >
          <Text variant="captionStrong" color="accentText">
            {t(`legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
});
