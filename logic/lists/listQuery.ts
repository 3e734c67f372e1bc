import type { Language } from '../ruleset/constants';
import type { Ruleset } from '../ruleset/indexRuleset';
import { localizeText } from '../ruleset/localization';
import { createSearchMatcher, normalizeSearchText } from '../text/search';
import type { WarbandList } from './types';

export const LIST_SORT_ORDERS = ['date', 'name', 'warband'] as const;
export type ListSortOrder = (typeof LIST_SORT_ORDERS)[number];

/** Returns each warband's normalized name in `language`, by warband id. */
function getWarbandSearchNames(ruleset: Ruleset, language: Language): Map<string, string> {
  return new Map(
    [...ruleset.warbands.values()].map(({ id, name }) => [
      id,
      normalizeSearchText(localizeText(name, language)),
    ]),
  );
}

function compareText(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

/** Pads numbers, so that "list 2" precedes "list 10". Hermes' Intl.Collator calls native code. */
function getNameSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Lists with an equal name or warband stay in date order, newest first. */
export function sortLists(
  lists: Iterable<WarbandList>,
  sortOrder: ListSortOrder,
  ruleset: Ruleset,
  language: Language,
): WarbandList[] {
  const listsByDate = [...lists].sort((left, right) =>
    compareText(right.updatedAt, left.updatedAt),
  );
  if (sortOrder === 'date') return listsByDate;
  const warbandNames = getWarbandSearchNames(ruleset, language);
  return listsByDate
    .map((list) => ({
      list,
      key:
        sortOrder === 'name' ? getNameSortKey(list.name) : (warbandNames.get(list.warbandId) ?? ''),
    }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ list }) => list);
}

/** Returns the lists whose name and warband name together contain every word of `query`. */
export function searchLists(
  lists: WarbandList[],
  query: string,
  ruleset: Ruleset,
  language: Language,
): WarbandList[] {
  if (query.trim() === '') return lists;
  const isMatch = createSearchMatcher(query);
  const warbandNames = getWarbandSearchNames(ruleset, language);
  return lists.filter((list) =>
    isMatch(`${normalizeSearchText(list.name)} ${warbandNames.get(list.warbandId) ?? ''}`),
  );
}
