/** Draws the figure over the image of each theme, with 2 x 2 coverage samples per pixel. */
import { Box2, Color, type PerspectiveCamera, Vector2 } from 'three';

import type { Image } from './image';
import { type Lighting, shadeFragment } from './lighting';
import { computeHullPositions, getOutlineColors } from './outline';
import { encodeSrgb } from './palette';
import {
  NO_TRIANGLE,
  type SampleBuffer,
  clearSampleBuffer,
  projectVertices,
  rasterizeTriangles,
} from './rasterizer';
import { Fragment, type PosedSurface, type Surface } from './surface';
import type { Landmarks } from '../figure/figure';

/** Samples of a pixel that are this close in normalized depth (about 6 mm) share one shading result. */
const SHARED_SHADING_DEPTH = 0.003;

interface View {
  camera: PerspectiveCamera;
  lighting: Lighting;
  /** Twice the image's size in each direction. */
  samples: SampleBuffer;
}

/** Writes `colors` to `components` as 8-bit sRGB, three per theme. */
function encodeColors(colors: Color[], components: Int32Array): void {
  for (let theme = 0; theme < colors.length; theme++) {
    components[theme * 3] = encodeSrgb(colors[theme].r);
    components[theme * 3 + 1] = encodeSrgb(colors[theme].g);
    components[theme * 3 + 2] = encodeSrgb(colors[theme].b);
  }
}

/** Replaces `coveredCount` quarters of `pixel` in each image with their `sums`, and resets `sums`. */
function blendSamples(
  images: Image[],
  pixel: number,
  sums: Int32Array,
  coveredCount: number,
): void {
  for (let theme = 0; theme < images.length; theme++) {
    const { pixels } = images[theme];
    for (let component = 0; component < 3; component++) {
      const background = (4 - coveredCount) * pixels[pixel * 3 + component];
      pixels[pixel * 3 + component] = (sums[theme * 3 + component] + background + 2) >> 2;
      sums[theme * 3 + component] = 0;
    }
  }
}

/** Returns the indices of the pixels that have a covered sample. */
function listCoveredPixels({ triangleIds, width, height }: SampleBuffer): Uint32Array {
  const coveredPixels = new Uint32Array(triangleIds.length / 4);
  let coveredCount = 0;
  let pixel = 0;
  for (let y = 0; y < height; y += 2) {
    for (let top = y * width; top < (y + 1) * width; top += 2, pixel++) {
      // NO_TRIANGLE has every bit set.
      const upperIds = triangleIds[top] & triangleIds[top + 1];
      const lowerIds = triangleIds[top + width] & triangleIds[top + width + 1];
      if ((upperIds & lowerIds) !== NO_TRIANGLE) coveredPixels[coveredCount++] = pixel;
    }
  }
  return coveredPixels.subarray(0, coveredCount);
}

function measureBounds(pixels: Uint32Array, width: number): Box2 {
  const bounds = new Box2();
  const point = new Vector2();
  for (const pixel of pixels) bounds.expandByPoint(point.set(pixel % width, (pixel / width) | 0));
  return bounds;
}

/** Returns the bounds of the drawn pixels. */
export function drawFigure(
  images: Image[],
  { camera, lighting, samples }: View,
  surface: Surface,
  posed: PosedSurface,
  landmarks: Landmarks,
): Box2 {
  const { width } = images[0];
  const { triangles } = surface;
  const { triangleIds, depths } = samples;
  const firstHullId = triangles.length;
  const projected = projectVertices(posed.positions, camera, samples);
  const hull = computeHullPositions(surface, posed, landmarks, lighting.view);
  clearSampleBuffer(samples);
  rasterizeTriangles(samples, projected, triangles, 'front', 0);
  rasterizeTriangles(
    samples,
    projectVertices(hull, camera, samples),
    triangles,
    'back',
    firstHullId,
  );

  const fragment = new Fragment();
  const colors = images.map(() => new Color());
  const [shaded, outline, sums] = [0, 1, 2].map(() => new Int32Array(images.length * 3));
  const drawPixel = (pixel: number): void => {
    let coveredCount = 0;
    let shadedDepth = Infinity;
    for (let corner = 0; corner < 4; corner++) {
      const x = (pixel % width) * 2 + (corner & 1);
      const y = ((pixel / width) | 0) * 2 + (corner >> 1);
      const id = triangleIds[y * samples.width + x];
      if (id === NO_TRIANGLE) continue;
      const depth = depths[y * samples.width + x];
      if (id >= firstHullId) {
        encodeColors(getOutlineColors(surface, triangles[id - firstHullId]), outline);
      } else if (Math.abs(depth - shadedDepth) > SHARED_SHADING_DEPTH) {
        fragment.moveTo(surface, posed, projected, id, x, y);
        shadeFragment(colors, fragment, lighting, landmarks);
        encodeColors(colors, shaded);
        shadedDepth = depth;
      }
      const sample = id >= firstHullId ? outline : shaded;
      for (let index = 0; index < sums.length; index++) sums[index] += sample[index];
      coveredCount++;
    }
    blendSamples(images, pixel, sums, coveredCount);
  };
  const coveredPixels = listCoveredPixels(samples);
  coveredPixels.forEach(drawPixel);
  return measureBounds(coveredPixels, width);
}
