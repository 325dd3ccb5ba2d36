import { describe, expect, it } from 'vitest';

import { flattenPoses, getChannelIndex } from './channels';
import { interpolateFrames } from './interpolation';

function createKeyframe(time, flex, options = {}) {
  return { time, values: flattenPoses({ kneeL: { flex } }), ...options };
}

function listKneeAngles(keyframes, frameCount) {
  return interpolateFrames(keyframes, frameCount).map(
    ({ values }) => values[getChannelIndex('kneeL.flex')],
  );
}

describe('interpolateFrames', () => {
  const outAndBack = [createKeyframe(0, 0, { hold: 0.1 }), createKeyframe(0.5, 90, { hold: 0.1 })];

  it('stays in a keyframe for its hold', () => {
    expect(listKneeAngles(outAndBack, 72).slice(36, 44)).toEqual(Array(8).fill(90));
  });

  it('returns through the poses of the outward movement', () => {
    const angles = listKneeAngles(outAndBack, 72).map((angle) => angle.toFixed(3));
    expect(angles.slice(44).reverse()).toEqual(angles.slice(8, 36));
  });

  it('keeps moving through a passThrough keyframe', () => {
    const angles = listKneeAngles(
      [
        createKeyframe(0, 0),
        createKeyframe(0.25, 45, { passThrough: true }),
        createKeyframe(0.5, 90),
      ],
      72,
    );
    expect(angles[19] - angles[17]).toBeGreaterThan(4);
  });

  it('rejects a hold that reaches the next keyframe', () => {
    expect(() =>
      interpolateFrames([createKeyframe(0, 0, { hold: 0.5 }), createKeyframe(0.5, 90)], 72),
    ).toThrow('keyframes[0]');
  });
});
