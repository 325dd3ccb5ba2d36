import { Box2, Vector2 } from 'three';
import { describe, expect, it } from 'vitest';

import { computeBodyBounds } from './bodyBounds';

const SIZE = 10;
const MAT_ROW = 8;

function createFrame(min, max) {
  const pixels = new Uint8Array(SIZE * SIZE * 3).fill(240);
  pixels.fill(100, MAT_ROW * SIZE * 3, (MAT_ROW + 1) * SIZE * 3);
  return {
    images: [{ width: SIZE, height: SIZE, pixels }],
    bounds: new Box2(new Vector2(...min), new Vector2(...max)),
  };
}

describe('computeBodyBounds', () => {
  const bounds = computeBodyBounds([createFrame([2, 4], [5, 6]), createFrame([3, 1], [7, 5])]);

  it('spans the body in every frame', () => {
    expect(bounds).toMatchObject({ left: 0.2, top: 0.1, right: 0.8, bottom: 0.7 });
  });

  it('spans the body and the mat with the scene', () => {
    expect(bounds).toMatchObject({ sceneTop: 0.1, sceneBottom: 0.9 });
  });
});
