/** The height of body regions above the mat. */
import { Vector3 } from 'three';

import type { Region } from './regions';
import type { VertexSkinner } from './skinning';

const SOFT_MINIMUM_WIDTH = 0.0015;
const SAMPLE_COUNT = 8;

function computeHeights(vertices: number[], skinVertex: VertexSkinner): number[] {
  const position = new Vector3();
  return vertices.map((vertex) => {
    skinVertex(vertex, position);
    return position.y;
  });
}

export function selectLowestVertices({ vertices }: Region, skinVertex: VertexSkinner): number[] {
  const heights = computeHeights(vertices, skinVertex);
  return [...heights.keys()]
    .sort((a, b) => heights[a] - heights[b])
    .slice(0, SAMPLE_COUNT)
    .map((index) => vertices[index]);
}

/** Metres of `region` above its resting level, as a soft minimum over `samples`; negative when it penetrates the mat. */
export function computeClearance(
  region: Region,
  skinVertex: VertexSkinner,
  samples = selectLowestVertices(region, skinVertex),
): number {
  const heights = computeHeights(samples, skinVertex);
  const minimum = Math.min(...heights);
  const sum = heights.reduce(
    (total, height) => total + Math.exp((minimum - height) / SOFT_MINIMUM_WIDTH),
    0,
  );
  return minimum - SOFT_MINIMUM_WIDTH * Math.log(sum / heights.length) + region.compression;
}
