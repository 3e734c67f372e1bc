import * as fc from 'fast-check';

import { listArbitrary, PROPERTY_OPTIONS } from '@/testing/arbitraries';
import { fixtureRuleset } from '@/testing/fixtureRuleset';

import { evaluateList } from '../lists/evaluateList';
import { getErrors, getIssueKey, getIssueMagnitude } from '../lists/issues';
import type { ListEvaluation, ValidationIssue } from '../lists/types';
import { applyFix, type Fix } from './fix';
import { suggestFixes } from './suggestFixes';

interface AppliedFix {
  fix: Fix;
  issue: ValidationIssue;
  before: ListEvaluation;
  after: ListEvaluation;
}

/** Runs `checkFix` on every fix of every issue, and requires every type of fix to occur. */
function assertForAllFixes(checkFix: (appliedFix: AppliedFix) => void) {
  const fixTypes = new Set<string>();
  const property = fc.property(listArbitrary, (list) => {
    const before = evaluateList(list, fixtureRuleset, 'en');
    for (const issue of before.issues) {
      for (const fix of suggestFixes(list, before, issue, fixtureRuleset)) {
        const fixedList = applyFix(list, fix, fixtureRuleset, 'new');
        checkFix({ fix, issue, before, after: evaluateList(fixedList, fixtureRuleset, 'en') });
        fixTypes.add(fix.type);
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
  expect(fixTypes.size).toBe(6);
}

/** Returns the magnitude of `issue` in `evaluation`, or 0 when it is absent. */
function measureIssue(issue: ValidationIssue, { issues }: ListEvaluation) {
  const match = issues.find((candidate) => getIssueKey(candidate) === getIssueKey(issue));
  return match ? getIssueMagnitude(match) : 0;
}

it('reduces its own issue', () => {
  assertForAllFixes(({ issue, before, after }) => {
    expect(measureIssue(issue, after)).toBeLessThan(measureIssue(issue, before));
  });
});

it('adds no error and worsens none', () => {
  assertForAllFixes(({ before, after }) => {
    const worsenedErrors = getErrors(after.issues).filter(
      (error) => measureIssue(error, after) > measureIssue(error, before),
    );

    expect(worsenedErrors).toEqual([]);
  });
});

it('states the real change in points', () => {
  assertForAllFixes(({ fix, before, after }) => {
    expect(fix.pointsChange).toBe(after.totalPoints - before.totalPoints);
  });
});
