import { describe, expect, it } from 'vitest';

import {
  NO_TRIANGLE,
  clearSampleBuffer,
  createSampleBuffer,
  rasterizeTriangles,
} from './rasterizer';

/** Draws one triangle per entry of `depths` and returns the id at a sample that all of them cover. */
function getVisibleId(depths, side) {
  const samples = createSampleBuffer(4, 4);
  clearSampleBuffer(samples);
  const projected = Float32Array.from(
    depths.flatMap((depth) => [0, 0, depth, 0, 3, depth, 3, 0, depth]),
  );
  const triangles = Uint32Array.from({ length: depths.length * 3 }, (_, index) => index);
  rasterizeTriangles(samples, projected, triangles, side, 0);
  return samples.triangleIds[5];
}

describe('rasterizeTriangles', () => {
  it('keeps the nearest triangle', () => {
    expect(getVisibleId([0.5, 0.2, 0.8], 'front')).toBe(3);
  });

  it('skips triangles that face the other side', () => {
    expect(getVisibleId([0.5], 'back')).toBe(NO_TRIANGLE);
  });
});
