// Hermes has no Intl.PluralRules, and without it i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/logic/ruleset/constants';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
    initAsync: false,
    returnEmptyString: false,
    // Views render plain text, and the PDF renderer escapes its own input.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
