/** An inverted hull draws a thin contour in a darker shade of the local colour. */
import { Color, MathUtils, Vector3 } from 'three';

import { FIGURE_COLORS, PALETTES } from './palette';
import type { PosedSurface, Surface } from './surface';
import { type Landmarks, PART } from '../figure/figure';
import { smoothstep } from '../geometry/scalar';

const SKIN_OUTLINE = PALETTES.map(() => new Color(0.48, 0.32, 0.27).multiply(FIGURE_COLORS.SKIN));
const TOP_OUTLINE = PALETTES.map(() => new Color(0.4, 0.32, 0.34).multiply(FIGURE_COLORS.TOP));
const LEGGINGS_OUTLINE = PALETTES.map(({ LEGGINGS }) => LEGGINGS.clone().multiplyScalar(0.4));
const HAIR_OUTLINE = PALETTES.map(({ HAIR }) => HAIR.clone().multiplyScalar(0.5));

/** Returns the colour of the outline at `vertex` in each theme. */
export function getOutlineColors(surface: Surface, vertex: number): Color[] {
  if (surface.hairDistances[vertex] > 0 || Math.round(surface.parts[vertex]) > PART.eye)
    return HAIR_OUTLINE;
  if (surface.garmentDistances[vertex] <= 0) return SKIN_OUTLINE;
  return surface.waistHeights[vertex] > 0 ? TOP_OUTLINE : LEGGINGS_OUTLINE;
}

/** The hull is thinner and further back on the face, where it would otherwise outline every crease. */
export function computeHullPositions(
  { bindPositions, parts }: Surface,
  { positions, normals }: PosedSurface,
  { eye }: Landmarks,
  viewDirection: Vector3,
): Float32Array {
  const hull = positions.slice();
  const [point, normal] = [new Vector3(), new Vector3()];
  for (let vertex = 0; vertex < parts.length; vertex++) {
    const part = Math.round(parts[vertex]);
    if (part === PART.eye || part === PART.eyelash) continue;
    const isHead = bindPositions[vertex * 3 + 1] - eye[1] > -0.1;
    const face = isHead ? smoothstep(-0.04, 0, bindPositions[vertex * 3 + 2] - eye[2]) : 0;
    point
      .fromArray(positions, vertex * 3)
      .addScaledVector(normal.fromArray(normals, vertex * 3), MathUtils.lerp(0.0015, 0.001, face))
      .addScaledVector(viewDirection, -MathUtils.lerp(0.003, 0.012, face))
      .toArray(hull, vertex * 3);
  }
  return hull;
}
