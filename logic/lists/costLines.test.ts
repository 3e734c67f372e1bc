import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';

import { getCostLines } from './costLines';
import { evaluateEntry } from './evaluateEntry';

it('lists the profile, then every option, whether free, disallowed or unknown', () => {
  const entry = buildEntry('champion', {
    quantity: 2,
    equipmentIds: ['sword', 'pike'],
    spellIds: ['ward'],
  });

  expect(getCostLines(evaluateEntry(entry, fixtureRuleset))).toMatchObject([
    { option: null, unitCost: 40, cost: 80 },
    { option: { id: 'sword' }, unitCost: 0, cost: 0 },
    { option: { id: 'pike' }, unitCost: 0, cost: 0 },
    { option: { id: 'ward' }, unitCost: 7, cost: 14 },
  ]);
});
