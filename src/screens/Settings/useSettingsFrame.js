import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';

/** @returns {import('../../components/profileForms/ProfileForm').FormFrame} */
export function useSettingsFrame() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  function handleSaved() {
    showToast(t('saved'));
    navigation.goBack();
  }

  return { header: <TopBar />, submitTitle: t('save'), onSaved: handleSaved };
}

/** Returns the screen that edits a part of the profile with its onboarding form. */
export function createEditScreen(Form) {
  return function EditScreen() {
    return <Form frame={useSettingsFrame()} />;
  };
}
