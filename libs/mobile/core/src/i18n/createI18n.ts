import { createInstance, type i18n } from 'i18next';
import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React Native renders text literally, so HTML escaping would corrupt item names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
