import { Quaternion, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';

import { findOverlaps } from './collisions';

/** A trunk sphere of radius 0.1 at the origin, and one hand vertex at `distance` from it. */
function findHandOverlaps(distance, handGroup = 'armL') {
  const sphere = { boneIndex: 0, offset: new Vector3(), radius: 0.1 };
  return findOverlaps(
    [
      { name: 'trunk', group: 'axial', vertices: [], spheres: [sphere] },
      { name: 'handL', group: handGroup, vertices: [0], spheres: [] },
    ],
    {
      transforms: [{ position: new Vector3(), rotation: new Quaternion() }],
      skinVertex: (_, position) => position.set(distance, 0, 0),
    },
  );
}

describe('findOverlaps', () => {
  it('measures the depth of a vertex inside another segment', () => {
    expect(findHandOverlaps(0.06)[0].depth).toBeCloseTo(0.04);
  });

  it('ignores a vertex outside the segment', () => {
    expect(findHandOverlaps(0.11)).toEqual([]);
  });

  it('ignores segments of the same group', () => {
    expect(findHandOverlaps(0.06, 'axial')).toEqual([]);
  });
});
