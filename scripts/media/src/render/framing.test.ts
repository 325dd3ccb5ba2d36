import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';

import { frameCamera } from './framing';
import { createMat } from './mat';

const ASPECT = 3 / 2;
const SUPPORT = { min: new Vector3(-0.8, 0, -0.2), max: new Vector3(0.8, 0, 0.2) };
const POINTS = [SUPPORT.min, SUPPORT.max, new Vector3(0.3, 0.6, 0)];

function createView(azimuth, closeUp) {
  const mat = createMat(azimuth, SUPPORT);
  const camera = frameCamera({ azimuth, elevation: 20 }, { points: POINTS, mat, closeUp }, ASPECT);
  return { mat, project: (point) => point.clone().project(camera) };
}

function listMatEdgePoints({ along, across, center, halfDepth }) {
  return [center - halfDepth, center + halfDepth].flatMap((depth) =>
    Array.from({ length: 61 }, (_, index) =>
      across
        .clone()
        .multiplyScalar(depth)
        .addScaledVector(along, (index - 30) / 10),
    ),
  );
}

describe.each([0, 30, 76, 114, 170])('frameCamera at azimuth %i', (azimuth) => {
  const { mat, project } = createView(azimuth);

  it('shows the whole body', () => {
    const extents = POINTS.map(project).flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);
    expect(Math.max(...extents)).toBeLessThan(1);
  });

  it('keeps the mat clear of the top and bottom', () => {
    const visiblePoints = listMatEdgePoints(mat)
      .map(project)
      .filter(({ x }) => Math.abs(x) <= 1);
    expect(Math.max(...visiblePoints.map(({ y }) => Math.abs(y)))).toBeLessThan(0.95);
  });
});

it('limits a close-up to its width', () => {
  const { project } = createView(0, { center: new Vector3(-0.5, 0, 0), width: 0.8 });
  expect(project(new Vector3(-0.1, 0, 0)).x).toBeCloseTo(1);
});
