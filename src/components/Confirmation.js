import { useTranslation } from 'react-i18next';
import { formatError } from '../format/error';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/**
 * The content of a Sheet that asks before an action. Children go above the buttons.
 * @param {object} props
 * @param {string} props.message
 * @param {string} props.confirmTitle
 * @param {string} [props.cancelTitle]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading]
 * @param {import('../data/apiError').ApiError} [props.error] Why the action failed.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export function Confirmation({
  message,
  confirmTitle,
  cancelTitle,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Notice tone="danger" message={formatError(error)} /> : null}
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button title={cancelTitle ?? t('cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
