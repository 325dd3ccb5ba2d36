import { Quaternion, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';

import { listViolations, measureAccelerations, measurePose } from './poseCheck';
import { RADIANS_PER_DEGREE } from '../geometry/scalar';

function createSlideFrames(...distances) {
  return distances.map((metres) => [{ description: 'footL slides', metres, limit: 0.003 }]);
}

describe('listViolations', () => {
  it('accepts measurements up to the limit', () => {
    expect(listViolations(createSlideFrames(0, 0.003))).toEqual([]);
  });

  it('reports only the worst frame of a violation', () => {
    expect(listViolations(createSlideFrames(0, 0.005, 0.012, 0.004))).toEqual([
      'footL slides by 12 mm at time 0.50 (limit 3 mm)',
    ]);
  });
});

/** Checks a one-bone figure: a foot whose only vertex is at its joint, `position`. */
function checkFoot({ position, mode = 'pin', segments = [] }) {
  const rig = {
    regions: [{ name: 'footL', boneIndex: 0, vertices: [0], compression: 0 }],
    figure: { parts: [0], bones: [{ name: 'footL' }], influences: [[{ boneIndex: 0 }]] },
  };
  const anchor = mode === 'pin' ? { position: new Vector3() } : undefined;
  const posed = {
    transforms: [{ position: new Vector3(...position), rotation: new Quaternion() }],
    skinVertex: (_, result) => result.fromArray(position),
  };
  return listViolations([measurePose(rig, segments, { constraints: [{ mode, anchor }] }, posed)]);
}

describe('measurePose', () => {
  it('accepts a pinned foot at its anchor', () => {
    expect(checkFoot({ position: [0, 0, 0] })).toEqual([]);
  });

  it('fails a pinned foot that slides', () => {
    expect(checkFoot({ position: [0.01, 0, 0] })).toEqual([
      'footL slides by 10 mm at time 0.00 (limit 3 mm)',
    ]);
  });

  it('lets a resting foot slide', () => {
    expect(checkFoot({ position: [0.01, 0, 0], mode: 'rest' })).toEqual([]);
  });

  it('fails a pinned foot above the mat', () => {
    expect(checkFoot({ position: [0, 0.01, 0] })).toEqual([
      'footL is above the mat by 10 mm at time 0.00 (limit 4 mm)',
    ]);
  });

  it('fails a region that penetrates the mat', () => {
    expect(checkFoot({ position: [0, -0.01, 0], mode: 'free' })).toEqual([
      'footL penetrates the mat by 10 mm at time 0.00 (limit 4 mm)',
    ]);
  });

  it('fails skin that penetrates the mat beyond the soft-tissue limit', () => {
    expect(checkFoot({ position: [0, -0.05, 0], mode: 'free' })).toContain(
      'skin of footL penetrates the mat by 50 mm at time 0.00 (limit 35 mm)',
    );
  });

  it('fails limbs that intersect', () => {
    const sphere = { boneIndex: 0, offset: new Vector3(), radius: 0.05 };
    const segments = [
      { name: 'footL', group: 'legL', vertices: [0], spheres: [] },
      { name: 'shinR', group: 'legR', vertices: [], spheres: [sphere] },
    ];
    expect(checkFoot({ position: [0, 0, 0], segments })).toEqual([
      'footL intersects shinR by 50 mm at time 0.00 (limit 35 mm)',
    ]);
  });
});

/** Checks three frames of a one-bone figure whose pelvis has each of `pitchDegrees` in turn. */
function checkPelvisFrames(pitchDegrees) {
  const frames = pitchDegrees.map((degrees) => ({
    transforms: [
      {
        position: new Vector3(),
        orientation: new Quaternion().setFromAxisAngle(
          new Vector3(1, 0, 0),
          degrees * RADIANS_PER_DEGREE,
        ),
      },
    ],
  }));
  return listViolations([measureAccelerations(frames)]);
}

describe('measureAccelerations', () => {
  it('accepts a pelvis that turns steadily', () => {
    expect(checkPelvisFrames([0, 5, 10])).toEqual([]);
  });

  it('fails a pelvis that turns and returns within two frames', () => {
    expect(checkPelvisFrames([0, 2, 0])).toEqual([expect.stringContaining('the pelvis jitters')]);
  });
});
