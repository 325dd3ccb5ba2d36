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

/** Replaces `coveredCount` quarters of `pixel` in each image; `sums` holds their sRGB sums per image. */
function blendSamples(
  images: Image[],
  pixel: number,
  sums: Uint16Array,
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

function addSample(sums: Uint16Array, colors: Color[]): void {
  for (let theme = 0; theme < colors.length; theme++) {
    sums[theme * 3] += encodeSrgb(colors[theme].r);
    sums[theme * 3 + 1] += encodeSrgb(colors[theme].g);
    sums[theme * 3 + 2] += encodeSrgb(colors[theme].b);
  }
}

/** Returns the bounds of the drawn pixels. */
export function drawFigure(
  images: Image[],
  { camera, lighting, samples }: View,
  surface: Surface,
  posed: PosedSurface,
  landmarks: Landmarks,
): Box2 {
  const { width, height } = images[0];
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
  const shaded = images.map(() => new Color());
  const sums = new Uint16Array(images.length * 3);
  const bounds = new Box2();
  const point = new Vector2();
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let coveredCount = 0;
      let shadedDepth = Infinity;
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
        addSample(
          sums,
          id < firstHullId ? shaded : getOutlineColors(surface, triangles[id - firstHullId]),
        );
        coveredCount++;
      }
      if (coveredCount === 0) continue;
      blendSamples(images, row * width + column, sums, coveredCount);
      bounds.expandByPoint(point.set(column, row));
    }
  }
  return bounds;
}
