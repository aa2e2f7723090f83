import { createInstance } from 'i18next';

import { getErrorCode } from '../services/AppError';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show up in product names.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

/** Returns the seller-facing text for any caught error. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}
