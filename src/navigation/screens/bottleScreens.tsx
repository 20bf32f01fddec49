export const BOTTLE_TAB = null;
export const BOTTLE_SCREENS = null;
