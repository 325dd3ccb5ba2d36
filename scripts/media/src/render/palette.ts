import { Color } from 'three';

/** Colours in linear light. */
export const PALETTE = {
  BACKGROUND: new Color('#F3EAE6'),
  FLOOR_SHADOW: new Color('#A8888A'),
  MAT: new Color('#B3BBA4'),
  MAT_SHADOW: new Color('#4A5244'),
  SKIN: new Color('#EBB99C'),
  BLUSH: new Color('#E3958A'),
  LIPS: new Color('#CF7A74'),
  HAIR: new Color('#3D261F'),
  HAIR_HIGHLIGHT: new Color('#8A5E45'),
  IRIS: new Color('#3E271C'),
  TOP: new Color('#DDA7A6'),
  LEGGINGS: new Color('#714B61'),
};

const SRGB_TABLE_SIZE = 4096;
const SRGB_TABLE = Uint8Array.from({ length: SRGB_TABLE_SIZE + 1 }, (_, index) =>
  Math.round(255 * new Color().setScalar(index / SRGB_TABLE_SIZE).convertLinearToSRGB().r),
);

/** Converts a linear-light component to an 8-bit sRGB value. */
export function encodeSrgb(linear: number): number {
  return SRGB_TABLE[(Math.min(1, linear) * SRGB_TABLE_SIZE + 0.5) | 0];
}
