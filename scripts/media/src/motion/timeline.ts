/** Solves a motion's keyframes and the frames between them. */
import { isDeepStrictEqual } from 'node:util';

import { locateTarget } from './bodyTargets';
import { type ChannelValues, flattenPoses } from './channels';
import { type Constraint, isOnMat, solveContacts } from './contactSolver';
import { interpolateFrames } from './interpolation';
import { type BoneTransform, computeTransforms } from './kinematics';
import { type ContactMode, FRAME_RATE, type Loop } from './motion';
import { resolveContact } from './regions';
import type { Rig } from './rig';

const APPROXIMATE_POSE_STRIDE = 5;
const INITIAL_ROOT_POSITION = [0, 20, 0];

export interface SolvedPose {
  values: ChannelValues;
  /** One entry per region of the rig. */
  constraints: Constraint[];
}
export interface Timeline {
  keyframes: SolvedPose[];
  frameCount: number;
  /** Poses spread over the loop, without contact corrections; enough to frame the camera. */
  approximatePoses: ChannelValues[];
  /** Frames with the same pose return the same object. */
  solveFrame(frameIndex: number): SolvedPose;
}

function isStationary(mode: ContactMode): boolean {
  return mode === 'pin' || mode === 'pivot' || mode === 'fixed';
}

/** A stationary region is anchored where it is in the first keyframe that makes it stationary. */
function solveKeyframes(rig: Rig, motion: Loop): SolvedPose[] {
  const solved: SolvedPose[] = [];
  const anchors: (BoneTransform | undefined)[] = [];
  for (const { pose = {}, contacts = {} } of motion.keyframes) {
    const constraints = rig.regions.map((region, index): Constraint => {
      const contact = resolveContact(region.name, motion.contacts, contacts);
      if (typeof contact !== 'string')
        return { mode: 'free', target: locateTarget(rig, region, contact) };
      return { mode: contact, anchor: isStationary(contact) ? anchors[index] : undefined };
    });
    const authored = flattenPoses(motion.pose, pose);
    // A repeated keyframe reuses the first one's solution, which keeps the loop symmetric.
    const original = solved.find((_, index) =>
      isDeepStrictEqual(
        [motion.keyframes[index].pose ?? {}, motion.keyframes[index].contacts ?? {}],
        [pose, contacts],
      ),
    );
    authored.splice(0, 3, ...(solved[0]?.values.slice(0, 3) ?? INITIAL_ROOT_POSITION));
    const values = original?.values ?? solveContacts(rig, authored, constraints);
    const transforms = computeTransforms(rig.skeleton, values);
    constraints.forEach((constraint, index) => {
      if (!isStationary(constraint.mode)) return;
      constraint.anchor = anchors[index] ??= transforms[rig.regions[index].boneIndex];
    });
    solved.push({ values, constraints });
  }
  return solved;
}

/** Between two keyframes, a region keeps only the constraint that both have. */
function intersectConstraints(from: Constraint, to: Constraint): Constraint {
  if (isDeepStrictEqual(from, to)) return from;
  return { mode: isOnMat(from.mode) && isOnMat(to.mode) ? 'rest' : 'free' };
}

export function buildTimeline(rig: Rig, motion: Loop): Timeline {
  const keyframes = solveKeyframes(rig, motion);
  const frames = interpolateFrames(
    motion.keyframes.map((keyframe, index) => ({ ...keyframe, values: keyframes[index].values })),
    Math.round(motion.loopSeconds * FRAME_RATE),
  );
  const poseByKey = new Map<string, SolvedPose>();
  return {
    keyframes,
    frameCount: frames.length,
    approximatePoses: [
      ...keyframes,
      ...frames.filter((_, index) => index % APPROXIMATE_POSE_STRIDE === 0),
    ].map(({ values }) => values),
    solveFrame(frameIndex) {
      const { values, keyframeIndices } = frames[frameIndex];
      const [from, to] = keyframeIndices.map((index) => keyframes[index]);
      if (!to) return from;
      const key = values.map((value) => Math.round(value * 1000)).join();
      if (!poseByKey.has(key)) {
        const constraints = from.constraints.map((constraint, index) =>
          intersectConstraints(constraint, to.constraints[index]),
        );
        poseByKey.set(key, { values: solveContacts(rig, values, constraints), constraints });
      }
      return poseByKey.get(key)!;
    },
  };
}

export function solveAllFrames(timeline: Timeline): SolvedPose[] {
  return Array.from({ length: timeline.frameCount }, (_, index) => timeline.solveFrame(index));
}

export function getPeakFrameIndex(motion: Loop, { frameCount }: Timeline): number {
  return Math.round(motion.peakTime * frameCount) % frameCount;
}
