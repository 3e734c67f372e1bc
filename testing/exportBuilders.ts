import { createHash } from 'node:crypto';

import { createI18n } from '@/locales/createI18n';
import { buildExportDocument } from '@/logic/export/buildExportDocument';
import type { ExportDocument } from '@/logic/export/types';
import { evaluateList } from '@/logic/lists/evaluateList';
import type { WarbandList } from '@/logic/lists/types';
import type { Language } from '@/logic/ruleset/constants';

import { fixtureRuleset } from './fixtureRuleset';
import { buildEntry, buildList } from './listBuilders';

const i18n = createI18n('en');

/** Builds the export document of a list of the fixture ruleset. */
export function buildDocument(list: WarbandList, language: Language = 'en'): ExportDocument {
  const context = { ruleset: fixtureRuleset, language, translate: i18n.getFixedT(language) };
  return buildExportDocument(list, evaluateList(list, fixtureRuleset, language), context);
}

/** Builds a list of Brutes whose 40-character model names do not compress. */
export function buildNamedList(entryCount: number): WarbandList {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const modelName = createHash('sha1').update(String(index)).digest('hex');
    return buildEntry('brute', { id: `brute-${index}`, isWarleader: index === 0, modelName });
  });
  return buildList({ warbandId: 'horde', pointsBudget: 2000, entries });
}
