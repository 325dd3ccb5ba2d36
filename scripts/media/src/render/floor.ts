/** The mat and the floor around it; both receive the figure's shadow. */
import { Color, type PerspectiveCamera, Vector3 } from 'three';

import type { Size } from './image';
import { MAT_THICKNESS, type Mat, measureMatDepth } from './mat';
import { FLOOR_GRID } from './occlusion';
import { type Palette, encodeSrgb } from './palette';
import { clamp, smoothstep } from '../geometry/scalar';

/** Floor shadows fade out over this fraction of the image, so that its top and bottom rows are the plain background. */
const BORDER_FADE = 0.04;
/** The mat is this much brighter at its near edge than in its middle. */
const MAT_GRADIENT = 0.045;
/** A weaker shadow changes a pixel by less than half of an 8-bit level. */
const MIN_VISIBLE_SHADOW = 0.005;

/** The part of the floor's image that does not depend on the pose. */
interface FloorLayer {
  /** Per pixel: linear RGB without shadow and in full shadow. */
  litColors: Float32Array;
  shadowedColors: Float32Array;
  /** The pixels that can receive shadow, and their column and row in `FLOOR_GRID`. */
  shadowPixels: number[];
  gridCoordinates: number[];
  litPixels: Uint8Array;
}

/**
 * Returns, per pixel, the x and z where its ray meets the plane y = `level`, and the
 * signed distance in metres from the mat's edge there (negative on the mat).
 */
function intersectPlane(
  camera: PerspectiveCamera,
  mat: Mat,
  { width, height }: Size,
  level: number,
): Float32Array {
  const origin = camera.position;
  const topLeft = new Vector3(-1, 1, 0).unproject(camera);
  const right = new Vector3(1, 1, 0).unproject(camera).sub(topLeft).divideScalar(width);
  const down = new Vector3(-1, -1, 0).unproject(camera).sub(topLeft).divideScalar(height);
  topLeft.sub(origin);
  const hits = new Float32Array(width * height * 3);
  const ray = new Vector3();
  for (let pixel = 0; pixel < width * height; pixel++) {
    ray.copy(topLeft).addScaledVector(right, (pixel % width) + 0.5);
    ray.addScaledVector(down, Math.floor(pixel / width) + 0.5);
    const distance = (level - origin.y) / Math.min(ray.y, -1e-3);
    hits[pixel * 3] = origin.x + distance * ray.x;
    hits[pixel * 3 + 1] = origin.z + distance * ray.z;
    hits[pixel * 3 + 2] =
      Math.abs(measureMatDepth(mat, hits[pixel * 3], hits[pixel * 3 + 1])) - mat.halfDepth;
  }
  return hits;
}

/** The antialiased fraction of `pixel` that is inside the mat's outline. */
function computeMatCoverage(hits: Float32Array, pixel: number, width: number): number {
  const distance = hits[pixel * 3 + 2];
  if (Math.abs(distance) > 0.04) return distance < 0 ? 1 : 0;
  const beside = pixel % width === 0 ? pixel + 1 : pixel - 1;
  const above = pixel < width ? pixel + width : pixel - width;
  const gradient =
    Math.abs(hits[beside * 3 + 2] - distance) + Math.abs(hits[above * 3 + 2] - distance);
  return clamp(0.5 - distance / (gradient + 1e-9), 0, 1);
}

export function createFloorLayer(
  camera: PerspectiveCamera,
  mat: Mat,
  size: Size,
  palette: Palette,
): FloorLayer {
  const { width, height } = size;
  const { columnCount, rowCount } = FLOOR_GRID;
  const top = intersectPlane(camera, mat, size, 0);
  const bottom = intersectPlane(camera, mat, size, -MAT_THICKNESS);
  const layer: FloorLayer = {
    litColors: new Float32Array(width * height * 3),
    shadowedColors: new Float32Array(width * height * 3),
    shadowPixels: [],
    gridCoordinates: [],
    litPixels: new Uint8Array(width * height * 3),
  };
  const edgeColor = palette.MAT.clone().lerp(palette.MAT_SHADOW, 0.55);
  const [lit, shadowed, matColor] = [new Color(), new Color(), new Color()];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = top[pixel * 3];
    const z = top[pixel * 3 + 1];
    const matDistance = Math.max(0, bottom[pixel * 3 + 2]);
    const borderDistance = 0.5 - Math.abs(pixel / width / height - 0.5);
    const fade =
      smoothstep(BORDER_FADE / 2, BORDER_FADE, borderDistance) * smoothstep(0.25, 0.1, matDistance);
    const edgeShadow = fade && 0.4 * fade * Math.exp(-matDistance / 0.022);
    const figureShadow = fade && 0.55 * fade * Math.exp(-matDistance / 0.2);
    const topCoverage = computeMatCoverage(top, pixel, width);
    const edgeCoverage = computeMatCoverage(bottom, pixel, width);
    matColor
      .copy(palette.MAT)
      .multiplyScalar(1 + (MAT_GRADIENT * measureMatDepth(mat, x, z)) / mat.halfDepth);
    lit.lerpColors(palette.BACKGROUND, palette.FLOOR_SHADOW, edgeShadow);
    shadowed.lerpColors(palette.BACKGROUND, palette.FLOOR_SHADOW, edgeShadow + figureShadow);
    lit
      .lerp(edgeColor, edgeCoverage)
      .lerp(matColor, topCoverage)
      .toArray(layer.litColors, pixel * 3);
    shadowed.lerp(edgeColor, edgeCoverage).lerp(palette.MAT_SHADOW, topCoverage);
    shadowed.toArray(layer.shadowedColors, pixel * 3);
    for (let index = pixel * 3; index < pixel * 3 + 3; index++)
      layer.litPixels[index] = encodeSrgb(layer.litColors[index]);
    if (matDistance > 0.25) continue;
    layer.shadowPixels.push(pixel);
    layer.gridCoordinates.push(
      clamp((x / FLOOR_GRID.width + 0.5) * columnCount - 0.5, 0, columnCount - 2),
      clamp((z / FLOOR_GRID.depth + 0.5) * rowCount - 0.5, 0, rowCount - 2),
    );
  }
  return layer;
}

/** Returns the sRGB pixels of the floor under `floorShadow`. */
export function drawFloor(layer: FloorLayer, floorShadow: Float32Array): Uint8Array {
  const { litColors, shadowedColors, shadowPixels, gridCoordinates } = layer;
  const { columnCount } = FLOOR_GRID;
  const pixels = layer.litPixels.slice();
  for (let entry = 0; entry < shadowPixels.length; entry++) {
    const column = gridCoordinates[entry * 2];
    const row = gridCoordinates[entry * 2 + 1];
    const u = column - (column | 0);
    const v = row - (row | 0);
    const texel = (row | 0) * columnCount + (column | 0);
    const shadow =
      (1 - v) * ((1 - u) * floorShadow[texel] + u * floorShadow[texel + 1]) +
      v * ((1 - u) * floorShadow[texel + columnCount] + u * floorShadow[texel + columnCount + 1]);
    if (shadow < MIN_VISIBLE_SHADOW) continue;
    for (let index = shadowPixels[entry] * 3; index < shadowPixels[entry] * 3 + 3; index++)
      pixels[index] = encodeSrgb(
        litColors[index] + shadow * (shadowedColors[index] - litColors[index]),
      );
  }
  return pixels;
}
