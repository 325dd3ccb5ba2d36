/** Soft shadows and ambient occlusion from many small orthographic depth maps, rasterized on the CPU. */
import { Matrix4, Quaternion, Vector3 } from 'three';

import { clearSampleBuffer, createSampleBuffer, rasterizeTriangles } from './rasterizer';
import { smoothValues } from '../geometry/topology';

/** The floor shadow texture: its size in texels and its extent in metres. */
export const FLOOR_GRID = { columnCount: 216, rowCount: 170, width: 2.8, depth: 2.2 };

const MAP_SIZE = 240;
const TEXELS_PER_METRE = 100;
/** Occluders nearer than this (metres) cast the sharp contact shadow; the others cast the diffuse shadow. */
const CONTACT_DISTANCE = 0.14;
/** Metres by which a vertex is lifted before the depth test, so that it does not shadow itself. */
const NORMAL_BIAS = 0.009;
const DEPTH_BIAS = 0.006;

interface Occlusion {
  /** Per vertex: ambient visibility and key light visibility, 0 to 1. */
  visibility: Float32Array;
  /** Per floor texel: shadow strength, 0 to 1. */
  floorShadow: Float32Array;
}

/** Spreads `count` directions evenly over the cone of `halfAngle` radians around `axis`. */
function createConeDirections(axis: Vector3, halfAngle: number, count: number): Vector3[] {
  const rotation = new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis);
  return Array.from({ length: count }, (_, index) => {
    const polar = Math.acos(1 - ((index + 0.5) / count) * (1 - Math.cos(halfAngle)));
    return new Vector3()
      .setFromSphericalCoords(1, polar, index * 2.399963)
      .applyQuaternion(rotation);
  });
}

/** `floorWeight` is the share of the floor's illumination that each group supplies. */
function createLightGroups(
  keyDirection: Vector3,
): { directions: Vector3[]; floorWeight: number }[] {
  return [
    { directions: createConeDirections(new Vector3(0, 1, 0), 1.35, 18), floorWeight: 0.72 },
    { directions: createConeDirections(keyDirection, 0.42, 8), floorWeight: 0.28 },
  ];
}

/** Bilinear percentage-closer filter; returns 1 when the point is fully occluded. */
function sampleShadow(depthMap: Float32Array, x: number, y: number, depth: number): number {
  if (x < 0 || y < 0 || x >= MAP_SIZE - 1 || y >= MAP_SIZE - 1) return 0;
  const column = x | 0,
    row = y | 0,
    u = x - column,
    v = y - row,
    index = row * MAP_SIZE + column;
  return (
    (depthMap[index] < depth ? (1 - u) * (1 - v) : 0) +
    (depthMap[index + 1] < depth ? u * (1 - v) : 0) +
    (depthMap[index + MAP_SIZE] < depth ? (1 - u) * v : 0) +
    (depthMap[index + MAP_SIZE + 1] < depth ? u * v : 0)
  );
}

/** Applies one separable 3-tap blur per entry of `tapSpacings` (texels). */
function blurFloorShadow(shadow: Float32Array, tapSpacings: number[]): void {
  for (const stride of tapSpacings.flatMap((spacing) => [
    spacing,
    spacing * FLOOR_GRID.columnCount,
  ])) {
    const source = shadow.slice();
    for (let index = stride; index < shadow.length - stride; index++) {
      shadow[index] = (source[index - stride] + 2 * source[index] + source[index + stride]) / 4;
    }
  }
}

/** Maps world space to the column, row and depth of the depth map seen from `direction`. */
function createLightMatrix(direction: Vector3): Matrix4 {
  const xAxis = new Vector3(1, 0, 0).projectOnPlane(direction).setLength(TEXELS_PER_METRE);
  const yAxis = xAxis.clone().cross(direction);
  return new Matrix4()
    .makeBasis(xAxis, yAxis, direction.clone().negate())
    .transpose()
    .setPosition(MAP_SIZE / 2, MAP_SIZE / 2, 0);
}

function transformPoints(points: Float32Array, { elements }: Matrix4, result: Float32Array): void {
  for (let axis = 0; axis < 3; axis++) {
    const x = elements[axis],
      y = elements[4 + axis],
      z = elements[8 + axis],
      offset = elements[12 + axis];
    for (let index = 0; index < points.length; index += 3)
      result[index + axis] =
        x * points[index] + y * points[index + 1] + z * points[index + 2] + offset;
  }
}

/** Adds `weight` to the floor texels that `depthMap` shadows. */
function accumulateFloorShadow(
  depthMap: Float32Array,
  lightMatrix: Matrix4,
  weight: number,
  contactShadow: Float32Array,
  diffuseShadow: Float32Array,
): void {
  const { columnCount, rowCount, width, depth } = FLOOR_GRID;
  const step = new Vector3()
    .setFromMatrixColumn(lightMatrix, 0)
    .multiplyScalar(width / columnCount);
  const start = new Vector3();
  for (let row = 0; row < rowCount; row++) {
    start
      .set((0.5 / columnCount - 0.5) * width, 0, ((row + 0.5) / rowCount - 0.5) * depth)
      .applyMatrix4(lightMatrix);
    for (let column = 0; column < columnCount; column++) {
      const x = start.x + column * step.x,
        y = start.y + column * step.y,
        z = start.z + column * step.z;
      const shadow = sampleShadow(depthMap, x, y, z);
      if (shadow === 0) continue;
      const distantShadow = sampleShadow(depthMap, x, y, z - CONTACT_DISTANCE);
      contactShadow[row * columnCount + column] += (shadow - distantShadow) * weight;
      diffuseShadow[row * columnCount + column] += shadow * weight;
    }
  }
}

/** Adds the light from `direction` to component `group` of each vertex. `probes` are in depth map space. */
function accumulateVertexLight(
  depthMap: Float32Array,
  probes: Float32Array,
  normals: Float32Array,
  { x, y, z }: Vector3,
  group: number,
  totalLight: Float32Array,
  blockedLight: Float32Array,
): void {
  for (let index = 0, entry = group; index < probes.length; index += 3, entry += 2) {
    const cosine = normals[index] * x + normals[index + 1] * y + normals[index + 2] * z;
    if (cosine <= 0) continue;
    totalLight[entry] += cosine;
    blockedLight[entry] +=
      cosine *
      sampleShadow(depthMap, probes[index], probes[index + 1], probes[index + 2] - DEPTH_BIAS);
  }
}

export function computeOcclusion(
  positions: Float32Array,
  normals: Float32Array,
  triangles: Uint32Array,
  adjacency: number[][],
  keyDirection: Vector3,
): Occlusion {
  const samples = createSampleBuffer(MAP_SIZE, MAP_SIZE);
  const probes = positions.map((value, index) => value + NORMAL_BIAS * normals[index]);
  const projected = new Float32Array(positions.length);
  const blockedLight = new Float32Array(adjacency.length * 2);
  const totalLight = new Float32Array(adjacency.length * 2).fill(0.15);
  const contactShadow = new Float32Array(FLOOR_GRID.columnCount * FLOOR_GRID.rowCount);
  const diffuseShadow = contactShadow.slice();

  createLightGroups(keyDirection).forEach(({ directions, floorWeight }, group) => {
    const floorIrradiance = directions.reduce((sum, direction) => sum + direction.y, 0);
    for (const direction of directions) {
      const lightMatrix = createLightMatrix(direction);
      transformPoints(positions, lightMatrix, projected);
      clearSampleBuffer(samples);
      rasterizeTriangles(samples, projected, triangles, 'front', 0);
      transformPoints(probes, lightMatrix, projected);
      accumulateVertexLight(
        samples.depths,
        projected,
        normals,
        direction,
        group,
        totalLight,
        blockedLight,
      );
      const weight = (floorWeight * direction.y) / floorIrradiance;
      accumulateFloorShadow(samples.depths, lightMatrix, weight, contactShadow, diffuseShadow);
    }
  });
  blurFloorShadow(contactShadow, [1]);
  blurFloorShadow(diffuseShadow, [1, 2, 3, 3]);
  const visibility = blockedLight.map((blocked, index) => 1 - blocked / totalLight[index]);
  return {
    visibility: smoothValues(visibility, adjacency, 3),
    floorShadow: diffuseShadow.map(
      (diffuse, index) => 1 - (1 - diffuse) * (1 - 0.9 * contactShadow[index]),
    ),
  };
}
