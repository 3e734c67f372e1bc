import { buildText } from '@/testing/rulesetBuilders';

import { checkCoreRuleTables, checkRulesetKey } from './checkRulesetInfo';
import { formatDiagnostic } from './diagnostics';
import { buildFiles, buildInfo } from './testBuilders';

it('reports a missing ruleset key', () => {
  expect(checkRulesetKey(buildFiles({ rules: [] })).map(formatDiagnostic)).toEqual([
    'data/ruleset $.ruleset: No file has the "ruleset" key',
  ]);
});

it('reports a second ruleset key', () => {
  const files = buildFiles({ ruleset: buildInfo() }, { ruleset: buildInfo() });

  expect(checkRulesetKey(files).map(formatDiagnostic)).toEqual([
    '2.json $.ruleset: Duplicate "ruleset" key, first in 1.json',
  ]);
});

it('reports a table row that is shorter than the header', () => {
  const table = { header: ['BS', 'D6'], rows: [['1', '6+'], ['2']] };
  const coreRules = [
    { id: 'shooting', name: buildText('Shooting'), text: buildText('Roll.'), table },
  ];

  const errors = checkCoreRuleTables(buildFiles({ ruleset: buildInfo({ coreRules }) }));

  expect(errors.map(formatDiagnostic)).toEqual([
    '1.json $.ruleset.coreRules[0].table.rows[1]: Expected 2 cells, found 1',
  ]);
});
