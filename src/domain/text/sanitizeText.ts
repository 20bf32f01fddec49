// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/g;

/** Trims text and removes U+0000 and unpaired surrogates, which SQLite cannot return intact. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '').trim();
}

export function replaceLineBreaks(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}
