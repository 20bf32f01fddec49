/** Exceeds the length limit of every field. */
export const LONG_TEXT =
  'Unmistakably the greenhouse staircase after a thunderstorm, '.repeat(5);
