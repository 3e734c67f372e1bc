import type { Language } from '@/logic/ruleset/constants';
import { hasTranslation } from '@/logic/ruleset/localization';
import type { LocalizedText } from '@/logic/ruleset/schema';

import { createDiagnostic } from './diagnostics';
import { locateItems, locateRulesetInfos } from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

export interface TranslationCoverage {
  language: Language;
  textCount: number;
  gaps: Diagnostic[];
}

/** Returns the coverage of each language in `ruleset.locales` other than English. */
export function measureTranslationCoverage(files: RulesetFile[]): TranslationCoverage[] {
  const texts = files.flatMap(({ filePath, content }) =>
    locateTexts({ filePath, jsonPath: '$', value: content }),
  );
  return locateRulesetInfos(files)
    .flatMap((info) => info.value.locales)
    .filter((language) => language !== 'en')
    .map((language) => ({
      language,
      textCount: texts.length,
      gaps: texts
        .filter((text) => !hasTranslation(text.value, language))
        .map((text) => createDiagnostic(text, `No "${language}" translation`)),
    }));
}

function locateTexts({ filePath, jsonPath, value }: Located<unknown>): Located<LocalizedText>[] {
  if (typeof value !== 'object' || value === null) return [];
  if (isLocalizedText(value)) return [{ filePath, jsonPath, value }];
  if (Array.isArray(value)) return locateItems({ filePath, jsonPath, value }).flatMap(locateTexts);
  return Object.entries(value).flatMap(([key, child]) =>
    locateTexts({ filePath, jsonPath: `${jsonPath}.${key}`, value: child }),
  );
}

/** No other object in the schema has an `en` key. */
function isLocalizedText(value: object): value is LocalizedText {
  return 'en' in value;
}
