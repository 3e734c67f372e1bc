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
  const summary = summarizeGame(fiveArchers, buildSession('archer', [0, 3]), 25);

  expect(summary).toMatchObject({ modelCount: 5, remainingModelCount: 3 });
});

it('counts the options of a lost model in the lost points', () => {
  const evaluation = evaluateEntries(
    buildEntry('champion', { quantity: 2, equipmentIds: ['helmet'], mountId: 'warhorse' }),
  );

  expect(summarizeGame(evaluation, buildSession('champion', [1]), 25).lostPoints).toBe(60);
});

it('divides the cost among modelsPerEntry and rounds down', () => {
  const evaluation = evaluateEntries(buildEntry('hound-pack', { equipmentIds: ['helmet'] }));

  expect(summarizeGame(evaluation, buildSession('hound-pack', [0]), 25).lostPoints).toBe(6);
});

it('counts no loss for a wounded model', () => {
  const evaluation = evaluateEntries(buildEntry('captain'));

  const summary = summarizeGame(evaluation, buildSession('captain', [0]), 25);

  expect(summary).toMatchObject({ remainingModelCount: 1, lostPoints: 0 });
});

it('ignores the wounds of models beyond the quantity', () => {
  expect(summarizeGame(fiveArchers, buildSession('archer', [5]), 25).remainingModelCount).toBe(5);
});

it('counts nothing for an entry whose profile was removed', () => {
  const evaluation = evaluateEntries(buildEntry('removed'), buildEntry('archer'));

  const summary = summarizeGame(evaluation, buildSession('removed', [0]), 25);

  expect(summary).toMatchObject({ modelCount: 1, remainingModelCount: 1, lostPoints: 0 });
});

describe('lossesUntilRoutTest', () => {
  it.each([
    [[], 2],
    [[0], 1],
    [[0, 1], 0],
    [[0, 1, 2], 0],
  ])('with a threshold of 25 percent of 5 and lost models %j is %i', (indexes, expectedCount) => {
    const summary = summarizeGame(fiveArchers, buildSession('archer', indexes), 25);

    expect(summary.lossesUntilRoutTest).toBe(expectedCount);
  });

  it('is null without a threshold', () => {
    expect(summarizeGame(fiveArchers, INITIAL_SESSION, undefined).lossesUntilRoutTest).toBeNull();
  });

  it('is null for an empty list', () => {
    expect(summarizeGame(evaluateEntries(), INITIAL_SESSION, 25).lossesUntilRoutTest).toBeNull();
  });
});
