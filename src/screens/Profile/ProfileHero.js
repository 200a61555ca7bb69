import Camera from 'lucide-react-native/icons/camera';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useDeletePhotoMutation, useUploadPhotoMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatFieldError } from '../../format/error';
import { formatNumber } from '../../format/number';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, useTheme } from '../../theme';

const LONG_NAME_LENGTH = 12;

function PhotoSheet({ isVisible, onClose }) {
  const { t } = useTranslation('settings');
  const { photoPicker } = useServices();
  const { photoPath } = useCurrentUser();
  const [uploadPhoto, upload] = useUploadPhotoMutation();
  const [deletePhoto, deletion] = useDeletePhotoMutation();

  function handleResult({ error }) {
    if (error?.fields?.photo) {
      showToast(formatFieldError('photo', error.fields.photo), 'error');
    } else if (error) {
      showErrorToast(error);
    } else {
      onClose();
    }
  }

  async function handleChoose() {
    const photo = await photoPicker
      .pickPhoto()
      .catch(() => showToast(t('photo.unavailable'), 'error'));
    if (photo) {
      const photoUpload = new FormData();
      photoUpload.append('photo', photo.file);
      handleResult(await uploadPhoto({ photoUpload }));
    }
  }

  return (
    <Sheet isVisible={isVisible} title={t('photo.title')} onClose={onClose}>
      <Text color="textSecondary">{t('photo.message')}</Text>
      <Button title={t('photo.choose')} isLoading={upload.isLoading} onPress={handleChoose} />
      {photoPath ? (
        <Button
          variant="danger"
          title={t('photo.remove')}
          isLoading={deletion.isLoading}
          onPress={() => deletePhoto().then(handleResult)}
        />
      ) : null}
    </Sheet>
  );
}

export function ProfileHero() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const styles = useStyles();
  const user = useCurrentUser();
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);

  return (
    <>
      <HeroCard>
        <View style={styles.identity}>
          <Touchable aria-label={t('photo.change')} onPress={() => setIsPhotoSheetVisible(true)}>
            <Avatar name={user.displayName} photoPath={user.photoPath} size={72} />
            <View style={styles.cameraMark}>
              <Camera size={14} color={colors.onAccent} />
            </View>
          </Touchable>
          <View style={styles.names}>
            <Text
              variant={user.displayName.length > LONG_NAME_LENGTH ? 'heading' : 'subtitle'}
              role="heading"
            >
              {user.displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${user.region.name}, ${user.region.countryName}`}
            </Text>
            {user.premium === 'none' ? null : (
              <Pill
                tone="warning"
                icon={Crown}
                label={t('subscription.premium')}
                style={styles.pill}
              />
            )}
          </View>
        </View>
        <StatRow>
          <Stat isSmall label={t('hero.level')} value={String(user.level)} />
          <Stat isSmall label={t('hero.xp')} value={formatNumber(user.xp)} />
          <Stat
            isSmall
            label={t('hero.joined')}
            value={formatDate(user.createdAt, 'shortMonthYear')}
            style={styles.wideStat}
          />
        </StatRow>
      </HeroCard>
      <PhotoSheet isVisible={isPhotoSheetVisible} onClose={() => setIsPhotoSheetVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, radii, spacing }) => ({
  identity: isLargeText
    ? { alignItems: 'flex-start', gap: spacing.md }
    : { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  names: { flexShrink: 1, maxWidth: '100%' },
  wideStat: { flexGrow: 1.3 },
  pill: { marginTop: spacing.sm },
  cameraMark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.hero,
    backgroundColor: colors.accent,
  },
}));
