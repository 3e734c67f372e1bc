import type { Ruleset } from '../ruleset/indexRuleset';
import { evaluateList } from './evaluateList';
import { getErrors } from './issues';
import type { ListEntry, WarbandList } from './types';

export interface DataUpdate {
  previousPoints: number;
  currentPoints: number;
  /** Negative when the update cleared errors. */
  errorCountChange: number;
}

function refreshProfileName(entry: ListEntry, ruleset: Ruleset): ListEntry {
  const profileName = ruleset.profiles.get(entry.profileId)?.name ?? entry.profileName;
  return profileName === entry.profileName ? entry : { ...entry, profileName };
}

/** Stores the list's current evaluation on it, as the baseline for the next data update. */
export function recordEvaluation(list: WarbandList, ruleset: Ruleset): WarbandList {
  const { status, totalPoints, issues } = evaluateList(list, ruleset, 'en');
  const { dataVersion } = ruleset.info;
  const entries =
    list.dataVersion === dataVersion
      ? list.entries
      : list.entries.map((entry) => refreshProfileName(entry, ruleset));
  return {
    ...list,
    entries,
    dataVersion,
    status,
    totalPoints,
    errorCount: getErrors(issues).length,
  };
}

/** Returns what a data update changed since `recordEvaluation`, or null if it changed nothing. */
export function getDataUpdate(list: WarbandList, ruleset: Ruleset): DataUpdate | null {
  if (list.dataVersion === ruleset.info.dataVersion) return null;
  const { totalPoints, errorCount } = recordEvaluation(list, ruleset);
  if (totalPoints === list.totalPoints && errorCount === list.errorCount) return null;
  return {
    previousPoints: list.totalPoints,
    currentPoints: totalPoints,
    errorCountChange: errorCount - list.errorCount,
  };
}
