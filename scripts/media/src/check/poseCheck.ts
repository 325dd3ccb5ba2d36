/** Measures solved frames against physical limits. */
import { Vector3 } from 'three';

import { type CollisionSegment, findOverlaps } from './collisions';
import { measureTargetError } from '../motion/bodyTargets';
import { computeClearance } from '../motion/clearance';
import { isOnMat } from '../motion/contactSolver';
import type { Rig } from '../motion/rig';
import { type PosedFigure, poseFigure } from '../motion/skinning';
import type { SolvedPose } from '../motion/timeline';

/** Metres. Overlap and skin limits allow for soft tissue, which the mesh does not compress. */
const LIMITS = {
  slide: 0.003,
  matContact: 0.004,
  bodyTarget: 0.01,
  skinPenetration: 0.035,
  armOverlap: 0.025,
  legOverlap: 0.035,
  /** Per frame squared. */
  acceleration: 0.035,
  pelvisAcceleration: 0.01,
};
/** A point half a metre along the pelvis's axis, whose movement measures the pelvis's rotation. */
const PELVIS_LEVER = new Vector3(0, 0.5, 0);
const SKIN_VERTEX_STRIDE = 3;

interface Measurement {
  description: string;
  metres: number;
  limit: number;
}

function measureContacts(rig: Rig, { constraints }: SolvedPose, posed: PosedFigure): Measurement[] {
  return rig.regions.flatMap((region, index) => {
    const { mode, anchor, target } = constraints[index];
    const transform = posed.transforms[region.boneIndex];
    const clearance = computeClearance(region, posed.skinVertex);
    const measurements = [
      {
        description: `${region.name} penetrates the mat`,
        metres: -clearance,
        limit: LIMITS.matContact,
      },
    ];
    if (isOnMat(mode))
      measurements.push({
        description: `${region.name} is above the mat`,
        metres: clearance,
        limit: LIMITS.matContact,
      });
    if (anchor) {
      const drift = transform.position.clone().sub(anchor.position);
      if (mode !== 'fixed') drift.y = 0;
      measurements.push({
        description: `${region.name} slides`,
        metres: drift.length(),
        limit: LIMITS.slide,
      });
    }
    if (target) {
      const { offset } = measureTargetError(region, target, transform, posed.skinVertex);
      measurements.push({
        description: `${region.name} misses its target`,
        metres: offset.length(),
        limit: LIMITS.bodyTarget,
      });
    }
    return measurements;
  });
}

/** Covers the skin between the solver's regions, such as a calf or the bun. */
function measureSkinPenetration({ figure }: Rig, { skinVertex }: PosedFigure): Measurement {
  const position = new Vector3();
  let lowest = { vertex: 0, height: Infinity };
  for (let vertex = 0; vertex < figure.parts.length; vertex += SKIN_VERTEX_STRIDE) {
    skinVertex(vertex, position);
    if (position.y < lowest.height) lowest = { vertex, height: position.y };
  }
  const { name } = figure.bones[figure.influences[lowest.vertex][0].boneIndex];
  return {
    description: `skin of ${name} penetrates the mat`,
    metres: -lowest.height,
    limit: LIMITS.skinPenetration,
  };
}

function measureOverlaps(segments: CollisionSegment[], posed: PosedFigure): Measurement[] {
  return findOverlaps(segments, posed).map(({ first, second, depth }) => ({
    description: [first.name, second.name].sort().join(' intersects '),
    metres: depth,
    limit: [first, second].some(({ group }) => group.startsWith('arm'))
      ? LIMITS.armOverlap
      : LIMITS.legOverlap,
  }));
}

export function measurePose(
  rig: Rig,
  segments: CollisionSegment[],
  pose: SolvedPose,
  posed: PosedFigure,
): Measurement[] {
  return [
    ...measureContacts(rig, pose, posed),
    measureSkinPenetration(rig, posed),
    ...measureOverlaps(segments, posed),
  ];
}

/** Returns one message per kind of violation, for the frame in which it is worst. */
export function listViolations(measurementsByFrame: Measurement[][]): string[] {
  const worst = new Map<string, Measurement & { frameIndex: number }>();
  measurementsByFrame.forEach((measurements, frameIndex) => {
    for (const measurement of measurements) {
      const { description, metres, limit } = measurement;
      if (metres <= (worst.get(description)?.metres ?? limit)) continue;
      worst.set(description, { ...measurement, frameIndex });
    }
  });
  return [...worst.values()].map(({ description, metres, limit, frameIndex }) => {
    const time = (frameIndex / measurementsByFrame.length).toFixed(2);
    return `${description} by ${Math.round(metres * 1000)} mm at time ${time} (limit ${limit * 1000} mm)`;
  });
}

function measureSecondDifference([previous, current, next]: Vector3[]): number {
  return previous.clone().add(next).addScaledVector(current, -2).length();
}

/** Takes three consecutive `frames`; a jump between solver solutions makes the results spike. */
export function measureAccelerations(frames: PosedFigure[]): Measurement[] {
  const jointAccelerations = frames[0].transforms.map((_, bone) =>
    measureSecondDifference(frames.map(({ transforms }) => transforms[bone].position)),
  );
  const levers = frames.map(({ transforms: [pelvis] }) =>
    PELVIS_LEVER.clone().applyQuaternion(pelvis.orientation),
  );
  return [
    {
      description: 'a joint jumps',
      metres: Math.max(...jointAccelerations),
      limit: LIMITS.acceleration,
    },
    {
      description: 'the pelvis jitters',
      metres: measureSecondDifference(levers),
      limit: LIMITS.pelvisAcceleration,
    },
  ];
}

/** `frames` spans the whole loop; undefined entries are skipped. */
export function checkFrames(
  rig: Rig,
  segments: CollisionSegment[],
  frames: (SolvedPose | undefined)[],
): string[] {
  const posedFrames = frames.map((frame) => frame && poseFigure(rig, frame.values));
  return listViolations(
    frames.map((frame, index) => {
      const [previous, posed, next] = [-1, 0, 1].map((step) =>
        posedFrames.at((index + step) % frames.length),
      );
      if (!frame || !posed) return [];
      const measurements = previous && next ? measureAccelerations([previous, posed, next]) : [];
      const isRepeatedPose = frames.indexOf(frame) < index;
      if (isRepeatedPose) return measurements;
      return measurements.concat(measurePose(rig, segments, frame, posed));
    }),
  );
}
