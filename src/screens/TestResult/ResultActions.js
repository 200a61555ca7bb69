import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { showErrorToast, showToast } from '../../components/toast';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useDiscardTestMutation, useSaveTestMutation } from '../../data/api/training';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';

/**
 * Save and Discard, for a test that is neither yet.
 * @param {{test: import('../../data/generated/schema').FitnessTest}} props
 */
export function ResultActions({ test }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { haptics } = useServices();
  const [saveTest, { isLoading: isSaving }] = useSaveTestMutation();
  const [discardTest, { isLoading: isDiscarding }] = useDiscardTestMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveResult(isConfirmed) {
    const { error } = await saveTest({ testId: test.id, testSaveRequest: { isConfirmed } });
    closeSheet();
    if (error) {
      showErrorToast(error);
      return;
    }
    haptics.trigger('success');
    showToast(t(test.previousTest ? 'result.pacesUpdated' : 'result.planReady'));
    openScreen('Plan');
  }

  async function discardResult() {
    const { error } = await discardTest({ testId: test.id });
    closeSheet();
    if (error) {
      showErrorToast(error);
      return;
    }
    navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      <Button
        title={t('result.discard')}
        variant="secondary"
        isDisabled={isSaving}
        onPress={() => setOpenSheet('discard')}
      />
      <Button
        title={t('result.save')}
        isLoading={isSaving}
        onPress={() => (test.requiresConfirmation ? setOpenSheet('confirm') : saveResult(false))}
        style={styles.save}
      />
      <ConfirmSheet
        isVisible={openSheet === 'confirm'}
        isLoading={isSaving}
        title={t('result.confirmSheet.title')}
        message={t('result.confirmSheet.message')}
        confirmTitle={t('result.confirmSheet.confirm')}
        onConfirm={() => saveResult(true)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={openSheet === 'discard'}
        isLoading={isDiscarding}
        title={t('result.discardSheet.title')}
        message={t('result.discardSheet.message')}
        confirmTitle={t('result.discardSheet.confirm')}
        onConfirm={discardResult}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
}));
