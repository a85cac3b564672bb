import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native renders no HTML, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
