export const TRAINING_TAB = null;
export const TRAINING_SCREENS = null;
