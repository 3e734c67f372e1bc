import type { Language } from '../ruleset/constants';
import type { Ruleset } from '../ruleset/indexRuleset';
import { sumBy } from '../sumBy';
import { evaluateEntry } from './evaluateEntry';
import { createError, createWarning, getErrors, getWarnings } from './issues';
import type { ListEvaluation, ListStatus, ValidationIssue, WarbandList } from './types';
import {
  validateArchetypes,
  validateEntryCounts,
  validateModelCount,
  validateWarleader,
} from './validateComposition';
import { validateEntry } from './validateEntry';
import { validateTranslations } from './validateTranslations';

const MAX_UNSPENT_PERCENT = 10;

function validatePoints(totalPoints: number, pointsBudget: number): ValidationIssue[] {
  const params = { count: totalPoints, limit: pointsBudget };
  if (totalPoints > pointsBudget) return [createError({ code: 'POINTS_OVER', params })];
  if ((pointsBudget - totalPoints) * 100 > pointsBudget * MAX_UNSPENT_PERCENT) {
    return [createWarning({ code: 'POINTS_UNSPENT', params })];
  }
  return [];
}

function getStatus(errorCount: number, warningCount: number): ListStatus {
  if (errorCount > 0) return 'invalid';
  return warningCount > 0 ? 'warnings' : 'valid';
}

/** The only source of costs, counts and validation. `language` affects only UNTRANSLATED. */
export function evaluateList(
  list: WarbandList,
  ruleset: Ruleset,
  language: Language,
): ListEvaluation {
  const warband = ruleset.warbands.get(list.warbandId) ?? null;
  const entries = list.entries.map((entry) => evaluateEntry(entry, ruleset));
  const totalPoints = sumBy(entries, (entry) => entry.cost);
  const modelCount = sumBy(entries, (entry) => entry.modelCount);

  const issues = [
    ...(warband
      ? []
      : [createError({ code: 'OPTION_INVALID', params: { reason: 'warbandRemoved' } })]),
    ...validatePoints(totalPoints, list.pointsBudget),
    ...validateWarleader(entries),
    ...(warband ? validateModelCount(modelCount, warband) : []),
    ...(warband ? validateArchetypes(entries, warband) : []),
    ...validateEntryCounts(entries),
    ...entries.flatMap((entry) =>
      validateEntry(entry, list.warbandId, ruleset).map((params) =>
        createError({ code: 'OPTION_INVALID', params }, entry.id),
      ),
    ),
    ...validateTranslations(warband, entries, ruleset, language),
  ];
  const errors = getErrors(issues);
  const warnings = getWarnings(issues);
  const status = getStatus(errors.length, warnings.length);
  return { warband, entries, totalPoints, modelCount, issues: [...errors, ...warnings], status };
}
