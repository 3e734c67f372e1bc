import type { TFunction } from 'i18next';

import type { Localize } from '@/components/ui/useLocalize';
import { getOptionName } from '@/logic/lists/optionName';
import type { EvaluatedEntry, ResolvedOption } from '@/logic/lists/types';
import { joinCaption } from '@/logic/text/joinCaption';
import { lowerCaseFirstLetter, upperCaseFirstLetter } from '@/logic/text/letterCase';

/** Returns the player's name for the model, or else the profile's name. */
export function getEntryName(entry: EvaluatedEntry, localize: Localize): string {
  return entry.source.modelName || localize(entry.name);
}

/** Returns the entry's name with its quantity, as in "4× Spearman". */
export function getEntryTitle(entry: EvaluatedEntry, localize: Localize): string {
  const name = getEntryName(entry, localize);
  return entry.source.quantity > 1 ? `${entry.source.quantity}× ${name}` : name;
}

/** Returns text such as "Sword, shield · Duellist · Warhorse", or "" when there are no options. */
export function summarizeOptions(
  options: ResolvedOption[],
  t: TFunction,
  localize: Localize,
): string {
  function getNames(...kinds: ResolvedOption['kind'][]): string[] {
    return options
      .filter(({ kind }) => kinds.includes(kind))
      .map((option) => getOptionName(option, t, localize));
  }

  const equipment = upperCaseFirstLetter(
    getNames('equipment').map(lowerCaseFirstLetter).join(', '),
  );
  return joinCaption([equipment, getNames('skill', 'spell').join(', '), ...getNames('mount')]);
}

/** Returns a signed cost, such as "+8 pts" or "−27 pts". */
export function formatPointsChange(pointsChange: number, t: TFunction): string {
  const points = t('common.points', { count: Math.abs(pointsChange) });
  if (pointsChange === 0) return points;
  return `${pointsChange < 0 ? '−' : '+'}${points}`;
}
