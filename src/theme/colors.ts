export const LIGHT_COLORS = {
  page: '#F7F3ED',
  card: '#FFFDFB',
  /** In the dark theme it is lighter than `page`, so that a sheet stands out from the scrim. */
  sheet: '#F7F3ED',
  /** The exact background colour of the theme's stills and videos. */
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
  /** The track of a switch that is on. Its thumb is pale in both themes. */
  switchTrack: '#4A3048',
  /** Dims the screen behind a sheet, which sets the opacity. */
  scrim: '#271D25',
  transparent: 'transparent',

  text: '#271D25',
  textMuted: '#665C61',
  primary: '#4A3048',
  accent: '#8A505B',
  success: '#506B4D',
  error: '#A03A3C',
  onPrimary: '#FFFDFB',
  onPrimaryMuted: '#E9CDCF',

  /** Large plum areas. `primary` is pale in the dark theme and would glare as a large fill. */
  primarySurface: '#4A3048',
  onPrimarySurface: '#FFFDFB',
  onPrimarySurfaceMuted: '#E9CDCF',
  /** Dividers, tracks and buttons on `primarySurface`. */
  primarySurfaceOverlay: 'rgba(255, 253, 251, 0.18)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  page: '#181318',
  card: '#251E25',
  sheet: '#1D171D',
  stage: '#322833',
  selected: '#4A3646',
  successSurface: '#212B21',
  track: '#4A3F49',
  border: '#3A313A',
  activeBand: '#465B42',
  decoration: '#B9808A',
  controlBorder: '#9C8D97',
  switchTrack: '#B06A8F',
  scrim: '#000000',
  transparent: 'transparent',

  text: '#F6EEEA',
  textMuted: '#C5B8BF',
  primary: '#EBCBDD',
  accent: '#E8AEB4',
  success: '#ABC7A1',
  error: '#F5A5A0',
  onPrimary: '#271D25',
  onPrimaryMuted: '#5A3F56',

  primarySurface: LIGHT_COLORS.primarySurface,
  onPrimarySurface: LIGHT_COLORS.onPrimarySurface,
  onPrimarySurfaceMuted: LIGHT_COLORS.onPrimarySurfaceMuted,
  primarySurfaceOverlay: LIGHT_COLORS.primarySurfaceOverlay,
};
