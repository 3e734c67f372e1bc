import { hasOption } from '../lists/optionEdits';
import { countSelections, getOptionBlock, getOptionGroups } from '../lists/optionGroups';
import { getRecruitOffers } from '../lists/recruitment';
import type { EvaluatedEntry, ListEvaluation } from '../lists/types';
import type { Archetype } from '../ruleset/constants';
import type { Ruleset } from '../ruleset/indexRuleset';
import type { Fix } from './fix';
import { createQuantityChange } from './reductions';

/** Returns one way to add a model per profile: a larger existing entry, or else a new entry. */
export function getModelAdditions(
  evaluation: ListEvaluation,
  ruleset: Ruleset,
  archetype?: Archetype,
): Fix[] {
  return getRecruitOffers(evaluation, ruleset)
    .filter(({ profile }) => archetype === undefined || profile.archetype === archetype)
    .flatMap(({ profile, price, block }): Fix[] => {
      if (block?.reason === 'archetypeMax' || block?.reason === 'maxModels') return [];
      const extendableEntry = evaluation.entries.find(
        (entry) =>
          entry.profile === profile &&
          !entry.isWarleader &&
          entry.source.quantity < profile.maxQuantity,
      );
      if (extendableEntry) return [createQuantityChange(extendableEntry, 1)];
      return block ? [] : [{ type: 'addEntry', profile, pointsChange: price }];
    });
}

/** Returns the options that `entry` can take without replacing one that it has. */
export function getOptionAdditions(entry: EvaluatedEntry, ruleset: Ruleset): Fix[] {
  const { profile, source } = entry;
  if (!profile) return [];
  return getOptionGroups(profile, ruleset)
    .filter((group) => !group.isExclusive || countSelections(group, source) === 0)
    .flatMap((group) =>
      group.options.filter(
        (option) => !hasOption(source, option) && !getOptionBlock(option, group, source, ruleset),
      ),
    )
    .map((option) => ({
      type: 'addOption',
      entry,
      option,
      pointsChange: option.unitCost * source.quantity,
    }));
}
