/** The three free-text fields of a bottle, in display order. */
export const REVIEW_LINES = [
  {
    fieldName: 'opening',
    label: 'Opening',
    placeholder: 'The first few minutes',
  },
  { fieldName: 'heart', label: 'Heart', placeholder: 'Once it has settled' },
  {
    fieldName: 'drydown',
    label: 'Drydown',
    placeholder: 'What is left by evening',
  },
] as const;
