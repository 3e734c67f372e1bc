import type { EvaluatedEntry } from '../lists/types';
import type { StatLine } from '../ruleset/schema';
import type { Wound } from './schema';
import { isSameWound } from './sessionEdits';

export interface WoundState {
  wound: Wound;
  isLost: boolean;
}

/** The state of one model, or of one model's mount. */
export interface ModelState {
  modelIndex: number;
  wounds: WoundState[];
  isOutOfAction: boolean;
}

function buildStates(
  target: Wound['target'],
  stats: StatLine,
  modelCount: number,
  lostWounds: readonly Wound[],
): ModelState[] {
  // The schema allows W 0; such a model still needs one wound to be taken out of action.
  const woundCount = Math.max(stats.W, 1);
  return Array.from({ length: modelCount }, (_model, modelIndex) => {
    const wounds = Array.from({ length: woundCount }, (_wound, woundIndex) => {
      const wound = { target, modelIndex, woundIndex };
      return { wound, isLost: lostWounds.some((lostWound) => isSameWound(lostWound, wound)) };
    });
    return { modelIndex, wounds, isOutOfAction: wounds.every(({ isLost }) => isLost) };
  });
}

/** Returns one state per model of `entry`; none when its profile was removed. */
export function getModelStates(entry: EvaluatedEntry, lostWounds: readonly Wound[]): ModelState[] {
  if (!entry.profile) return [];
  return buildStates('model', entry.profile.stats, entry.modelCount, lostWounds);
}

/** Returns one state per mount of `entry`; none for an entry on foot. */
export function getMountStates(entry: EvaluatedEntry, lostWounds: readonly Wound[]): ModelState[] {
  if (!entry.mount) return [];
  return buildStates('mount', entry.mount.stats, entry.modelCount, lostWounds);
}

/** False when `states` is empty, as it is for an entry whose profile was removed. */
export function areAllOutOfAction(states: ModelState[]): boolean {
  return states.length > 0 && states.every((state) => state.isOutOfAction);
}
