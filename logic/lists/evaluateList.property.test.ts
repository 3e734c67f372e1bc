import * as fc from 'fast-check';

import { listArbitrary, PROPERTY_OPTIONS } from '@/testing/arbitraries';
import { fixtureRuleset } from '@/testing/fixtureRuleset';

import type { Language } from '../ruleset/constants';
import { sumBy } from '../sumBy';
import { getCostLines } from './costLines';
import { evaluateList } from './evaluateList';
import { getErrors, getIssueKey } from './issues';
import { removeOption } from './optionEdits';
import type { WarbandList } from './types';

function evaluateFixtureList(list: WarbandList, language: Language = 'en') {
  return evaluateList(list, fixtureRuleset, language);
}

function assertForAllLists(checkList: (list: WarbandList) => void) {
  fc.assert(fc.property(listArbitrary, checkList), PROPERTY_OPTIONS);
}

it('has cost lines that add up to the total', () => {
  assertForAllLists((list) => {
    const { entries, totalPoints } = evaluateFixtureList(list);

    expect(sumBy(entries.flatMap(getCostLines), (line) => line.cost)).toBe(totalPoints);
  });
});

it('saves exactly the cost of a line when its option is removed', () => {
  assertForAllLists((list) => {
    const { entries, totalPoints } = evaluateFixtureList(list);

    for (const entry of entries) {
      for (const { option, cost } of getCostLines(entry)) {
        if (!option) continue;
        expect(evaluateFixtureList(removeOption(list, entry.id, option)).totalPoints).toBe(
          totalPoints - cost,
        );
      }
    }
  });
});

it('doubles the points and the models when every quantity doubles', () => {
  assertForAllLists((list) => {
    const { totalPoints, modelCount } = evaluateFixtureList(list);
    const entries = list.entries.map((entry) => ({ ...entry, quantity: entry.quantity * 2 }));

    expect(evaluateFixtureList({ ...list, entries })).toMatchObject({
      totalPoints: totalPoints * 2,
      modelCount: modelCount * 2,
    });
  });
});

it('gives the same totals and issues whatever the order of the entries', () => {
  function summarizeList(list: WarbandList) {
    const { totalPoints, modelCount, issues } = evaluateFixtureList(list);
    return { totalPoints, modelCount, issueKeys: issues.map(getIssueKey).sort() };
  }

  assertForAllLists((list) => {
    const reversedList = { ...list, entries: [...list.entries].reverse() };

    expect(summarizeList(reversedList)).toEqual(summarizeList(list));
  });
});

it.each(['fr', 'es'] as const)('gives the same costs and errors in %s as in en', (language) => {
  assertForAllLists((list) => {
    const expected = evaluateFixtureList(list, 'en');
    const { entries, issues } = evaluateFixtureList(list, language);

    expect(entries).toEqual(expected.entries);
    expect(getErrors(issues)).toEqual(getErrors(expected.issues));
  });
});

it('is invalid exactly when it has an error', () => {
  assertForAllLists((list) => {
    const { status, issues } = evaluateFixtureList(list);

    expect(status === 'invalid').toBe(issues.some(({ severity }) => severity === 'error'));
  });
});

it('accepts only lists within the budget and the model limits, with one warleader', () => {
  assertForAllLists((list) => {
    const { status, totalPoints, modelCount, warband } = evaluateFixtureList(list);
    if (status === 'invalid') return;

    expect(totalPoints).toBeLessThanOrEqual(list.pointsBudget);
    expect(modelCount).toBeGreaterThanOrEqual(warband!.minModels);
    expect(modelCount).toBeLessThanOrEqual(warband!.maxModels);
    expect(list.entries.filter((entry) => entry.isWarleader)).toHaveLength(1);
  });
});

it('gives each issue its own key', () => {
  assertForAllLists((list) => {
    const issueKeys = evaluateFixtureList(list, 'es').issues.map(getIssueKey);

    expect(new Set(issueKeys).size).toBe(issueKeys.length);
  });
});

it('links issues only to entries of the list', () => {
  assertForAllLists((list) => {
    const linkTargets = [null, ...list.entries.map(({ id }) => id)];

    for (const { entryId } of evaluateFixtureList(list, 'es').issues)
      expect(linkTargets).toContain(entryId);
  });
});
