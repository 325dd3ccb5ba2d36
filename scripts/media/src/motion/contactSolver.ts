/** Whole-body inverse kinematics: the smallest change to a pose that satisfies its contacts. */
import { type SurfacePoint, measureTargetError } from './bodyTargets';
import { CHANNEL_NAMES, type ChannelValues } from './channels';
import { computeClearance, selectLowestVertices } from './clearance';
import { JOINT_LIMITS } from './jointLimits';
import type { BoneTransform } from './kinematics';
import type { ContactMode } from './motion';
import type { Region } from './regions';
import type { Rig } from './rig';
import { type PosedFigure, poseFigure } from './skinning';
import { computeGaussNewtonStep, computeJacobian } from '../geometry/leastSquares';
import { clamp } from '../geometry/scalar';

/** What one region must satisfy. `anchor` is the transform that a stationary region keeps. */
export interface Constraint {
  mode: ContactMode;
  anchor?: BoneTransform;
  target?: SurfacePoint;
}

/** Residual weights; a residual of 1 costs as much as changing a channel of stiffness 1 by one degree. */
const WEIGHT_PER_METRE = 6000;
const WEIGHT_PER_RADIAN = 800;
const TARGET_WEIGHT_PER_METRE = 2000;
const TARGET_WEIGHT_PER_RADIAN = 40;
const LIMIT_WEIGHT_PER_DEGREE = 5;
const PENETRATION_TOLERANCE = 0.0005;
const MAX_STEP = 10;
const MAX_ITERATION_COUNT = 40;
const CONVERGED_STEP = 0.02;
/** The Jacobian is reused until a channel has moved this far, because it dominates the cost. */
const JACOBIAN_REUSE_DISTANCE = 0.75;

/** Resistance of each channel to correction; the first matching pattern applies. */
const STIFFNESS_RULES: [RegExp, number][] = [
  [/^root/, 0.02],
  [/^(fingers|toes|breath|head|upperThoracic)/, Infinity],
  [/^pelvis\.(yaw|roll|side)|twist|\.side/, 4],
  [/^(lumbar|thoracic|scapula)/, 2],
  [/abduct|rotate|deviate|invert/, 2],
  [/^(wrist|ankle)|pronate/, 0.4],
  [/./, 1],
];
/** A limb with a body target is this compliant, so that it moves instead of the body. */
const REACHING_STIFFNESS = 0.2;

export function isOnMat(mode: ContactMode): boolean {
  return mode === 'rest' || mode === 'pin' || mode === 'pivot';
}

function computeStiffness(rig: Rig, constraints: Constraint[]): number[] {
  const reachingJoints = rig.regions.flatMap(({ name }, index) => {
    if (!constraints[index].target) return [];
    const joints = name.startsWith('hand') ? ['shoulder', 'elbow', 'wrist'] : ['hip', 'knee'];
    return joints.map((joint) => joint + name.at(-1));
  });
  return CHANNEL_NAMES.map((name) =>
    reachingJoints.includes(name.split('.')[0])
      ? REACHING_STIFFNESS
      : STIFFNESS_RULES.find(([pattern]) => pattern.test(name))![1],
  );
}

function appendConstraintResiduals(
  residuals: number[],
  region: Region,
  { mode, anchor, target }: Constraint,
  { transforms, skinVertex }: PosedFigure,
): void {
  const current = transforms[region.boneIndex];
  if (target) {
    const { offset, directionErrors } = measureTargetError(region, target, current, skinVertex);
    residuals.push(...offset.multiplyScalar(TARGET_WEIGHT_PER_METRE).toArray());
    for (const error of directionErrors)
      residuals.push(...error.multiplyScalar(TARGET_WEIGHT_PER_RADIAN).toArray());
  }
  const flatNormal = mode === 'pin' ? region.flatNormal : undefined;
  if (flatNormal) {
    const { x, y, z } = flatNormal.clone().applyQuaternion(current.orientation);
    residuals.push(WEIGHT_PER_RADIAN * x, WEIGHT_PER_RADIAN * (y + 1), WEIGHT_PER_RADIAN * z);
  }
  if (!anchor) return;
  const offset = current.position.clone().sub(anchor.position).multiplyScalar(WEIGHT_PER_METRE);
  residuals.push(offset.x, offset.z, mode === 'fixed' ? offset.y : 0);
  if (flatNormal) {
    const { x, y, z } = anchor.orientation.clone().invert().multiply(current.orientation);
    residuals.push(...[x, y, z].map((error) => 2 * WEIGHT_PER_RADIAN * error));
  }
}

/** `samples` holds the lowest vertices of each region that touches the mat. */
function computeResiduals(
  rig: Rig,
  values: ChannelValues,
  constraints: Constraint[],
  samples: (number[] | undefined)[],
): number[] {
  const posed = poseFigure(rig, values);
  const residuals = JOINT_LIMITS.map(
    ({ channel, minimum, maximum }) =>
      LIMIT_WEIGHT_PER_DEGREE * (values[channel] - clamp(values[channel], minimum, maximum)),
  );
  rig.regions.forEach((region, index) => {
    if (samples[index])
      residuals.push(WEIGHT_PER_METRE * computeClearance(region, posed.skinVertex, samples[index]));
    appendConstraintResiduals(residuals, region, constraints[index], posed);
  });
  return residuals;
}

function solveActiveSet(
  rig: Rig,
  authored: ChannelValues,
  initial: ChannelValues,
  constraints: Constraint[],
  isTouching: boolean[],
): ChannelValues {
  const stiffness = computeStiffness(rig, constraints);
  let values = initial;
  let jacobian: number[][] = [];
  let distanceSinceJacobian = Infinity;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { skinVertex } = poseFigure(rig, values);
    const samples = rig.regions.map((region, index) =>
      isTouching[index] ? selectLowestVertices(region, skinVertex) : undefined,
    );
    if (distanceSinceJacobian > JACOBIAN_REUSE_DISTANCE) {
      jacobian = computeJacobian(
        (candidate) => computeResiduals(rig, candidate, constraints, samples),
        values,
        stiffness,
      );
      distanceSinceJacobian = 0;
    }
    const residuals = computeResiduals(rig, values, constraints, samples);
    const step = computeGaussNewtonStep(jacobian, residuals, values, authored, stiffness);
    const stepSize = Math.max(...step.map(Math.abs));
    // Later iterations are damped because the lowest-vertex sets can alternate.
    const scale = Math.min(iteration < 12 ? 1 : 0.4, MAX_STEP / stepSize);
    values = values.map((value, index) => value + scale * step[index]);
    distanceSinceJacobian += scale * stepSize;
    if (stepSize < CONVERGED_STEP) break;
  }
  return values;
}

/**
 * `constraints` has one entry per region of `rig`. Regions that penetrate the mat are added to the
 * touching set one at a time, deepest first.
 */
export function solveContacts(
  rig: Rig,
  authored: ChannelValues,
  constraints: Constraint[],
): ChannelValues {
  const isTouching = constraints.map(({ mode }) => isOnMat(mode));
  let values = authored;
  while (true) {
    values = solveActiveSet(rig, authored, values, constraints, isTouching);
    const { skinVertex } = poseFigure(rig, values);
    const clearances = rig.regions.map((region, index) =>
      isTouching[index] ? 0 : computeClearance(region, skinVertex),
    );
    const deepest = Math.min(...clearances);
    if (deepest > -PENETRATION_TOLERANCE) return values;
    isTouching[clearances.indexOf(deepest)] = true;
  }
}
