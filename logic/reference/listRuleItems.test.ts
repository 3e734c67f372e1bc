import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { evaluateList } from '../lists/evaluateList';
import type { WarbandList } from '../lists/types';
import { getListRuleItems } from './listRuleItems';
import type { TextItem } from './types';

function getItems(list: WarbandList): TextItem[] {
  return getListRuleItems(evaluateList(list, fixtureRuleset, 'en'), fixtureRuleset);
}

it('has the rules of the warband, the entries and their mounts', () => {
  expect(getItems(buildValidList()).map((item) => item.id)).toEqual([
    'paid-in-coin',
    'hold-the-line',
    'sword',
    'duellist',
    'trample',
    'shield',
    'spear',
    'drilled',
  ]);
});

it('lists a shared item once, with each owner once', () => {
  const entries = [
    buildEntry('champion', { equipmentIds: ['shield'] }),
    buildEntry('spearman', { equipmentIds: ['shield'] }),
    buildEntry('spearman', { id: 'second', equipmentIds: ['shield'] }),
  ];

  const shields = getItems(buildList({ entries })).filter((item) => item.id === 'shield');

  expect(shields).toMatchObject([{ ownerNames: [{ en: 'Champion' }, { en: 'Spearman' }] }]);
});

it('is empty for a removed warband and a removed profile', () => {
  const list = buildList({ warbandId: 'removed', entries: [buildEntry('removed')] });

  expect(getItems(list)).toEqual([]);
});
