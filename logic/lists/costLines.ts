import type { EvaluatedEntry, ResolvedOption } from './types';

export interface CostLine {
  /** Null on the line of the profile itself. */
  option: ResolvedOption | null;
  unitCost: number;
  cost: number;
}

/** Returns the profile's line and one line per option. Their costs add up to `entry.cost`. */
export function getCostLines({ profile, options, source }: EvaluatedEntry): CostLine[] {
  return [null, ...options].map((option) => {
    const unitCost = option ? option.unitCost : (profile?.cost ?? 0);
    return { option, unitCost, cost: unitCost * source.quantity };
  });
}
