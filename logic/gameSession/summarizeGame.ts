import type { ListEvaluation } from '../lists/types';
import { sumBy } from '../sumBy';
import { getModelStates } from './modelStates';
import type { GameSession } from './schema';
import { getLostWounds } from './sessionEdits';

export interface GameSummary {
  modelCount: number;
  remainingModelCount: number;
  /** Each lost model counts for an equal share of its entry's cost; rounded down per entry. */
  lostPoints: number;
  /** 0 once rout tests are due. Null without a threshold or without models. */
  lossesUntilRoutTest: number | null;
}

function countLossesUntilRoutTest(
  modelCount: number,
  lostModelCount: number,
  routThresholdPercent: number | undefined,
): number | null {
  if (routThresholdPercent === undefined || modelCount === 0) return null;
  return Math.max(Math.ceil((modelCount * routThresholdPercent) / 100) - lostModelCount, 0);
}

export function summarizeGame(
  { entries, modelCount }: ListEvaluation,
  session: GameSession,
  routThresholdPercent: number | undefined,
): GameSummary {
  const entryLosses = entries
    .filter((entry) => entry.modelCount > 0)
    .map((entry) => {
      const states = getModelStates(entry, getLostWounds(session, entry.id));
      const count = states.filter((state) => state.isOutOfAction).length;
      return { count, points: Math.floor((entry.cost * count) / entry.modelCount) };
    });
  const lostModelCount = sumBy(entryLosses, (loss) => loss.count);
  return {
    modelCount,
    remainingModelCount: modelCount - lostModelCount,
    lostPoints: sumBy(entryLosses, (loss) => loss.points),
    lossesUntilRoutTest: countLossesUntilRoutTest(modelCount, lostModelCount, routThresholdPercent),
  };
}
