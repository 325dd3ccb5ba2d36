/** Draws the figure over an image, with 2 x 2 coverage samples per pixel. */
import { Color, type PerspectiveCamera } from 'three';

import type { Image } from './image';
import { type Lighting, shadeFragment } from './lighting';
import { computeHullPositions, getOutlineColor } from './outline';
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

export function drawFigure(
  { pixels, width, height }: Image,
  { camera, lighting, samples }: View,
  surface: Surface,
  posed: PosedSurface,
  landmarks: Landmarks,
): void {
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
  const shaded = new Color();
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let red = 0,
        green = 0,
        blue = 0,
        coveredCount = 0,
        shadedDepth = Infinity;
      for (let corner = 0; corner < 4; corner++) {
        const x = column * 2 + (corner & 1);
        const y = row * 2 + (corner >> 1);
        const id = triangleIds[y * samples.width + x];
        if (id === NO_TRIANGLE) continue;
        const depth = depths[y * samples.width + x];
        if (id < firstHullId && Math.abs(depth - shadedDepth) > SHARED_SHADING_DEPTH) {
          fragment.moveTo(surface, posed, projected, id, x, y);
          shadeFragment(shaded, fragment, lighting, landmarks);
          shadedDepth = depth;
        }
        const color =
          id < firstHullId ? shaded : getOutlineColor(surface, triangles[id - firstHullId]);
        red += encodeSrgb(color.r);
        green += encodeSrgb(color.g);
        blue += encodeSrgb(color.b);
        coveredCount++;
      }
      if (coveredCount === 0) continue;
      const index = (row * width + column) * 3;
      pixels[index] = (red + (4 - coveredCount) * pixels[index] + 2) >> 2;
      pixels[index + 1] = (green + (4 - coveredCount) * pixels[index + 1] + 2) >> 2;
      pixels[index + 2] = (blue + (4 - coveredCount) * pixels[index + 2] + 2) >> 2;
    }
  }
}
