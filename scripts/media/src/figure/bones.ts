/** Reduces the MakeHuman default rig to the bones that exercises need. */
import { type Bone, type Influence, type Point, getPoint } from './figure';
import {
  type BaseMesh,
  type RigLocator,
  type SourceRig,
  readRig,
  readWeights,
} from './makehumanFiles';
import { smoothstep } from '../geometry/scalar';

/** `source` supplies the skin weights; `pivot` and `end` (default `source`) supply the head and the tail. */
interface BoneDefinition {
  name: string;
  parent: string;
  source: string;
  pivot?: string;
  end?: string;
}

function defineSideBones(side: 'L' | 'R'): BoneDefinition[] {
  const defineBone = (
    name: string,
    parent: string,
    source: string,
    pivot = source,
    end = source,
  ): BoneDefinition => ({
    name: name + side,
    parent: parent === 'pelvis' || parent === 'spine01' ? parent : parent + side,
    source: `${source}.${side}`,
    pivot: `${pivot}.${side}`,
    end: `${end}.${side}`,
  });
  const fingers = [1, 2, 3, 4, 5].flatMap((finger) =>
    [1, 2, 3].map((segment) =>
      defineBone(
        `finger${finger}-${segment}`,
        segment === 1 ? 'hand' : `finger${finger}-${segment - 1}`,
        `finger${finger}-${segment}`,
      ),
    ),
  );
  return [
    defineBone('clavicle', 'spine01', 'clavicle'),
    defineBone('scapula', 'clavicle', 'shoulder01'),
    defineBone('upperArm', 'scapula', 'upperarm02', 'upperarm01'),
    defineBone('upperArmTwist', 'scapula', 'upperarm01', 'upperarm01', 'upperarm02'),
    defineBone('forearm', 'upperArm', 'lowerarm01', 'lowerarm01', 'lowerarm02'),
    defineBone('forearmTwist', 'upperArm', 'lowerarm02', 'lowerarm01'),
    defineBone('hand', 'forearm', 'wrist', 'wrist', 'metacarpal2'),
    ...fingers,
    defineBone('thigh', 'pelvis', 'upperleg02', 'upperleg01'),
    defineBone('thighTwist', 'pelvis', 'upperleg01', 'upperleg01', 'upperleg02'),
    defineBone('shin', 'thigh', 'lowerleg01', 'lowerleg01', 'lowerleg02'),
    defineBone('foot', 'shin', 'foot'),
    defineBone('midfoot', 'foot', 'foot'),
    defineBone('toes', 'midfoot', 'toe2-1'),
  ];
}

const AXIAL_CHAIN = [
  'pelvis',
  'spine05',
  'spine04',
  'spine03',
  'spine02',
  'spine01',
  'neck01',
  'neck02',
  'neck03',
  'head',
];
const DEFINITIONS: BoneDefinition[] = [
  { name: 'pelvis', parent: '', source: 'root', pivot: 'spine05' },
  ...AXIAL_CHAIN.slice(1).map((name, index) => ({
    name,
    parent: AXIAL_CHAIN[index],
    source: name,
  })),
  ...defineSideBones('L'),
  ...defineSideBones('R'),
];

export function locatePoint(mesh: BaseMesh, locator: RigLocator): Point {
  const vertices = locator.cube_name
    ? mesh.quadsByGroup[locator.cube_name]
    : (locator.vertex_indices ?? [locator.vertex_index!]);
  const points = vertices.map((vertex) => getPoint(mesh.positions, vertex));
  return [0, 1, 2].map(
    (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length,
  ) as Point;
}

export function buildBones(mesh: BaseMesh): Bone[] {
  const rig = readRig();
  return DEFINITIONS.map(({ name, parent, source, pivot, end }) => ({
    name,
    parentIndex: DEFINITIONS.findIndex((definition) => definition.name === parent),
    head: locatePoint(mesh, rig[pivot ?? source][name.startsWith('midfoot') ? 'tail' : 'head']),
    tail: locatePoint(mesh, rig[end ?? source].tail),
  }));
}

/** Returns the index of the nearest retained ancestor of `sourceName`. All toes share one bone. */
function findRetainedBone(rig: SourceRig, sourceName: string): number {
  const name = sourceName.replace(/^toe\d-\d/, 'toe2-1');
  const index = DEFINITIONS.findIndex((definition) => definition.source === name);
  return index >= 0 ? index : findRetainedBone(rig, rig[name].parent);
}

export function buildInfluences(
  mesh: BaseMesh,
  bones: Bone[],
  sourceVertices: number[],
): Influence[][] {
  const rig = readRig();
  const weightsByVertex = new Map(
    sourceVertices.map((vertex) => [vertex, new Map<number, number>()]),
  );
  for (const [sourceName, entries] of Object.entries(readWeights())) {
    const boneIndex = findRetainedBone(rig, sourceName);
    // The source rig has no midfoot bone, so the front of the foot's weight moves to it; this arches a pointed foot.
    const midfoot = bones[boneIndex].name.startsWith('foot') ? bones[boneIndex + 1] : undefined;
    for (const [vertex, weight] of entries) {
      const weights = weightsByVertex.get(vertex);
      if (!weights) continue;
      const midfootShare = midfoot
        ? smoothstep(-0.045, 0.035, mesh.positions[vertex * 3 + 2] - midfoot.head[2])
        : 0;
      weights.set(boneIndex, (weights.get(boneIndex) ?? 0) + weight * (1 - midfootShare));
      if (midfootShare > 0) weights.set(boneIndex + 1, weight * midfootShare);
    }
  }
  return [...weightsByVertex.values()].map((weights) => {
    const total = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
    return [...weights]
      .map(([boneIndex, weight]) => ({ boneIndex, weight: weight / total }))
      .sort((a, b) => b.weight - a.weight);
  });
}
