/** Contacts of a palm or an ankle with another part of the body. */
import { Vector3 } from 'three';

import type { BoneTransform } from './kinematics';
import type { BodyTarget, Segment } from './motion';
import type { Region } from './regions';
import type { Rig } from './rig';
import type { VertexSkinner } from './skinning';
import { type Figure, PART, getPoint } from '../figure/figure';
import { RADIANS_PER_DEGREE } from '../geometry/scalar';

/** Metres from the wrist joint to the skin of the left palm, in the neutral pose. */
const PALM_OFFSET = new Vector3(-0.017, -0.07, 0);
const ANKLE_RADIUS = 0.032;

/** A `BodyTarget` located on the mesh; directions are in the bind pose. */
export interface SurfacePoint {
  vertex: number;
  normal: Vector3;
  fingerDirection?: Vector3;
  gapMetres: number;
}

interface SegmentAxis {
  start: Vector3;
  end: Vector3;
  bonePattern: RegExp;
  boneName: string;
}

function getSegmentAxis({ bones, landmarks }: Figure, segment: Segment): SegmentAxis {
  const { skull, hip, neck } = landmarks;
  if (segment === 'head') {
    const start = new Vector3(0, skull[1] - 0.1, skull[2]);
    return {
      start,
      end: start.clone().setY(skull[1] + 0.1),
      bonePattern: /^head/,
      boneName: 'head',
    };
  }
  if (segment === 'trunk') {
    return {
      start: new Vector3(0, hip[1], hip[2]),
      end: new Vector3(...neck),
      bonePattern: /^(pelvis|spine|clavicle|scapula|thighTwist)/,
      boneName: 'pelvis',
    };
  }
  const bone = bones.find(({ name }) => name === segment)!;
  return {
    start: new Vector3(...bone.head),
    end: new Vector3(...bone.tail),
    bonePattern: new RegExp(`^${segment.slice(0, -1)}(Twist)?${segment.at(-1)}$`),
    boneName: segment,
  };
}

/** Finds the skin vertex nearest to the ray that leaves the segment's axis as `target` describes. */
export function locateTarget(rig: Rig, region: Region, target: BodyTarget): SurfacePoint {
  const { figure, skeleton, bindNormals } = rig;
  const { start, end, bonePattern, boneName } = getSegmentAxis(figure, target.on);
  const toBindPose = skeleton.neutralRotations[skeleton.indexByName.get(boneName)!]
    .clone()
    .invert();
  const sign = region.name.endsWith('L') ? 1 : -1;
  const [radial, tangent] = [target.around, target.around + 90].map((degrees) =>
    new Vector3()
      .setFromCylindricalCoords(1, sign * degrees * RADIANS_PER_DEGREE, 0)
      .applyQuaternion(toBindPose),
  );
  const origin = start.clone().lerp(end, target.along);
  const rayDistances = figure.parts.map((part, vertex) => {
    const bone = figure.bones[figure.influences[vertex][0].boneIndex];
    if (part !== PART.body || !bonePattern.test(bone.name)) return Infinity;
    const offset = new Vector3(...getPoint(figure.positions, vertex)).sub(origin);
    const isFacingRay = new Vector3().fromArray(bindNormals, vertex * 3).dot(radial) > 0.3;
    return isFacingRay && offset.dot(radial) > 0 ? offset.cross(radial).length() : Infinity;
  });
  const vertex = rayDistances.indexOf(Math.min(...rayDistances));
  const normal = new Vector3()
    .fromArray(bindNormals, vertex * 3)
    .add(radial)
    .normalize();
  const point: SurfacePoint = { vertex, normal, gapMetres: (target.gap ?? 0) / 100 };
  if (target.fingers === undefined) return point;
  const fingerAngle = target.fingers * RADIANS_PER_DEGREE;
  const fingerDirection = end
    .sub(start)
    .setLength(Math.cos(fingerAngle))
    .addScaledVector(tangent, Math.sin(fingerAngle))
    .projectOnPlane(normal)
    .normalize();
  return { ...point, fingerDirection };
}

/** Returns the offset in metres from `point`, and the differences of unit vectors that orient a palm. */
export function measureTargetError(
  region: Region,
  point: SurfacePoint,
  { position, orientation }: BoneTransform,
  skinVertex: VertexSkinner,
): { offset: Vector3; directionErrors: Vector3[] } {
  const surface = new Vector3();
  const rotation = skinVertex(point.vertex, surface);
  const normal = point.normal.clone().applyQuaternion(rotation);
  surface.addScaledVector(normal, point.gapMetres);
  if (region.name.startsWith('foot'))
    return {
      offset: surface.addScaledVector(normal, ANKLE_RADIUS).sub(position),
      directionErrors: [],
    };

  const palm = PALM_OFFSET.clone();
  if (region.name.endsWith('R')) palm.x *= -1;
  const directionErrors = [region.flatNormal!.clone().applyQuaternion(orientation).add(normal)];
  if (point.fingerDirection) {
    const fingers = new Vector3(0, -1, 0).applyQuaternion(orientation);
    directionErrors.push(fingers.sub(point.fingerDirection.clone().applyQuaternion(rotation)));
  }
  return { offset: surface.sub(palm.applyQuaternion(orientation).add(position)), directionErrors };
}
