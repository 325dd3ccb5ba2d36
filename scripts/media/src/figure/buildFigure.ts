import { Vector3 } from 'three';

import { listMorphTargets } from './bodyShape';
import { buildBones, buildInfluences, locatePoint } from './bones';
import { computeInhaleOffsets } from './breathing';
import { type Figure, PART, type Point, getPoint } from './figure';
import { shapeGarments } from './garments';
import { addHair } from './hair';
import { applyMorphTarget, readBaseMesh, sampleMask } from './makehumanFiles';

const PART_BY_GROUP: Record<string, number> = {
  body: PART.body,
  'helper-l-eye': PART.eye,
  'helper-r-eye': PART.eye,
  'helper-l-eyelashes-2': PART.eyelash,
  'helper-r-eyelashes-2': PART.eyelash,
};
const EYELASH_LENGTH_SCALE = 0.55;

function shortenEyelashes(figure: Figure): void {
  const points = figure.parts.map(
    (_, vertex) => new Vector3(...getPoint(figure.positions, vertex)),
  );
  const bodyPoints = points.filter((_, vertex) => figure.parts[vertex] === PART.body);
  points.forEach((point, vertex) => {
    if (figure.parts[vertex] !== PART.eyelash) return;
    const nearest = bodyPoints.reduce((a, b) =>
      a.distanceToSquared(point) < b.distanceToSquared(point) ? a : b,
    );
    nearest
      .clone()
      .lerp(point, EYELASH_LENGTH_SCALE)
      .toArray(figure.positions, vertex * 3);
  });
}

export function buildFigure(): Figure {
  const mesh = readBaseMesh();
  for (const [targetName, weight] of listMorphTargets())
    applyMorphTarget(mesh.positions, targetName, weight);

  const partBySourceVertex = new Map<number, number>();
  for (const [group, part] of Object.entries(PART_BY_GROUP)) {
    for (const vertex of mesh.quadsByGroup[group]) partBySourceVertex.set(vertex, part);
  }
  const sourceVertices = [...partBySourceVertex.keys()];
  const indexBySourceVertex = new Map(sourceVertices.map((vertex, index) => [vertex, index]));
  const uvs = sourceVertices.map((vertex) => mesh.uvs[vertex]);
  const bones = buildBones(mesh);
  const getJoint = (name: string): Point => bones.find((bone) => bone.name === name)!.head;
  const eye = locatePoint(mesh, { cube_name: 'helper-l-eye' });

  const figure: Figure = {
    positions: sourceVertices.flatMap((vertex) => getPoint(mesh.positions, vertex)),
    quads: Object.keys(PART_BY_GROUP).flatMap((group) =>
      mesh.quadsByGroup[group].map((vertex) => indexBySourceVertex.get(vertex)!),
    ),
    parts: [...partBySourceVertex.values()],
    lipMask: sampleMask('mpfb_lips.jpg', uvs),
    earMask: sampleMask('mpfb_ears.jpg', uvs),
    inhaleOffsets: [],
    influences: buildInfluences(mesh, bones, sourceVertices),
    bones,
    landmarks: {
      eye,
      skull: [0, eye[1] + 0.015, eye[2] - 0.068],
      neck: getJoint('neck01'),
      shoulder: getJoint('upperArmL'),
      waist: getJoint('spine03'),
      hip: getJoint('thighL'),
      knee: getJoint('shinL'),
      ankle: getJoint('footL'),
    },
  };
  shortenEyelashes(figure);
  shapeGarments(figure);
  addHair(figure);
  figure.inhaleOffsets = computeInhaleOffsets(figure);
  return figure;
}
