import type { LocalizedText } from '@/logic/ruleset/schema';
import { buildText } from '@/testing/rulesetBuilders';

import { measureTranslationCoverage } from './measureTranslationCoverage';
import { buildFiles, buildInfo } from './testBuilders';

function measureFrenchCoverage(text: LocalizedText) {
  const rules = [{ id: 'brave', name: buildText('Brave'), text }];
  return measureTranslationCoverage(
    buildFiles({ ruleset: buildInfo({ locales: ['en', 'fr'] }) }, { rules }),
  );
}

it.each([
  ['missing', { en: 'Text' }],
  ['blank', { en: 'Text', fr: ' ' }],
])('reports a %s translation with its file and path', (_description, text) => {
  expect(measureFrenchCoverage(text)).toEqual([
    {
      language: 'fr',
      textCount: 2,
      gaps: [{ filePath: '2.json', jsonPath: '$.rules[0].text', message: 'No "fr" translation' }],
    },
  ]);
});

it('ignores a language that is not in ruleset.locales', () => {
  expect(measureFrenchCoverage({ en: 'Text', fr: 'Texte' })).toEqual([
    { language: 'fr', textCount: 2, gaps: [] },
  ]);
});
