import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { formatError, formatFieldError } from '../format/error';
import { Notice } from './Notice';

/**
 * Shows a refused request on a react-hook-form form: each field error on the form field with the
 * same name, and anything else in the FormError.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {import('../data/apiError').ApiError} error
 */
export function applyApiError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([path, reason]) => ({ name: path.split('.').pop(), reason }))
    .filter(({ name }) => name in form.getValues());

  for (const { name, reason } of fieldErrors) {
    form.setError(name, { message: formatFieldError(name, reason) }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) {
    form.setError('root.request', { message: formatError(error) });
  }
}

/**
 * Returns a submit handler that validates the form, sends it, and shows a failure on the form.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<{data?: unknown, error?: object}>} sendValues
 * @param {(data: unknown, values: object) => unknown} onSuccess
 */
export function createSubmitHandler(form, sendValues, onSuccess) {
  return form.handleSubmit(async values => {
    const { data, error } = await sendValues(values);
    if (error) {
      applyApiError(form, error);
    } else {
      await onSuccess(data, values);
    }
  });
}

/** The failure of a form that belongs to no field. */
export function FormError({ form }) {
  const message = form.formState.errors.root?.request?.message;
  return message ? <Notice tone="danger" icon={CircleAlert} message={message} /> : null;
}
