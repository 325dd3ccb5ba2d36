/** Building blocks for motion definitions. */
import type { Arrow, BodyTarget, Keyframe, Landmark, Offset, Pose } from '../motion/motion';

/** A keyframe without its time, for a pose that a loop passes more than once. */
export type Phase = Omit<Keyframe, 'time'>;

/** The loop length of a static hold: one calm breath. */
export const BREATH_SECONDS = 5;

/** When an indicator accompanies each movement of `createOutAndBack`. */
export const OUTWARD_PHASE: Arrow['during'] = [0.04, 0.6];
export const RETURN_PHASE: Arrow['during'] = [0.6, 1];

const CIRCLE_KEYFRAME_COUNT = 8;
/** Centimetres. */
const VERTICAL_ARROW_LENGTH = 17;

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

function listCircleTimes(): number[] {
  return Array.from({ length: CIRCLE_KEYFRAME_COUNT }, (_, index) => index / CIRCLE_KEYFRAME_COUNT);
}

/** One revolution without a stop; `getPose` receives an `angle` from 0 to 2π. */
export function createCircle(getPose: (angle: number) => Pose): Keyframe[] {
  return listCircleTimes().map((time) => ({
    time,
    passThrough: true,
    pose: getPose(2 * Math.PI * time),
  }));
}

/** One breath in the base pose; `inhaledPose` is what else moves with the inhalation. */
export function createBreathingHold(inhaledPose: Pose = {}): Keyframe[] {
  return [{ time: 0 }, { time: 0.5, pose: mergePoses({ breath: { inhale: 1 } }, inhaledPose) }];
}

/** An arrow that points up from `start`, by default while `createOutAndBack` moves to its peak. */
export function createUpArrow(at: Landmark, start: Offset, during = OUTWARD_PHASE): Arrow {
  const [x, y, z] = start;
  return { at, during, path: [start, [x, y + VERTICAL_ARROW_LENGTH, z]] };
}

/** An arrow that points down to `end`, by default while `createOutAndBack` returns. */
export function createDownArrow(at: Landmark, end: Offset, during = RETURN_PHASE): Arrow {
  return { at, during, path: createUpArrow(at, end).path.toReversed() };
}

/** An arrow that follows `createCircle` for most of a revolution; `getOffset` receives the same `angle`. */
export function createCircleArrow(at: Landmark, getOffset: (angle: number) => Offset): Arrow {
  const path = listCircleTimes().map((time) => getOffset(2 * Math.PI * time));
  return { at, path, during: [0, 1] };
}
