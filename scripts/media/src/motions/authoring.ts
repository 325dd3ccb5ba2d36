/** Building blocks for motion definitions. */
import type { BodyTarget, Keyframe, Pose } from '../motion/motion';

/** The loop length of a static hold: one calm breath. */
export const BREATH_SECONDS = 5;

const CIRCLE_KEYFRAME_COUNT = 8;

export const BEHIND_HEAD: BodyTarget = { on: 'head', along: 0.45, around: 140, fingers: 95 };
export const ON_HIP: BodyTarget = { on: 'trunk', along: 0.17, around: 70, fingers: -130 };

/** Merges `poses` angle by angle, whereas the spread operator replaces whole joints. */
export function mergePoses(...poses: Pose[]): Pose {
  const merged: Record<string, object> = {};
  for (const [joint, angles] of poses.flatMap(Object.entries))
    merged[joint] = { ...merged[joint], ...angles };
  return merged;
}

/** From the base pose to `peak` and back, with a short pause at each end. */
export function createOutAndBack(peak: Pick<Keyframe, 'pose' | 'contacts'>): Keyframe[] {
  return [
    { time: 0, hold: 0.1 },
    { time: 0.5, hold: 0.1, ...peak },
  ];
}

/** One revolution without a stop; `getPose` receives an `angle` from 0 to 2π. */
export function createCircle(getPose: (angle: number) => Pose): Keyframe[] {
  return Array.from({ length: CIRCLE_KEYFRAME_COUNT }, (_, index) => {
    const time = index / CIRCLE_KEYFRAME_COUNT;
    return { time, passThrough: true, pose: getPose(2 * Math.PI * time) };
  });
}

/** One breath in the base pose; `inhaledPose` is what else moves with the inhalation. */
export function createBreathingHold(inhaledPose: Pose = {}): Keyframe[] {
  return [{ time: 0 }, { time: 0.5, pose: mergePoses({ breath: { inhale: 1 } }, inhaledPose) }];
}
