import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { evaluateList } from '../lists/evaluateList';
import type { ListEntry, ValidationIssue, WarbandList } from '../lists/types';
import { applyFix, type Fix } from './fix';
import { suggestFixes } from './suggestFixes';

function findIssue(list: WarbandList, code: ValidationIssue['code']) {
  return evaluateList(list, fixtureRuleset, 'es').issues.find((issue) => issue.code === code);
}

function getFixes(list: WarbandList, code: ValidationIssue['code']) {
  const evaluation = evaluateList(list, fixtureRuleset, 'es');
  return suggestFixes(list, evaluation, findIssue(list, code)!, fixtureRuleset);
}

function formatFix(fix: Fix) {
  const subjectId = 'entry' in fix ? fix.entry.id : fix.profile.id;
  const optionIds = 'option' in fix ? [fix.option.id] : [];
  return [fix.type, subjectId, ...optionIds, fix.pointsChange].join(' ');
}

function formatFixes(list: WarbandList, code: ValidationIssue['code']) {
  return getFixes(list, code).map(formatFix);
}

/** Builds a list of a warleader Captain (60), a Hound Pack (15) and `entries`. */
function buildListWith(entries: ListEntry[], pointsBudget = 1000) {
  const baseEntries = [buildEntry('captain', { isWarleader: true }), buildEntry('hound-pack')];
  return buildList({ entries: [...baseEntries, ...entries], pointsBudget });
}

describe('POINTS_OVER', () => {
  it('offers the three smallest reductions that clear the excess', () => {
    expect(formatFixes(buildValidList({ pointsBudget: 180 }), 'POINTS_OVER')).toEqual([
      'removeOption captain duellist -10',
      'changeQuantity spearman -12',
      'removeOption captain warhorse -15',
    ]);
  });

  it('removes as many models of one entry as the excess needs', () => {
    const [fix] = getFixes(buildValidList({ pointsBudget: 150 }), 'POINTS_OVER');

    expect(fix).toMatchObject({ entry: { id: 'archer' }, quantityChange: -2, pointsChange: -54 });
  });

  it('offers the largest reductions when none clears the excess', () => {
    expect(formatFixes(buildValidList({ pointsBudget: 50 }), 'POINTS_OVER')).toEqual([
      'removeEntry archer -81',
      'changeQuantity archer -27',
      'removeEntry spearman -24',
    ]);
  });

  it('offers nothing when every reduction adds an error', () => {
    expect(formatFixes(buildListWith([], 50), 'POINTS_OVER')).toEqual([]);
  });

  it('offers one fix for two identical entries', () => {
    const list = buildListWith([buildEntry('archer'), buildEntry('archer', { id: 'twin' })], 120);

    expect(formatFixes(list, 'POINTS_OVER')).toEqual([
      'removeEntry hound-pack -15',
      'removeEntry archer -27',
    ]);
  });

  it.each([[['lance']], [['sword', 'lance']]])('keeps the mount under %j', (equipmentIds) => {
    const list = buildListWith(
      [buildEntry('champion', { equipmentIds, mountId: 'warhorse' })],
      135,
    );

    expect(formatFixes(list, 'POINTS_OVER')).toEqual([
      'removeOption champion lance -10',
      'removeEntry champion -65',
    ]);
  });
});

describe('POINTS_UNSPENT', () => {
  it('offers the three largest models that fit', () => {
    expect(formatFixes(buildValidList({ pointsBudget: 217 }), 'POINTS_UNSPENT')).toEqual([
      'changeQuantity archer 27',
      'addEntry scout 20',
      'addEntry hound-pack 15',
    ]);
  });

  it('offers options when no model fits', () => {
    expect(formatFixes(buildListWith([], 84), 'POINTS_UNSPENT')).toEqual([
      'addOption captain iron-will 8',
      'addOption captain great-axe 8',
      'addOption captain dodge 6',
    ]);
  });
});

it('offers the cheapest models for MODELS_UNDER', () => {
  const list = buildList({ entries: [buildEntry('captain', { isWarleader: true })] });

  expect(formatFixes(list, 'MODELS_UNDER')).toEqual([
    'addEntry spearman 10',
    'addEntry hound-pack 15',
    'addEntry scout 20',
  ]);
});

it('offers no missing model that exceeds the budget', () => {
  const entries = [buildEntry('captain', { isWarleader: true })];

  expect(formatFixes(buildList({ entries, pointsBudget: 70 }), 'MODELS_UNDER')).toEqual([
    'addEntry spearman 10',
  ]);
});

it('offers the eligible entries as warleader', () => {
  const entries = [
    buildEntry('captain'),
    buildEntry('champion'),
    buildEntry('champion', { id: 'pair', quantity: 2, modelName: 'Twins' }),
    buildEntry('archer'),
  ];

  expect(formatFixes(buildList({ entries }), 'WARLEADER_MISSING')).toEqual([
    'setWarleader captain 0',
    'setWarleader champion 0',
  ]);
});

it('offers nothing for UNTRANSLATED', () => {
  expect(formatFixes(buildListWith([buildEntry('scout')]), 'UNTRANSLATED')).toEqual([]);
});

it.each<[ValidationIssue['code'], string, WarbandList]>([
  ['ARCHETYPE_MIN', 'addEntry captain 60', buildList()],
  [
    'ARCHETYPE_MAX',
    'removeEntry wizard -30',
    buildListWith([buildEntry('champion', { quantity: 2 }), buildEntry('wizard')]),
  ],
  [
    'MODELS_OVER',
    'changeQuantity spearman -6',
    buildListWith(['archer', 'scout', 'spearman'].map((id) => buildEntry(id, { quantity: 4 }))),
  ],
  [
    'MAX_ENTRIES',
    'removeEntry twin -30',
    buildListWith([
      buildEntry('wizard', { spellIds: ['ward'] }),
      buildEntry('wizard', { id: 'twin' }),
    ]),
  ],
  [
    'WARLEADER_MULTIPLE',
    'setWarleader captain 0',
    buildListWith([buildEntry('champion', { isWarleader: true })]),
  ],
  [
    'OPTION_INVALID',
    'removeOption archer helmet -10',
    buildListWith([buildEntry('archer', { quantity: 2, equipmentIds: ['helmet'] })]),
  ],
  [
    'OPTION_INVALID',
    'removeOption archer mule 0',
    buildListWith([buildEntry('archer', { mountId: 'mule' })]),
  ],
  [
    'OPTION_INVALID',
    'changeQuantity archer -54',
    buildListWith([buildEntry('archer', { quantity: 7 })]),
  ],
  [
    'OPTION_INVALID',
    'setWarleader captain 0',
    buildListWith([buildEntry('archer', { isWarleader: true })]),
  ],
  ['OPTION_INVALID', 'removeEntry gone 0', buildListWith([buildEntry('gone')])],
  ['OPTION_INVALID', 'removeEntry brute -8', buildListWith([buildEntry('brute')])],
])('clears %s with its first fix, %s', (code, expectedFix, list) => {
  const fix = getFixes(list, code)[0]!;

  expect(formatFix(fix)).toBe(expectedFix);
  expect(findIssue(applyFix(list, fix, fixtureRuleset, 'new'), code)).toBeUndefined();
});
