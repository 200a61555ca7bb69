import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { createSubmitHandler, FormError } from '../formErrors';
import { PageTitle } from '../PageTitle';
import { Screen } from '../Screen';
import { ConfirmSheet } from '../Sheet';

/**
 * What differs between a form in onboarding and the same form in Settings.
 * @typedef {object} FormFrame
 * @property {import('react').ReactNode} header
 * @property {string} submitTitle
 * @property {() => void} onSaved
 */

/**
 * A screen that saves one part of the profile, and asks before unsaved changes are lost.
 * @param {object} props
 * @param {FormFrame} props.frame
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<{error?: object}>} props.onSave
 * @param {import('react').ReactNode} [props.notice] Stays in view above the button.
 */
export function ProfileForm({ frame, form, title, subtitle, notice, onSave, children }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [saveCount, setSaveCount] = useState(0);
  const { isDirty, isSubmitting } = form.formState;
  const handleSaved = useEffectEvent(frame.onSaved);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  // The screen is left only after a render with the clean form and the updated profile.
  useEffect(() => {
    if (saveCount > 0) {
      handleSaved();
    }
  }, [saveCount]);

  const handleSubmit = createSubmitHandler(form, onSave, (_, values) => {
    form.reset(values);
    setSaveCount(saveCount + 1);
  });

  return (
    <Screen
      header={frame.header}
      contentStyle={styles.content}
      footer={
        <>
          {notice}
          <FormError form={form} />
          <Button title={frame.submitTitle} isLoading={isSubmitting} onPress={handleSubmit} />
        </>
      }
    >
      <PageTitle title={title} subtitle={subtitle} />
      {children}
      <ConfirmSheet
        isDestructive
        isVisible={blockedAction !== null}
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmTitle={t('unsaved.discard')}
        cancelTitle={t('unsaved.keep')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

/**
 * Binds a control that is not a text input to a form field.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {string} name
 * @param {(value: unknown, values: object) => true | string} [validate] Returns true or a message.
 */
export function useFormValue(form, name, validate) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

const styles = StyleSheet.create({ content: { gap: 16 } });
