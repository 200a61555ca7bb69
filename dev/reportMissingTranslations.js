import { i18n } from '../src/i18n';

/** Calls `report` with a message whenever the app asks for a translation that does not exist. */
export function reportMissingTranslations(report) {
  i18n.options.saveMissing = true;
  i18n.on('missingKey', (languages, namespace, key) =>
    report(`Missing translation ${namespace}:${key}`),
  );
}
