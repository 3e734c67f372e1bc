import { getIssueMagnitude } from '../lists/issues';
import type {
  EvaluatedEntry,
  ListEvaluation,
  OptionInvalidParams,
  ValidationIssue,
} from '../lists/types';
import { isWarleaderEligible } from '../lists/warleader';
import type { Ruleset } from '../ruleset/indexRuleset';
import { getModelAdditions, getOptionAdditions } from './additions';
import type { Fix } from './fix';
import {
  createEntryRemoval,
  createModelRemoval,
  createOptionRemoval,
  createQuantityChange,
  getPointReductions,
  sortBySmallestChange,
} from './reductions';

function getWarleaderFixes(entries: EvaluatedEntry[]): Fix[] {
  return entries
    .filter(({ profile, source }) => profile && isWarleaderEligible(profile, source.quantity))
    .map((entry) => ({ type: 'setWarleader', entry, pointsChange: 0 }));
}

function getOptionFixes(
  params: OptionInvalidParams,
  entry: EvaluatedEntry,
  entries: EvaluatedEntry[],
): Fix[] {
  if ('option' in params) return [createOptionRemoval(entry, params.option)];
  if (params.reason === 'quantityOver')
    return [createQuantityChange(entry, params.limit - params.count)];
  if (params.reason === 'warleaderIneligible') return getWarleaderFixes(entries);
  return [createEntryRemoval(entry)];
}

function getModelRemovals(entries: EvaluatedEntry[]): Fix[] {
  return sortBySmallestChange(entries.map((entry) => createModelRemoval(entry, 1)));
}

/** Yields additions that cost at most `unspentPoints`: models, then each entry's options. */
function* getAffordableAdditions(
  evaluation: ListEvaluation,
  unspentPoints: number,
  ruleset: Ruleset,
): Generator<Fix> {
  function selectLargestFirst(fixes: Fix[]): Fix[] {
    const affordableFixes = fixes.filter(
      ({ pointsChange }) => pointsChange > 0 && pointsChange <= unspentPoints,
    );
    return sortBySmallestChange(affordableFixes).reverse();
  }

  yield* selectLargestFirst(getModelAdditions(evaluation, ruleset));
  for (const entry of evaluation.entries)
    yield* selectLargestFirst(getOptionAdditions(entry, ruleset));
}

/** Returns the single edits that may reduce `issue`, best first. They are not yet checked. */
export function getCandidateFixes(
  issue: ValidationIssue,
  evaluation: ListEvaluation,
  ruleset: Ruleset,
): Iterable<Fix> {
  const { entries } = evaluation;
  switch (issue.code) {
    case 'POINTS_OVER':
      return getPointReductions(entries, getIssueMagnitude(issue));
    case 'POINTS_UNSPENT':
      return getAffordableAdditions(evaluation, getIssueMagnitude(issue), ruleset);
    case 'MODELS_UNDER':
      return sortBySmallestChange(getModelAdditions(evaluation, ruleset));
    case 'MODELS_OVER':
      return getModelRemovals(entries);
    case 'ARCHETYPE_MIN':
      return sortBySmallestChange(getModelAdditions(evaluation, ruleset, issue.params.archetype));
    case 'ARCHETYPE_MAX':
      return getModelRemovals(
        entries.filter(({ profile }) => profile?.archetype === issue.params.archetype),
      );
    case 'MAX_ENTRIES':
      return sortBySmallestChange(
        entries
          .filter(({ profile }) => profile?.id === issue.params.profileId)
          .map(createEntryRemoval),
      );
    case 'WARLEADER_MISSING':
    case 'WARLEADER_MULTIPLE':
      return getWarleaderFixes(entries);
    case 'OPTION_INVALID': {
      const entry = entries.find(({ id }) => id === issue.entryId);
      return entry ? getOptionFixes(issue.params, entry, entries) : [];
    }
    case 'UNTRANSLATED':
      return [];
  }
}
