import { fixtureRuleset, fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { indexRuleset } from '../ruleset/indexRuleset';
import type { UnitProfile } from '../ruleset/schema';
import { getDataUpdate, recordEvaluation } from './dataUpdate';

/** Builds data version 2, in which only the Archer differs. */
function buildNextRuleset(archerChanges: Partial<UnitProfile>) {
  return indexRuleset({
    ...fixtureRulesetData,
    ruleset: { ...fixtureRulesetData.ruleset, dataVersion: 2 },
    profiles: fixtureRulesetData.profiles.map((profile) =>
      profile.id === 'archer' ? { ...profile, ...archerChanges } : profile,
    ),
  });
}

describe('getDataUpdate', () => {
  it('is null under the list’s own data version', () => {
    expect(getDataUpdate(buildValidList({ totalPoints: 1 }), fixtureRuleset)).toBeNull();
  });

  it('is null when the update does not affect the list', () => {
    expect(getDataUpdate(buildValidList(), buildNextRuleset({}))).toBeNull();
  });

  it.each([
    ['a changed cost', 200, { cost: 28 }, 193, 0],
    ['a new error at the same total', 200, { maxQuantity: 2 }, 190, 1],
    ['a cleared error', 189, { cost: 26 }, 187, -1],
  ])('reports %s', (_, pointsBudget, archerChanges, currentPoints, errorCountChange) => {
    const list = buildValidList({ pointsBudget });

    expect(getDataUpdate(list, buildNextRuleset(archerChanges))).toEqual({
      previousPoints: 190,
      currentPoints,
      errorCountChange,
    });
  });
});

describe('recordEvaluation', () => {
  it('stores the new evaluation and leaves updatedAt unchanged', () => {
    expect(recordEvaluation(buildValidList(), buildNextRuleset({ cost: 31 }))).toMatchObject({
      dataVersion: 2,
      status: 'invalid',
      totalPoints: 202,
      errorCount: 1,
      updatedAt: '2026-01-01T12:00:00.000Z',
    });
  });

  it('refreshes a renamed profile’s name and keeps a removed one’s', () => {
    const entries = [buildEntry('archer'), buildEntry('gone', { profileName: { en: 'Pikeman' } })];
    const ruleset = buildNextRuleset({ name: { en: 'Bowman' } });

    expect(recordEvaluation(buildList({ entries }), ruleset).entries).toMatchObject([
      { profileName: { en: 'Bowman' } },
      { profileName: { en: 'Pikeman' } },
    ]);
  });
});
