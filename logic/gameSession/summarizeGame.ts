import type { EvaluatedEntry, ListEvaluation } from '../lists/types';
import { findRecords, type Ruleset } from '../ruleset/indexRuleset';
import { sumBy } from '../sumBy';
import { getModelStates } from './modelStates';
import type { GameSession } from './schema';
import { getLostWounds } from './sessionEdits';

export interface GameSummary {
  modelCount: number;
  remainingModelCount: number;
  /** Each lost model counts for an equal share of its entry's cost; rounded down per entry. */
  lostPoints: number;
  /** 0 once rout tests are due. Null without a threshold, or if the list can never reach it. */
  lossesUntilRoutTest: number | null;
}

interface EntryLoss {
  entry: EvaluatedEntry;
  lostModelCount: number;
}

function isCountedForRout({ profile }: EvaluatedEntry, ruleset: Ruleset): boolean {
  const rules = findRecords(ruleset.rules, profile?.ruleIds ?? []);
  return !rules.some((rule) => rule.lossIgnoredForRout);
}

/** The threshold is a percentage of `modelCount`, which includes models whose loss is ignored. */
function countLossesUntilRoutTest(
  modelCount: number,
  losses: EntryLoss[],
  ruleset: Ruleset,
): number | null {
  const { routThresholdPercent } = ruleset.info;
  if (routThresholdPercent === undefined || modelCount === 0) return null;
  const threshold = Math.ceil((modelCount * routThresholdPercent) / 100);
  const countedLosses = losses.filter(({ entry }) => isCountedForRout(entry, ruleset));
  if (sumBy(countedLosses, ({ entry }) => entry.modelCount) < threshold) return null;
  return Math.max(threshold - sumBy(countedLosses, (loss) => loss.lostModelCount), 0);
}

export function summarizeGame(
  { entries, modelCount }: ListEvaluation,
  session: GameSession,
  ruleset: Ruleset,
): GameSummary {
  const losses = entries
    .filter((entry) => entry.modelCount > 0)
    .map((entry) => {
      const states = getModelStates(entry, getLostWounds(session, entry.id));
      return { entry, lostModelCount: states.filter((state) => state.isOutOfAction).length };
    });
  return {
    modelCount,
    remainingModelCount: modelCount - sumBy(losses, (loss) => loss.lostModelCount),
    lostPoints: sumBy(losses, ({ entry, lostModelCount }) =>
      Math.floor((entry.cost * lostModelCount) / entry.modelCount),
    ),
    lossesUntilRoutTest: countLossesUntilRoutTest(modelCount, losses, ruleset),
  };
}
