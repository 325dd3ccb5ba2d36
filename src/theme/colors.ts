export const colors = {
  page: '#F7F3ED',
  card: '#FFFDFB',
  /** The exact background colour of every still and video. */
  stage: '#F3EAE6',
  selected: '#F0E0E0',
  successSurface: '#E4EBDE',
  track: '#E6DCD6',
  border: '#E9E0D9',
  activeBand: '#AEBFA2',
  /** For shapes only: its contrast is too low for text. */
  decoration: '#E2AEB0',
  /** For outlines only: its contrast is too low for text. */
  controlBorder: '#8C7E84',
  scrim: 'rgba(39, 29, 37, 0.45)',
  transparent: 'transparent',

  text: '#271D25',
  textMuted: '#665C61',
  primary: '#4A3048',
  accent: '#8A505B',
  success: '#506B4D',
  error: '#A03A3C',
  onPrimary: '#FFFDFB',
  onPrimaryMuted: '#E9CDCF',
} as const;

export type ColorName = keyof typeof colors;
