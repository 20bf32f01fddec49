const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not map to their ASCII spelling. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const ASCII_EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(ASCII_EQUIVALENTS).join('')}]`,
  'g',
);

/** Folds case, accents and typographic quotes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(
      ASCII_EQUIVALENT_PATTERN,
      (character) => ASCII_EQUIVALENTS[character] ?? character,
    );
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns true when normalizedText contains every one of terms, in any order. */
export function containsAllTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns the values that contain every word of query. */
export function filterByQuery(
  values: readonly string[],
  query: string,
): string[] {
  const terms = splitSearchTerms(query);
  return values.filter((value) =>
    containsAllTerms(normalizeSearchText(value), terms),
  );
}
