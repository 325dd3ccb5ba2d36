/** The subdivided surface of the figure and its per-vertex shading attributes. */
import { Vector3 } from 'three';

import { type Figure, getPoint } from '../figure/figure';
import { computeGarmentDistance, computeWaistHeight } from '../figure/garments';
import { computeHairDistance } from '../figure/hair';
import { type Subdivision, buildSubdivision, subdivideValues } from '../geometry/subdivision';
import { computeNormals, triangulateQuads } from '../geometry/topology';

export interface Surface {
  subdivision: Subdivision;
  triangles: Uint32Array;
  bindPositions: Float32Array;
  parts: Float32Array;
  lipMask: Float32Array;
  garmentDistances: Float32Array;
  waistHeights: Float32Array;
  hairDistances: Float32Array;
}
export interface PosedSurface {
  positions: Float32Array;
  normals: Float32Array;
  /** Per vertex: ambient visibility and key light visibility. */
  visibility: Float32Array;
}

/** The attributes at one point of the surface. One instance is reused for every pixel. */
export class Fragment {
  readonly bindPosition = new Vector3();
  readonly normal = new Vector3();
  part = 0;
  lipMask = 0;
  garmentDistance = 0;
  waistHeight = 0;
  hairDistance = 0;
  height = 0;
  ambientVisibility = 0;
  keyVisibility = 0;

  private a = 0;
  private b = 0;
  private c = 0;
  private weightB = 0;
  private weightC = 0;

  /** Moves to sample (`x`, `y`) of the triangle at `offset` in `surface.triangles`. */
  moveTo(
    surface: Surface,
    posed: PosedSurface,
    projected: Float32Array,
    offset: number,
    x: number,
    y: number,
  ): void {
    this.a = surface.triangles[offset];
    this.b = surface.triangles[offset + 1];
    this.c = surface.triangles[offset + 2];
    const ax = projected[this.a * 3],
      ay = projected[this.a * 3 + 1];
    const bx = projected[this.b * 3] - ax,
      by = projected[this.b * 3 + 1] - ay;
    const cx = projected[this.c * 3] - ax,
      cy = projected[this.c * 3 + 1] - ay;
    const area = bx * cy - by * cx;
    this.weightB = ((x - ax) * cy - (y - ay) * cx) / area;
    this.weightC = ((y - ay) * bx - (x - ax) * by) / area;

    this.interpolateVector(surface.bindPositions, this.bindPosition);
    this.interpolateVector(posed.normals, this.normal).normalize();
    this.part = Math.round(surface.parts[this.a]);
    this.lipMask = this.interpolate(surface.lipMask, 1, 0);
    this.garmentDistance = this.interpolate(surface.garmentDistances, 1, 0);
    this.waistHeight = this.interpolate(surface.waistHeights, 1, 0);
    this.hairDistance = this.interpolate(surface.hairDistances, 1, 0);
    this.height = this.interpolate(posed.positions, 3, 1);
    this.ambientVisibility = this.interpolate(posed.visibility, 2, 0);
    this.keyVisibility = this.interpolate(posed.visibility, 2, 1);
  }

  private interpolate(values: Float32Array, stride: number, component: number): number {
    const base = values[this.a * stride + component];
    return (
      base +
      this.weightB * (values[this.b * stride + component] - base) +
      this.weightC * (values[this.c * stride + component] - base)
    );
  }

  private interpolateVector(values: Float32Array, result: Vector3): Vector3 {
    return result.set(
      this.interpolate(values, 3, 0),
      this.interpolate(values, 3, 1),
      this.interpolate(values, 3, 2),
    );
  }
}

export function buildSurface(figure: Figure): Surface {
  const { landmarks } = figure;
  const subdivision = buildSubdivision(figure.quads, figure.parts.length);
  const bindPositions = subdivideValues(subdivision, figure.positions, 3);
  const [parts, lipMask, earMask] = [figure.parts, figure.lipMask, figure.earMask].map((values) =>
    subdivideValues(subdivision, values, 1),
  );
  const points = Array.from(parts, (_, vertex) => getPoint(bindPositions, vertex));
  return {
    subdivision,
    triangles: triangulateQuads(subdivision.quads),
    bindPositions,
    parts,
    lipMask,
    garmentDistances: Float32Array.from(points, (point) =>
      computeGarmentDistance(point, landmarks),
    ),
    waistHeights: Float32Array.from(points, (point) => computeWaistHeight(point, landmarks)),
    hairDistances: Float32Array.from(points, (point, vertex) =>
      computeHairDistance(point, earMask[vertex], landmarks),
    ),
  };
}

export function poseSurface(
  { subdivision }: Surface,
  controlPositions: Float32Array,
  controlVisibility: Float32Array,
): PosedSurface {
  const positions = subdivideValues(subdivision, controlPositions, 3);
  return {
    positions,
    normals: computeNormals(positions, subdivision.quads),
    visibility: subdivideValues(subdivision, controlVisibility, 2),
  };
}
