import type { Language } from '../ruleset/constants';
import { localizeText } from '../ruleset/localization';
import type { LocalizedText } from '../ruleset/schema';
import { createSearchMatcher, normalizeSearchText } from '../text/search';
import type { ReferenceItem, ReferenceSection } from './types';

export interface SearchRecord<Item> {
  item: Item;
  normalizedName: string;
  /** The name, followed by the rest of the item's text. */
  normalizedText: string;
}

function getBodyTexts(item: ReferenceItem): LocalizedText[] {
  switch (item.kind) {
    case 'warband':
      return [item.warband.description];
    case 'profile':
    case 'mount':
      return item.rules.map((rule) => rule.name);
    case 'coreRule': {
      const cells = item.table ? [item.table.header, ...item.table.rows].flat() : [];
      return [item.text, ...cells.filter((cell) => typeof cell !== 'string')];
    }
    default:
      return [item.text, ...(item.ownerNames ?? [])];
  }
}

/** Indexes the text that a reader of `language` sees, English fallbacks included. */
export function buildSearchIndex<Item extends ReferenceItem>(
  items: Item[],
  language: Language,
): SearchRecord<Item>[] {
  return items.map((item) => {
    const normalizedName = normalizeSearchText(localizeText(item.name, language));
    const bodyTexts = getBodyTexts(item).map((text) => localizeText(text, language));
    const normalizedText = `${normalizedName}\n${normalizeSearchText(bodyTexts.join('\n'))}`;
    return { item, normalizedName, normalizedText };
  });
}

/** Orders names that start with `query` first, and shorter names before longer ones. */
function sortNameMatches<Item>(records: SearchRecord<Item>[], query: string): SearchRecord<Item>[] {
  const prefix = normalizeSearchText(query.trim());
  const getRank = (record: SearchRecord<Item>): number =>
    record.normalizedName.startsWith(prefix) ? 0 : 1;
  return [...records].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      first.normalizedName.length - second.normalizedName.length,
  );
}

/** Returns the items that contain every word of `query`: in the name, then elsewhere. */
export function searchReference<Item extends ReferenceItem>(
  index: SearchRecord<Item>[],
  query: string,
): ReferenceSection<Item>[] {
  const isMatch = createSearchMatcher(query);
  const nameMatches: SearchRecord<Item>[] = [];
  const textMatches: SearchRecord<Item>[] = [];
  for (const record of index) {
    if (isMatch(record.normalizedName)) nameMatches.push(record);
    else if (isMatch(record.normalizedText)) textMatches.push(record);
  }
  const sections: ReferenceSection<Item>[] = [
    { title: 'nameMatches', items: sortNameMatches(nameMatches, query).map(({ item }) => item) },
    { title: 'textMatches', items: textMatches.map(({ item }) => item) },
  ];
  return sections.filter((section) => section.items.length > 0);
}
