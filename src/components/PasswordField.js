import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { FormTextField } from './TextField';

/**
 * A form's password field with a button that reveals it.
 * @param {{isNew?: boolean}} props Other props go to FormTextField.
 */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      rules={{ required: t(isNew ? 'password.choose' : 'password.enter') }}
      hint={isNew ? t('password.hint') : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          isPlain
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ revealButton: { marginRight: -10 } });
