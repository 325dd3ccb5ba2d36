/** The mat is a strip without ends, so that it leaves every crop of the image at both sides. */
import { Vector3 } from 'three';

import { RADIANS_PER_DEGREE } from '../geometry/scalar';

/** Metres. */
export const MAT_THICKNESS = 0.012;
const MAT_WIDTH = 0.74;
const END_MARGIN = 0.13;

export interface Mat {
  /** Horizontal unit vectors; `across` points to the camera's side. */
  along: Vector3;
  across: Vector3;
  /** The middle of the strip and half its depth, in metres along `across`. */
  center: number;
  halfDepth: number;
}

/** Seen from her head or feet, the strip runs across her and is as deep as her `support` is long. */
export function createMat(azimuth: number, support: { min: Vector3; max: Vector3 }): Mat {
  const { x, z } = new Vector3().setFromCylindricalCoords(1, azimuth * RADIANS_PER_DEGREE, 0);
  if (Math.abs(z) >= Math.abs(x)) {
    const across = new Vector3(0, 0, Math.sign(z));
    return { along: new Vector3(1, 0, 0), across, center: 0, halfDepth: MAT_WIDTH / 2 };
  }
  return {
    along: new Vector3(0, 0, 1),
    across: new Vector3(Math.sign(x), 0, 0),
    center: (Math.sign(x) * (support.min.x + support.max.x)) / 2,
    halfDepth: (support.max.x - support.min.x) / 2 + END_MARGIN,
  };
}

/** Returns the metres from the middle of `mat` to the floor point (`x`, `z`), positive toward the camera. */
export function measureMatDepth({ across, center }: Mat, x: number, z: number): number {
  return across.x * x + across.z * z - center;
}
