import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { evaluateList } from './evaluateList';
import type { ListEntry } from './types';

function findOptionIssues(entry: ListEntry) {
  const { issues } = evaluateList(buildList({ entries: [entry] }), fixtureRuleset, 'en');
  return issues.filter(({ code }) => code === 'OPTION_INVALID');
}

function getViolations(profileId: string, fields: Partial<ListEntry> = {}) {
  return findOptionIssues(buildEntry(profileId, fields)).map(({ params }) => params);
}

it('reports a violation as an error on its entry', () => {
  expect(findOptionIssues(buildEntry('archer', { id: 'a1', mountId: 'griffon' }))).toMatchObject([
    { severity: 'error', entryId: 'a1' },
  ]);
});

it.each([
  ['two items in a non-exclusive slot', 'champion', { equipmentIds: ['helmet', 'shield'] }],
  ['a lance on a mount', 'champion', { equipmentIds: ['lance'], mountId: 'warhorse' }],
  ['as many skills as slots', 'champion', { skillIds: ['duellist', 'dodge'] }],
  ['as many spells as slots', 'wizard', { spellIds: ['ward'] }],
  ['a quantity equal to maxQuantity', 'champion', { quantity: 2 }],
  ['an entry without its default equipment', 'spearman', { equipmentIds: [] }],
  ['a single eligible warleader', 'champion', { isWarleader: true }],
])('accepts %s', (_, profileId, fields) => {
  expect(getViolations(profileId, fields)).toEqual([]);
});

it.each([
  ['unknown', 'pike', 'champion', { equipmentIds: ['pike'] }],
  ['unknown', 'sprint', 'champion', { skillIds: ['sprint'] }],
  ['unknown', 'mule', 'champion', { mountId: 'mule' }],
  ['notAllowed', 'spear', 'champion', { equipmentIds: ['spear'] }],
  ['notAllowed', 'drilled', 'champion', { skillIds: ['drilled'] }],
  ['notAllowed', 'ward', 'champion', { spellIds: ['ward'] }],
  ['notAllowed', 'griffon', 'champion', { mountId: 'griffon' }],
  ['requiresMount', 'lance', 'champion', { equipmentIds: ['lance'] }],
  ['slotConflict', 'great-axe', 'champion', { equipmentIds: ['sword', 'great-axe'] }],
  ['tooManySkills', 'dodge', 'champion', { skillIds: ['duellist', 'iron-will', 'dodge'] }],
  ['tooManySpells', 'ember-bolt', 'wizard', { spellIds: ['ward', 'ember-bolt'] }],
])('gives the reason %s for %s', (reason, id, profileId, fields) => {
  expect(getViolations(profileId, fields)).toMatchObject([{ reason, option: { id } }]);
});

it('does not count a disallowed skill against the slots', () => {
  expect(getViolations('champion', { skillIds: ['drilled', 'duellist', 'dodge'] })).toMatchObject([
    { reason: 'notAllowed', option: { id: 'drilled' } },
  ]);
});

it('reports a quantity above maxQuantity', () => {
  expect(getViolations('champion', { quantity: 3 })).toEqual([
    { reason: 'quantityOver', count: 3, limit: 2 },
  ]);
});

it('reports an ineligible warleader', () => {
  expect(getViolations('champion', { isWarleader: true, quantity: 2 })).toEqual([
    { reason: 'warleaderIneligible' },
  ]);
});

it('reports a profile of another warband', () => {
  expect(getViolations('brute')).toEqual([{ reason: 'profileNotInWarband' }]);
});

it('reports a removed profile once, and not its options', () => {
  expect(getViolations('removed', { equipmentIds: ['pike'] })).toEqual([
    { reason: 'profileRemoved' },
  ]);
});
