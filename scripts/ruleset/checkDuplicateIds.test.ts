import { buildAbility, buildEquipmentOption, buildText } from '@/testing/rulesetBuilders';

import { checkDuplicateIds } from './checkDuplicateIds';
import { buildFiles, buildInfo, buildLeader, buildWarband } from './testBuilders';

it('names both locations of an id that two files define', () => {
  const files = buildFiles({ profiles: [buildLeader()] }, { profiles: [buildLeader()] });

  expect(checkDuplicateIds(files)).toEqual([
    {
      filePath: '2.json',
      jsonPath: '$.profiles[0].id',
      message: 'Duplicate id "leader", first at 1.json $.profiles[0].id',
    },
  ]);
});

it('accepts the same id in different collections', () => {
  const ability = buildAbility('ward', 'Ward', 'magic', 5);

  expect(checkDuplicateIds(buildFiles({ skills: [ability], spells: [ability] }))).toEqual([]);
});

const slot = { id: 'weapon', name: buildText('Weapon') };
const option = buildEquipmentOption('sword', 'weapon');
const limit = { archetype: 'hero' } as const;

it.each([
  ['$.ruleset.slots[1].id', { ruleset: buildInfo({ slots: [slot, slot] }) }],
  [
    '$.warbands[0].archetypeLimits[1].archetype',
    { warbands: [buildWarband({ archetypeLimits: [limit, limit] })] },
  ],
  ['$.warbands[0].ruleIds[1]', { warbands: [buildWarband({ ruleIds: ['brave', 'brave'] })] }],
  [
    '$.profiles[0].equipmentOptions[1].equipmentId',
    { profiles: [buildLeader({ equipmentOptions: [option, option] })] },
  ],
  [
    '$.profiles[0].mountOptions[1]',
    { profiles: [buildLeader({ mountOptions: ['horse', 'horse'] })] },
  ],
])('reports a duplicate at %s', (jsonPath, content) => {
  expect(checkDuplicateIds(buildFiles(content))).toMatchObject([{ jsonPath }]);
});
