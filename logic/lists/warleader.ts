import type { UnitProfile } from '../ruleset/schema';

/** A warleader is a single model of a profile that permits it. */
export function isWarleaderEligible(profile: UnitProfile, quantity: number): boolean {
  return profile.canBeWarleader && profile.modelsPerEntry === 1 && quantity === 1;
}
