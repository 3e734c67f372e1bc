const REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  '’': "'",
  '“': '"',
  '”': '"',
  '″': '"',
  '−': '-',
  '–': '-',
  '—': '-',
};

/** Matches a combining accent or a key of `REPLACEMENTS`. */
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Folds case, accents, ligatures and punctuation: "epee" equals "Épée", and "-1" equals "−1". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

/** Returns a predicate that is true for normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
