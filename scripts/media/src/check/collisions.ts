/** Detects body parts that pass through each other: skin vertices inside spheres inscribed in another part. */
import { Vector3 } from 'three';

import { type Figure, PART, getPoint } from '../figure/figure';
import { thinVertices } from '../geometry/sampling';
import type { PosedFigure } from '../motion/skinning';

const SAMPLE_SPACING = 0.015;
const SLICE_THICKNESS = 0.035;
/** Skin this close (metres) to a shoulder or hip joint folds against the trunk in normal poses. */
const JOINT_RADII = { upperArm: 0.15, thigh: 0.2 };

const BONES_BY_SEGMENT: Record<string, RegExp> = {
  head: /^head/,
  trunk: /^(pelvis|spine)/,
  upperArm: /^upperArm/,
  forearm: /^forearm/,
  hand: /^(hand|finger)/,
  thigh: /^thigh/,
  shin: /^shin/,
  foot: /^(foot|midfoot|toes)/,
};

interface Sphere {
  boneIndex: number;
  /** Bind-pose offset from the bone's head. */
  offset: Vector3;
  radius: number;
}
export interface CollisionSegment {
  name: string;
  /** Segments of the same group, such as 'legL', are not tested against each other. */
  group: string;
  vertices: number[];
  spheres: Sphere[];
}
interface Overlap {
  first: CollisionSegment;
  second: CollisionSegment;
  depth: number;
}

function getPosition(figure: Figure, vertex: number): Vector3 {
  return new Vector3(...getPoint(figure.positions, vertex));
}

/** Fits one sphere in each horizontal slice of `vertices`, and three side by side in the trunk. */
function inscribeSpheres(figure: Figure, vertices: number[], isTrunk: boolean): Sphere[] {
  const points = vertices.map((vertex) => getPosition(figure, vertex));
  const slices = new Map<number, Vector3[]>();
  for (const point of points) {
    const slice = Math.floor(point.y / SLICE_THICKNESS);
    slices.set(slice, [...(slices.get(slice) ?? []), point]);
  }
  return [...slices.values()].flatMap((slice) => {
    const centroid = slice
      .reduce((sum, point) => sum.add(point), new Vector3())
      .divideScalar(slice.length);
    return (isTrunk ? [-0.055, 0, 0.055] : [0]).map((lateralOffset) => {
      const center = centroid.clone().setX(centroid.x + lateralOffset);
      const distances = points.map((point) => point.distanceTo(center));
      const radius = Math.min(...distances);
      const { boneIndex } = figure.influences[vertices[distances.indexOf(radius)]][0];
      return {
        boneIndex,
        offset: center.sub(new Vector3(...figure.bones[boneIndex].head)),
        radius,
      };
    });
  });
}

function buildSegment(figure: Figure, segment: string, side: string): CollisionSegment {
  const joint = figure.bones.find(({ name }) => name === segment + side);
  const jointRadius = JOINT_RADII[segment as keyof typeof JOINT_RADII];
  const members = [...figure.parts.keys()].filter((vertex) => {
    const { name } = figure.bones[figure.influences[vertex][0].boneIndex];
    if (figure.parts[vertex] !== PART.body) return false;
    if (!BONES_BY_SEGMENT[segment].test(name) || !name.endsWith(side)) return false;
    return (
      !jointRadius ||
      getPosition(figure, vertex).distanceTo(new Vector3(...joint!.head)) > jointRadius
    );
  });
  const vertices = thinVertices(figure.positions, members, SAMPLE_SPACING);
  const limb = /thigh|shin|foot/.test(segment) ? 'leg' : 'arm';
  return {
    name: segment + side,
    group: side ? limb + side : 'axial',
    vertices,
    spheres: inscribeSpheres(figure, vertices, segment === 'trunk'),
  };
}

export function buildCollisionSegments(figure: Figure): CollisionSegment[] {
  return Object.keys(BONES_BY_SEGMENT).flatMap((segment) =>
    (segment === 'head' || segment === 'trunk' ? [''] : ['L', 'R']).map((side) =>
      buildSegment(figure, segment, side),
    ),
  );
}

/** Returns, for each ordered pair of segments that overlap, how deep the first is inside the second. */
export function findOverlaps(
  segments: CollisionSegment[],
  { transforms, skinVertex }: PosedFigure,
): Overlap[] {
  const skins = segments.map(({ vertices }) =>
    vertices.map((vertex) => {
      const position = new Vector3();
      skinVertex(vertex, position);
      return position;
    }),
  );
  return segments.flatMap((second) => {
    const centers = second.spheres.map(({ boneIndex, offset }) =>
      offset
        .clone()
        .applyQuaternion(transforms[boneIndex].rotation)
        .add(transforms[boneIndex].position),
    );
    return segments.flatMap((first, index) => {
      if (first.group === second.group) return [];
      let depth = 0;
      second.spheres.forEach(({ radius }, sphere) => {
        for (const point of skins[index])
          depth = Math.max(depth, radius - point.distanceTo(centers[sphere]));
      });
      return depth > 0 ? [{ first, second, depth }] : [];
    });
  });
}
