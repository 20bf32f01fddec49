export const TONE_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'primaryContainer', foreground: 'primary' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
