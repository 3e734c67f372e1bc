import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { evaluateList } from '../lists/evaluateList';
import type { ListEntry, ListEvaluation } from '../lists/types';
import type { GameSession } from './schema';
import { INITIAL_SESSION } from './sessionEdits';
import { summarizeGame } from './summarizeGame';

function evaluateEntries(...entries: ListEntry[]): ListEvaluation {
  return evaluateList(buildList({ entries }), fixtureRuleset, 'en');
}

/** Builds a session in which each of `modelIndexes` in `entryId` has lost its first wound. */
function buildSession(entryId: string, modelIndexes: number[]): GameSession {
  const wounds = modelIndexes.map(
    (modelIndex) => ({ target: 'model', modelIndex, woundIndex: 0 }) as const,
  );
  return { round: 1, lostWounds: { [entryId]: wounds } };
}

const fiveArchers = evaluateEntries(buildEntry('archer', { quantity: 5 }));

it('subtracts lost models from the remaining count', () => {
  const summary = summarizeGame(fiveArchers, buildSession('archer', [0, 3]), fixtureRuleset);

  expect(summary).toMatchObject({ modelCount: 5, remainingModelCount: 3 });
});

it('counts the options of a lost model in the lost points', () => {
  const evaluation = evaluateEntries(
    buildEntry('champion', { quantity: 2, equipmentIds: ['helmet'], mountId: 'warhorse' }),
  );

  expect(summarizeGame(evaluation, buildSession('champion', [1]), fixtureRuleset).lostPoints).toBe(
    60,
  );
});

it('divides the cost among modelsPerEntry and rounds down', () => {
  const evaluation = evaluateEntries(buildEntry('hound-pack', { equipmentIds: ['helmet'] }));

  expect(
    summarizeGame(evaluation, buildSession('hound-pack', [0]), fixtureRuleset).lostPoints,
  ).toBe(6);
});

it('counts no loss for a wounded model', () => {
  const evaluation = evaluateEntries(buildEntry('captain'));

  const summary = summarizeGame(evaluation, buildSession('captain', [0]), fixtureRuleset);

  expect(summary).toMatchObject({ remainingModelCount: 1, lostPoints: 0 });
});

it('ignores the wounds of models beyond the quantity', () => {
  expect(
    summarizeGame(fiveArchers, buildSession('archer', [5]), fixtureRuleset).remainingModelCount,
  ).toBe(5);
});

it('counts nothing for an entry whose profile was removed', () => {
  const evaluation = evaluateEntries(buildEntry('removed'), buildEntry('archer'));

  const summary = summarizeGame(evaluation, buildSession('removed', [0]), fixtureRuleset);

  expect(summary).toMatchObject({ modelCount: 1, remainingModelCount: 1, lostPoints: 0 });
});

describe('lossesUntilRoutTest', () => {
  it.each([
    [[], 2],
    [[0], 1],
    [[0, 1], 0],
    [[0, 1, 2], 0],
  ])('with a threshold of 25 percent of 5 and lost models %j is %i', (indexes, expectedCount) => {
    const summary = summarizeGame(fiveArchers, buildSession('archer', indexes), fixtureRuleset);

    expect(summary.lossesUntilRoutTest).toBe(expectedCount);
  });

  it('is null without a threshold', () => {
    const info = { ...fixtureRuleset.info, routThresholdPercent: undefined };
    const ruleset = { ...fixtureRuleset, info };

    expect(summarizeGame(fiveArchers, INITIAL_SESSION, ruleset).lossesUntilRoutTest).toBeNull();
  });

  it('is null for an empty list', () => {
    expect(
      summarizeGame(evaluateEntries(), INITIAL_SESSION, fixtureRuleset).lossesUntilRoutTest,
    ).toBeNull();
  });
});

describe('a rule with lossIgnoredForRout', () => {
  const scoutRule = { ...fixtureRuleset.rules.get('infiltrate')!, lossIgnoredForRout: true };
  const ruleset = { ...fixtureRuleset, rules: new Map([[scoutRule.id, scoutRule]]) };
  const evaluation = evaluateEntries(
    buildEntry('archer', { quantity: 3 }),
    buildEntry('scout', { quantity: 2 }),
  );

  it('keeps its models in the count that sets the threshold', () => {
    expect(summarizeGame(evaluation, INITIAL_SESSION, ruleset).lossesUntilRoutTest).toBe(2);
  });

  it('excludes its lost models from the rout losses', () => {
    const summary = summarizeGame(evaluation, buildSession('scout', [0, 1]), ruleset);

    expect(summary.lossesUntilRoutTest).toBe(2);
  });

  it('includes its lost models in the other totals', () => {
    const summary = summarizeGame(evaluation, buildSession('scout', [0, 1]), ruleset);

    expect(summary).toMatchObject({ remainingModelCount: 3, lostPoints: 40 });
  });

  it('gives no countdown when the other models are fewer than the threshold', () => {
    const scouts = evaluateEntries(buildEntry('archer'), buildEntry('scout', { quantity: 4 }));

    expect(summarizeGame(scouts, INITIAL_SESSION, ruleset).lossesUntilRoutTest).toBeNull();
  });
});
