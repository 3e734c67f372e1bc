import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { evaluateEntry } from './evaluateEntry';
import { evaluateList } from './evaluateList';
import type { ListEntry } from './types';
import { countArchetype } from './validateComposition';

/** Mercenaries take 3 to 15 models, exactly 1 leader and at most 2 heroes. */
function findIssues(codePrefix: string, entries: ListEntry[]) {
  const { issues } = evaluateList(buildList({ entries }), fixtureRuleset, 'en');
  return issues.filter(({ code }) => code.startsWith(codePrefix));
}

const captain = buildEntry('captain', { isWarleader: true });

describe('model count', () => {
  it.each([
    [2, [{ code: 'MODELS_UNDER', severity: 'error', params: { count: 2, limit: 3 } }]],
    [3, []],
    [15, []],
    [16, [{ code: 'MODELS_OVER', severity: 'error', params: { count: 16, limit: 15 } }]],
  ])('checks %i models against inclusive limits', (quantity, expected) => {
    expect(findIssues('MODELS', [buildEntry('archer', { quantity })])).toMatchObject(expected);
  });

  it('counts every model of a pack', () => {
    expect(findIssues('MODELS', [buildEntry('hound-pack')])).toEqual([]);
  });
});

describe('archetypes', () => {
  it('reports a missing leader', () => {
    expect(findIssues('ARCHETYPE', [])).toMatchObject([
      { code: 'ARCHETYPE_MIN', params: { archetype: 'leader', count: 0, limit: 1 } },
    ]);
  });

  it('accepts a count equal to the maximum', () => {
    expect(findIssues('ARCHETYPE', [captain, buildEntry('champion', { quantity: 2 })])).toEqual([]);
  });

  it('sums quantities and reports the excess on the archetype’s last entry', () => {
    const entries = [buildEntry('champion', { quantity: 2 }), buildEntry('wizard'), captain];

    expect(findIssues('ARCHETYPE', entries)).toMatchObject([
      {
        code: 'ARCHETYPE_MAX',
        entryId: 'wizard',
        params: { archetype: 'hero', count: 3, limit: 2 },
      },
    ]);
  });

  it('does not limit an archetype that the warband omits', () => {
    expect(findIssues('ARCHETYPE', [captain, buildEntry('scout', { quantity: 99 })])).toEqual([]);
  });

  it('does not multiply the count by modelsPerEntry', () => {
    const entry = evaluateEntry(buildEntry('hound-pack', { quantity: 2 }), fixtureRuleset);

    expect(countArchetype([entry], 'troop')).toBe(2);
  });
});

describe('warleader', () => {
  it('accepts exactly one', () => {
    expect(findIssues('WARLEADER', [captain, buildEntry('champion')])).toEqual([]);
  });

  it('reports none, even when an entry is eligible', () => {
    expect(findIssues('WARLEADER', [buildEntry('captain')])).toMatchObject([
      { code: 'WARLEADER_MISSING', severity: 'error' },
    ]);
  });

  it('reports two on the last of them', () => {
    const entries = [captain, buildEntry('champion', { isWarleader: true })];

    expect(findIssues('WARLEADER', entries)).toMatchObject([
      { code: 'WARLEADER_MULTIPLE', severity: 'error', entryId: 'champion' },
    ]);
  });

  it('does not count an entry whose profile was removed', () => {
    expect(findIssues('WARLEADER', [buildEntry('removed', { isWarleader: true })])).toMatchObject([
      { code: 'WARLEADER_MISSING' },
    ]);
  });
});

describe('maxEntries', () => {
  function buildArchers(entryCount: number) {
    return Array.from({ length: entryCount }, (_, index) =>
      buildEntry('archer', { id: `archer-${index + 1}`, quantity: 2 }),
    );
  }

  it('accepts three entries at a limit of three, whatever their quantities', () => {
    expect(findIssues('MAX_ENTRIES', buildArchers(3))).toEqual([]);
  });

  it.each([4, 5])('reports %i entries once, on the last of them', (count) => {
    expect(findIssues('MAX_ENTRIES', buildArchers(count))).toMatchObject([
      { entryId: `archer-${count}`, params: { profileId: 'archer', count, limit: 3 } },
    ]);
  });
});
