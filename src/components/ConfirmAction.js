import { useTranslation } from 'react-i18next';
import { formatError } from '../format/error';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/**
 * The step of a multi-step Sheet that asks before a destructive request, and shows its failure.
 * @param {object} props
 * @param {string} props.message
 * @param {string} props.confirmTitle
 * @param {{isLoading: boolean, error?: object}} props.request The state of an RTK mutation.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export function ConfirmAction({ message, confirmTitle, request, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      {request.error ? <Notice tone="danger" message={formatError(request.error)} /> : null}
      <Button
        title={confirmTitle}
        variant="danger"
        isLoading={request.isLoading}
        onPress={onConfirm}
      />
      <Button title={t('cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
