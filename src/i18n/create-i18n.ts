import { createInstance, type i18n } from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Nothing here is HTML: React Native renders strings as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
