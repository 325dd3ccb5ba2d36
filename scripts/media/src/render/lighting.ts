import { Color, MathUtils, type PerspectiveCamera, Vector3 } from 'three';

import { type Material, paintMaterial } from './albedo';
import { PALETTES } from './palette';
import type { Fragment } from './surface';
import type { Landmarks } from '../figure/figure';
import { RADIANS_PER_DEGREE, clamp, smoothstep } from '../geometry/scalar';

const { lerp } = MathUtils;
const KEY_DIRECTION_AT_ZERO_AZIMUTH = new Vector3(0.2, 0.8, 0.58).normalize();

/** Unit vectors toward the key light, toward the camera, and halfway between the two. */
export interface Lighting {
  key: Vector3;
  view: Vector3;
  halfway: Vector3;
}

const materials = PALETTES.map((): Material => ({
  albedo: new Color(),
  fabric: 0,
  hair: 0,
  face: 0,
}));
const illumination = new Color();

/** The key light turns with the camera, so that every `azimuth` is lit alike. */
export function createLighting(camera: PerspectiveCamera, azimuth: number): Lighting {
  const key = KEY_DIRECTION_AT_ZERO_AZIMUTH.clone().applyAxisAngle(
    camera.up,
    azimuth * RADIANS_PER_DEGREE,
  );
  const view = camera.getWorldDirection(new Vector3()).negate();
  return { key, view, halfway: key.clone().add(view).normalize() };
}

/** Writes the linear-light colour of `fragment` in each theme to `colors`. */
export function shadeFragment(
  colors: Color[],
  fragment: Fragment,
  lighting: Lighting,
  landmarks: Landmarks,
): void {
  const { normal } = fragment;
  const facing = clamp(normal.dot(lighting.view), 0, 1);
  const highlight = Math.max(0, normal.dot(lighting.halfway));
  for (let theme = 0; theme < PALETTES.length; theme++)
    paintMaterial(materials[theme], fragment, landmarks, highlight, PALETTES[theme]);
  // Only the albedo differs between the themes.
  const { fabric, hair, face } = materials[0];

  // The face is lit more evenly than the body so that it stays soft at any head angle.
  const ambientVisibility = lerp(fragment.ambientVisibility, 1, 0.5 * face);
  const keyVisibility = lerp(fragment.keyVisibility, 1, 0.5 * face);
  const key = smoothstep(-0.25, 1.05, normal.dot(lighting.key)) * lerp(0.2, 1, keyVisibility);
  const floorOcclusion =
    1 - 0.6 * smoothstep(0.35, -0.8, normal.y) * Math.exp(-fragment.height / 0.07);
  const ambient =
    (0.24 + 0.06 * normal.y + 0.24 * facing + 0.08 * face) *
    lerp(0.3, 1, ambientVisibility) *
    floorOcclusion;
  const logLight = Math.log(ambient + (0.58 - 0.08 * face) * key);

  const specular =
    (1 - hair) * keyVisibility * Math.exp(lerp(22, 10, fabric) * Math.log(highlight));
  const grazing = 1 - facing;
  const rim =
    grazing *
    grazing *
    grazing *
    smoothstep(-0.2, 0.8, normal.y) *
    ambientVisibility *
    (1 - 0.6 * hair);
  const tintedReflection = 0.1 * fabric * specular + 0.22 * rim;
  const whiteReflection = lerp(0.06, 0.03, fabric) * specular + 0.04 * rim;
  // A per-channel exponent keeps shadows on skin warm, which approximates subsurface scattering.
  const covered = Math.max(fabric, hair);
  illumination.r = Math.exp(logLight * lerp(0.72, 0.92, covered)) + tintedReflection;
  illumination.g = Math.exp(logLight * lerp(1, 1.04, covered)) + tintedReflection;
  illumination.b = Math.exp(logLight * lerp(1.1, 1.02, covered)) + tintedReflection;
  for (let theme = 0; theme < PALETTES.length; theme++)
    colors[theme].copy(materials[theme].albedo).multiply(illumination).addScalar(whiteReflection);
}
