import { useTranslation } from 'react-i18next';

import type { Language } from '@/logic/ruleset/constants';
import { localizeText, resolveLanguage } from '@/logic/ruleset/localization';
import type { LocalizedText } from '@/logic/ruleset/schema';

export type Localize = (text: LocalizedText) => string;

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

/** Returns the function that gives ruleset text in the current language. */
export function useLocalize(): Localize {
  const language = useLanguage();
  return (text) => localizeText(text, language);
}
