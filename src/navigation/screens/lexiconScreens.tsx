export const LEXICON_TAB = null;
export const LEXICON_SCREENS = null;
