import { i18n, NAMESPACES } from '../i18n';

/**
 * Returns the runner's wording of a failure: `errors.<code>` of whichever namespace has it.
 * @param {{code?: string}} error
 */
export function formatError(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unknown'], { ns: NAMESPACES });
}

/**
 * Returns the wording of a rejected field: `fieldErrors.<field>.<reason>`, or else
 * `fieldErrors.<field>.default`, or else `fieldErrors.<reason>`.
 * @param {string} field
 * @param {string} reason
 */
export function formatFieldError(field, reason) {
  const keys = [`${field}.${reason}`, `${field}.default`, reason, 'invalid'];
  return i18n.t(
    keys.map(key => `fieldErrors.${key}`),
    { ns: NAMESPACES },
  );
}
