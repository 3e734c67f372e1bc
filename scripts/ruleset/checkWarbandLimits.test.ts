import type { Warband } from '@/logic/ruleset/schema';
import { buildProfile } from '@/testing/rulesetBuilders';

import { checkWarbandLimits } from './checkWarbandLimits';
import { formatDiagnostic } from './diagnostics';
import { buildData, buildFiles, buildLeader, buildWarband } from './testBuilders';

const pack = buildProfile('pack', 'Pack', { modelsPerEntry: 3, maxEntries: 1, maxQuantity: 2 });

/** The default profiles allow one leader and two troops of three models: seven models. */
function getErrors(overrides: Partial<Warband>, profiles = [buildLeader(), pack]): string[] {
  const data = buildData({ warbands: [buildWarband(overrides)], profiles });
  return checkWarbandLimits(buildFiles(data), data).map(formatDiagnostic);
}

it('accepts limits that exactly one composition satisfies', () => {
  expect(
    getErrors({
      minModels: 7,
      maxModels: 7,
      archetypeLimits: [
        { archetype: 'leader', min: 1, max: 1 },
        { archetype: 'troop', min: 2, max: 2 },
      ],
    }),
  ).toEqual([]);
});

it('reports minModels above maxModels', () => {
  expect(getErrors({ minModels: 5, maxModels: 4 })).toEqual([
    '1.json $.warbands[0].minModels: minModels 5 exceeds maxModels 4',
  ]);
});

it('reports minModels above what the archetype maximums allow', () => {
  expect(getErrors({ minModels: 5, archetypeLimits: [{ archetype: 'troop', max: 1 }] })).toEqual([
    '1.json $.warbands[0].minModels: minModels 5 exceeds the 4 models that can be recruited',
  ]);
});

it('reports archetype minimums that need more than maxModels', () => {
  expect(getErrors({ maxModels: 5, archetypeLimits: [{ archetype: 'troop', min: 2 }] })).toEqual([
    '1.json $.warbands[0].maxModels: The archetype minimums need 6 models, above maxModels 5',
  ]);
});

it('reports an archetype minimum above its maximum', () => {
  expect(getErrors({ archetypeLimits: [{ archetype: 'troop', min: 2, max: 1 }] })).toEqual([
    '1.json $.warbands[0].archetypeLimits[0]: min 2 exceeds max 1',
  ]);
});

it('reports an archetype minimum above what the profiles allow', () => {
  expect(getErrors({ archetypeLimits: [{ archetype: 'troop', min: 3 }] })).toEqual([
    '1.json $.warbands[0].archetypeLimits[0]: min 3 exceeds the troop quantity of 2 that can be recruited',
  ]);
});

const WARLEADER_ERROR =
  '1.json $.warbands[0]: No recruitable profile has canBeWarleader true and modelsPerEntry 1';

it('reports a warband without an eligible warleader', () => {
  expect(getErrors({}, [pack])).toEqual([WARLEADER_ERROR]);
});

it('reports a warband whose only warleader has an archetype maximum of 0', () => {
  expect(getErrors({ archetypeLimits: [{ archetype: 'leader', max: 0 }] })).toEqual([
    WARLEADER_ERROR,
  ]);
});
