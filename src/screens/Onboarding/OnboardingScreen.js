import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useUpdateMeMutation } from '../../data/api/account';
import { signOut } from '../../data/authActions';
import { useCurrentUser } from '../../data/useCurrentUser';
import { findResumeIndex, STEPS } from './steps';

function StepHeader({ stepIndex, onBack }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const position = { number: stepIndex + 1, total: STEPS.length };
  return (
    <View style={styles.header}>
      {stepIndex > 0 ? (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      ) : (
        <IconButton icon={LogOut} label={t('signOut')} onPress={() => dispatch(signOut())} />
      )}
      <ProgressBar
        label={t('progress', position)}
        fraction={position.number / position.total}
        style={styles.progress}
      />
      <Text variant="caption" color="textSecondary" isTabular>
        {t('progress', position)}
      </Text>
    </View>
  );
}

/** One step of onboarding. Each step is its own entry in the stack. */
export function OnboardingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [stepIndex] = useState(route.params?.stepIndex ?? findResumeIndex(user));
  const [updateMe] = useUpdateMeMutation();
  const { Step } = STEPS[stepIndex];

  function handleBack() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Onboarding', { stepIndex: stepIndex - 1 });
    }
  }

  async function handleSaved() {
    if (stepIndex < STEPS.length - 1) {
      navigation.push('Onboarding', { stepIndex: stepIndex + 1 });
      return;
    }
    const { error } = await updateMe({ meUpdate: { isOnboarded: true } });
    if (error) {
      showErrorToast(error);
    }
  }

  const header = <StepHeader stepIndex={stepIndex} onBack={handleBack} />;
  return <Step frame={{ header, submitTitle: t('continue'), onSaved: handleSaved }} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  progress: { flex: 1 },
});
