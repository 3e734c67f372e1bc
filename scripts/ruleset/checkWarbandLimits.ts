import { isWarleaderEligible } from '@/logic/lists/warleader';
import { ARCHETYPES, type Archetype } from '@/logic/ruleset/constants';
import { getArchetypeLimit } from '@/logic/ruleset/queries';
import type { RulesetData, UnitProfile, Warband } from '@/logic/ruleset/schema';
import { sumBy } from '@/logic/sumBy';

import { createDiagnostic } from './diagnostics';
import { locateField, locateItems, locateRecords } from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

/** Reports limits that no list of the warband can satisfy, whatever its budget. */
export function checkWarbandLimits(files: RulesetFile[], data: RulesetData): Diagnostic[] {
  return locateRecords(files, 'warbands').flatMap((warband) => {
    const profiles = data.profiles.filter((profile) => profile.warbandId === warband.value.id);
    return [
      ...checkMinModels(warband, profiles),
      ...checkMaxModels(warband, profiles),
      ...checkArchetypeLimits(warband, profiles),
      ...checkWarleader(warband, profiles),
    ];
  });
}

function checkMinModels(warband: Located<Warband>, profiles: UnitProfile[]): Diagnostic[] {
  const { minModels, maxModels } = warband.value;
  const location = locateField(warband, 'minModels');
  if (minModels > maxModels) {
    return [createDiagnostic(location, `minModels ${minModels} exceeds maxModels ${maxModels}`)];
  }
  const modelCount = sumBy(ARCHETYPES, (archetype) => {
    const largestFirst = getRecruitSizes(profiles, archetype).reverse();
    return sumFirst(largestFirst, getArchetypeLimit(warband.value, archetype).max);
  });
  const message = `minModels ${minModels} exceeds the ${modelCount} models that can be recruited`;
  return minModels > modelCount ? [createDiagnostic(location, message)] : [];
}

function checkMaxModels(warband: Located<Warband>, profiles: UnitProfile[]): Diagnostic[] {
  const { maxModels } = warband.value;
  const modelCount = sumBy(ARCHETYPES, (archetype) =>
    sumFirst(getRecruitSizes(profiles, archetype), getArchetypeLimit(warband.value, archetype).min),
  );
  const message = `The archetype minimums need ${modelCount} models, above maxModels ${maxModels}`;
  return modelCount > maxModels
    ? [createDiagnostic(locateField(warband, 'maxModels'), message)]
    : [];
}

function checkArchetypeLimits(warband: Located<Warband>, profiles: UnitProfile[]): Diagnostic[] {
  return locateItems(locateField(warband, 'archetypeLimits')).flatMap((limit) => {
    const { archetype, min = 0, max = Infinity } = limit.value;
    if (min > max) return [createDiagnostic(limit, `min ${min} exceeds max ${max}`)];
    const quantity = getRecruitSizes(profiles, archetype).length;
    const message = `min ${min} exceeds the ${archetype} quantity of ${quantity} that can be recruited`;
    return min > quantity ? [createDiagnostic(limit, message)] : [];
  });
}

function checkWarleader(warband: Located<Warband>, profiles: UnitProfile[]): Diagnostic[] {
  const hasWarleader = profiles.some(
    (profile) =>
      isWarleaderEligible(profile, 1) &&
      getArchetypeLimit(warband.value, profile.archetype).max > 0,
  );
  const message = 'No recruitable profile has canBeWarleader true and modelsPerEntry 1';
  return hasWarleader ? [] : [createDiagnostic(warband, message)];
}

/** Returns `modelsPerEntry` once per recruitable unit of quantity, in ascending order. */
function getRecruitSizes(profiles: UnitProfile[], archetype: Archetype): number[] {
  return profiles
    .filter((profile) => profile.archetype === archetype)
    .flatMap(({ maxEntries, maxQuantity, modelsPerEntry }) =>
      Array<number>(maxEntries * maxQuantity).fill(modelsPerEntry),
    )
    .sort((left, right) => left - right);
}

function sumFirst(values: number[], count: number): number {
  return sumBy(values.slice(0, count), (value) => value);
}
