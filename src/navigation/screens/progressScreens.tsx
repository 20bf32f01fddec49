export const PROGRESS_TAB = null;
