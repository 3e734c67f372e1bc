import { LANGUAGES, type Language } from './constants';
import type { LocalizedText } from './schema';

export function hasTranslation(text: LocalizedText, language: Language): boolean {
  return Boolean(text[language]?.trim());
}

/** Returns `text` in `language`, or in English when that translation is missing or blank. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language]?.trim() || text.en;
}

/** Maps a BCP 47 tag such as "fr-CA" to a supported language. The default is English. */
export function resolveLanguage(languageTag: string): Language {
  const languageCode = languageTag.toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
