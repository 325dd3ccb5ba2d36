/** Colours in linear light. */
import { Color } from 'three';

export const THEME_NAMES = ['light', 'dark'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** The colours that both themes share. */
export const FIGURE_COLORS = {
  SKIN: new Color('#EBB99C'),
  BLUSH: new Color('#E3958A'),
  LIPS: new Color('#CF7A74'),
  FACIAL_HAIR: new Color('#3D261F'),
  IRIS: new Color('#3E271C'),
  TOP: new Color('#DDA7A6'),
};

/** `BACKGROUND` equals the `stage` colour of the app's theme. */
const LIGHT_PALETTE = {
  BACKGROUND: new Color('#F3EAE6'),
  FLOOR_SHADOW: new Color('#A8888A'),
  MAT: new Color('#B3BBA4'),
  MAT_SHADOW: new Color('#4A5244'),
  HAIR: new Color('#3D261F'),
  HAIR_HIGHLIGHT: new Color('#8A5E45'),
  LEGGINGS: new Color('#714B61'),
  INDICATOR: new Color('#F4B942'),
  INDICATOR_OUTLINE: new Color('#4A3048'),
};
export type Palette = typeof LIGHT_PALETTE;

/** The leggings and hair are lighter, because the light theme's have too little contrast on this background. */
const DARK_PALETTE: Palette = {
  BACKGROUND: new Color('#322833'),
  FLOOR_SHADOW: new Color('#120E12'),
  MAT: new Color('#4C5849'),
  MAT_SHADOW: new Color('#1E241D'),
  HAIR: new Color('#7F5541'),
  HAIR_HIGHLIGHT: new Color('#B98563'),
  LEGGINGS: new Color('#A27A94'),
  INDICATOR: new Color('#FFD98E'),
  INDICATOR_OUTLINE: new Color('#271D25'),
};

/** In the order of `THEME_NAMES`, like every per-theme array of the renderer. */
export const PALETTES = [LIGHT_PALETTE, DARK_PALETTE];

/** Large enough for the dark colours to convert back to their exact 8-bit values. */
const SRGB_TABLE_SIZE = 16384;
const SRGB_TABLE = Uint8Array.from({ length: SRGB_TABLE_SIZE + 1 }, (_, index) =>
  Math.round(255 * new Color().setScalar(index / SRGB_TABLE_SIZE).convertLinearToSRGB().r),
);

/** Converts a linear-light component to an 8-bit sRGB value. */
export function encodeSrgb(linear: number): number {
  return SRGB_TABLE[(Math.min(1, linear) * SRGB_TABLE_SIZE + 0.5) | 0];
}
