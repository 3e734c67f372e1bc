import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { evaluateList } from './evaluateList';
import type { WarbandList } from './types';

function evaluateFixtureList(list: WarbandList) {
  return evaluateList(list, fixtureRuleset, 'en');
}

function getIssueCodes(list: WarbandList) {
  return evaluateFixtureList(list).issues.map(({ code }) => code);
}

it('sums the costs and the models of all entries', () => {
  expect(evaluateFixtureList(buildValidList())).toMatchObject({
    entries: [{ cost: 85 }, { cost: 24 }, { cost: 81 }],
    totalPoints: 190,
    modelCount: 6,
  });
});

describe('points', () => {
  it('reports a total one point above the budget as an error', () => {
    expect(evaluateFixtureList(buildValidList({ pointsBudget: 189 })).issues).toEqual([
      { code: 'POINTS_OVER', severity: 'error', entryId: null, params: { count: 190, limit: 189 } },
    ]);
  });

  it('accepts a total equal to the budget', () => {
    expect(getIssueCodes(buildValidList({ pointsBudget: 190 }))).toEqual([]);
  });

  it.each([
    { totalPoints: 315, equipmentIds: ['lance'], issues: [] },
    {
      totalPoints: 314,
      equipmentIds: ['shield'],
      skillIds: ['dodge'],
      issues: [{ code: 'POINTS_UNSPENT', severity: 'warning' }],
    },
  ])('has the issues $issues at $totalPoints/350 points', ({ totalPoints, issues, ...options }) => {
    const entries = [
      buildEntry('captain', { isWarleader: true, mountId: 'warhorse', ...options }),
      buildEntry('champion', { quantity: 2 }),
      buildEntry('archer', { quantity: 5 }),
      buildEntry('hound-pack'),
    ];

    expect(evaluateFixtureList(buildList({ pointsBudget: 350, entries }))).toMatchObject({
      totalPoints,
      issues,
    });
  });
});

it.each([
  ['valid', 200],
  ['warnings', 350],
  ['invalid', 100],
])('gives the status "%s" to 190 points on a budget of %i', (expectedStatus, pointsBudget) => {
  expect(evaluateFixtureList(buildValidList({ pointsBudget })).status).toBe(expectedStatus);
});

it('ignores the stored evaluation', () => {
  const list = buildValidList({ status: 'invalid', totalPoints: 999 });

  expect(evaluateFixtureList(list)).toMatchObject({ status: 'valid', totalPoints: 190 });
});

it('lists the errors of an empty list before its warning', () => {
  expect(getIssueCodes(buildList())).toEqual([
    'WARLEADER_MISSING',
    'MODELS_UNDER',
    'ARCHETYPE_MIN',
    'POINTS_UNSPENT',
  ]);
});

it('keeps a list whose warband was removed, and explains why it is invalid', () => {
  const evaluation = evaluateFixtureList(
    buildList({ warbandId: 'removed', entries: [buildEntry('gone')] }),
  );

  expect(evaluation).toMatchObject({ warband: null, status: 'invalid', entries: [{ id: 'gone' }] });
  expect(evaluation.issues[0]).toMatchObject({
    code: 'OPTION_INVALID',
    params: { reason: 'warbandRemoved' },
  });
});
