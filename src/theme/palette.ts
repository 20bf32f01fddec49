export const LIGHT_PALETTE = {
  background: '#F8F8F5',
  surface: '#FEFEFC',
  surfaceVariant: '#ECEFEA',
  onSurface: '#17211E',
  onSurfaceVariant: '#4F5B57',
  outline: '#78847F',
  outlineVariant: '#DFE4DF',
  primary: '#17503F',
  onPrimary: '#FAFFFC',
  primaryContainer: '#DDEDE4',
  error: '#A5303A',
  errorContainer: '#FAE3E3',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#0C1110',
  surface: '#151B1A',
  surfaceVariant: '#1F2725',
  onSurface: '#E9F0ED',
  onSurfaceVariant: '#B2BFBA',
  outline: '#788580',
  outlineVariant: '#29322F',
  primary: '#9FD9BF',
  onPrimary: '#06291E',
  primaryContainer: '#193A2F',
  error: '#F5A9AC',
  errorContainer: '#3F1C20',
};
