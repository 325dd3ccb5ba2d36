import { describe, expect, it } from 'vitest';

import { alternateSides } from './alternation';

const LEFT = {
  id: 'knee-press',
  loopSeconds: 3,
  peakTime: 0.5,
  camera: { azimuth: 0, elevation: 10 },
  pose: { elbowL: { flex: 20 } },
  contacts: { foot: 'pin' },
  keyframes: [
    { time: 0, hold: 0.1 },
    {
      time: 0.5,
      pose: { hipL: { flex: 90, abduct: 5 }, thoracic: { flex: 10, twist: 20 } },
      contacts: { footL: 'free', handR: { on: 'thighL', along: 0.8, around: 20 } },
    },
  ],
  arrows: [{ at: 'footL', path: [[1, 2, 3]], during: [0, 0.5] }],
  markers: [{ at: 'kneeL', offset: [1, 2, 3], radius: 9, during: [0.5, 1] }],
};

describe('alternateSides', () => {
  const loop = alternateSides(LEFT);

  it('lasts two repetitions', () => {
    expect(loop.loopSeconds).toBe(6);
  });

  it('starts the right repetition halfway through the loop', () => {
    expect(loop.keyframes.map(({ time }) => time)).toEqual([0, 0.25, 0.5, 0.75]);
  });

  it('takes the still from the left repetition', () => {
    expect(loop.peakTime).toBe(0.25);
  });

  it('swaps the limbs and reverses the twist in the right repetition', () => {
    expect(loop.keyframes[3].pose).toEqual({
      hipR: { flex: 90, abduct: 5 },
      thoracic: { flex: 10, twist: -20 },
    });
  });

  it('swaps the contacts and their body targets in the right repetition', () => {
    expect(loop.keyframes[3].contacts).toEqual({
      footR: 'free',
      handL: { on: 'thighR', along: 0.8, around: 20 },
    });
  });

  it('mirrors the arrows and markers', () => {
    expect([loop.arrows[1], loop.markers[1]]).toEqual([
      { at: 'footR', path: [[1, 2, -3]], during: [0.5, 0.75] },
      { at: 'kneeR', offset: [1, 2, -3], radius: 9, during: [0.75, 1] },
    ]);
  });
});
