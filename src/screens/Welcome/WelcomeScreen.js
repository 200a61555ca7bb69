import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TerritoryArtwork } from '../../components/TerritoryArtwork';
import { Text } from '../../components/Text';
import { InkTheme, useTheme } from '../../theme';

const TEXT_AREA_HEIGHT = 290;
const LARGE_TEXT_AREA_HEIGHT = 430;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { isLargeText, isNarrow } = useTheme();
  const { height } = useWindowDimensions();
  const artworkHeight = height - (isLargeText ? LARGE_TEXT_AREA_HEIGHT : TEXT_AREA_HEIGHT);

  return (
    <InkTheme>
      <Screen
        background={<TerritoryArtwork hasRoute height={artworkHeight} />}
        contentStyle={styles.content}
        footer={
          <>
            <Button title={t('signUp.action')} onPress={() => navigation.navigate('SignUp')} />
            <Button
              variant="secondary"
              title={t('signIn.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        }
      >
        <View style={styles.brand}>
          <Logo size={34} />
          <Text variant="heading">{t('appName')}</Text>
        </View>
        <Text variant={isNarrow ? 'title' : 'headline'} role="heading">
          {t('welcome.title')}
        </Text>
        <Text color="textSecondary">{t('welcome.message')}</Text>
      </Screen>
    </InkTheme>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', paddingHorizontal: 24 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
