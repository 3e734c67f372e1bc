import { evaluateList } from '../lists/evaluateList';
import { getErrors, getIssueKey, getIssueMagnitude } from '../lists/issues';
import type { ListEvaluation, ValidationIssue, WarbandList } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import { applyFix, type Fix } from './fix';
import { getCandidateFixes } from './getCandidateFixes';

const MAX_FIX_COUNT = 3;
const TRIAL_ENTRY_ID = 'trial';

function indexMagnitudes(issues: ValidationIssue[]): Map<string, number> {
  return new Map(issues.map((issue) => [getIssueKey(issue), getIssueMagnitude(issue)]));
}

/** True when `issue` is smaller in `nextIssues`, and no error is new or larger than in `issues`. */
function isImprovement(
  issue: ValidationIssue,
  issues: ValidationIssue[],
  nextIssues: ValidationIssue[],
): boolean {
  const magnitudes = indexMagnitudes(issues);
  const nextMagnitude = indexMagnitudes(nextIssues).get(getIssueKey(issue)) ?? 0;
  return (
    nextMagnitude < getIssueMagnitude(issue) &&
    getErrors(nextIssues).every(
      (error) => getIssueMagnitude(error) <= (magnitudes.get(getIssueKey(error)) ?? 0),
    )
  );
}

/** Equal for fixes that would read the same, such as one edit on two identical entries. */
export function getFixKey(fix: Fix): string {
  const subject =
    'entry' in fix ? [fix.entry.source.profileId, fix.entry.source.modelName] : [fix.profile.id];
  const option = 'option' in fix ? [fix.option.kind, fix.option.id] : [];
  return [fix.type, ...subject, ...option, fix.pointsChange].join('/');
}

/** Returns up to three single edits that reduce `issue` and neither add nor worsen an error. */
export function suggestFixes(
  list: WarbandList,
  evaluation: ListEvaluation,
  issue: ValidationIssue,
  ruleset: Ruleset,
): Fix[] {
  const fixesByKey = new Map<string, Fix>();
  for (const fix of getCandidateFixes(issue, evaluation, ruleset)) {
    const key = getFixKey(fix);
    if (fixesByKey.has(key)) continue;
    const { issues } = evaluateList(applyFix(list, fix, ruleset, TRIAL_ENTRY_ID), ruleset, 'en');
    if (isImprovement(issue, evaluation.issues, issues)) fixesByKey.set(key, fix);
    if (fixesByKey.size === MAX_FIX_COUNT) break;
  }
  return [...fixesByKey.values()];
}
