export const colors = {
  background: '#0E0F12',
  surface: '#191B20',
  surfaceRaised: '#252830',
  border: '#2F333C',
  text: '#F7F4EF',
  textMuted: '#A6ACB8',
  /** The test. */
  primary: '#FF7A66',
  primaryDim: '#9A4E44',
  primaryTint: '#3A211E',
  onPrimary: '#1C0A06',
  /** Free Pace and improvement. */
  secondary: '#6FD6C2',
  secondaryTint: '#1E3534',
  /** Targets, personal bests and warnings. */
  highlight: '#F2D38B',
  highlightTint: '#2E2A23',
  /** Destructive actions and errors, always with an icon. */
  danger: '#FF8A9B',
  dangerTint: '#392B31',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;
export type AccentName = 'primary' | 'secondary';
