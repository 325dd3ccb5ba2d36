import { type Skeleton, createSkeleton } from './kinematics';
import { type Region, buildRegions } from './regions';
import type { Figure } from '../figure/figure';
import { buildAdjacency, computeNormals } from '../geometry/topology';

/** The figure with everything that is derived from its bind pose. */
export interface Rig {
  figure: Figure;
  skeleton: Skeleton;
  regions: Region[];
  adjacency: number[][];
  bindNormals: Float32Array;
}

export function createRig(figure: Figure): Rig {
  return {
    figure,
    skeleton: createSkeleton(figure.bones),
    regions: buildRegions(figure),
    adjacency: buildAdjacency(figure.quads, figure.parts.length),
    bindNormals: computeNormals(Float32Array.from(figure.positions), figure.quads),
  };
}
