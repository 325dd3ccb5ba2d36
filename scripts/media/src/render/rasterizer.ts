/** A depth-buffered triangle rasterizer that records which triangle is visible at each sample. */
import { Matrix4, type PerspectiveCamera, Vector3 } from 'three';

import type { Size } from './image';

export const NO_TRIANGLE = -1;

export interface SampleBuffer extends Size {
  depths: Float32Array;
  triangleIds: Int32Array;
}

export function createSampleBuffer(width: number, height: number): SampleBuffer {
  const sampleCount = width * height;
  return {
    width,
    height,
    depths: new Float32Array(sampleCount),
    triangleIds: new Int32Array(sampleCount),
  };
}

export function clearSampleBuffer({ depths, triangleIds }: SampleBuffer): void {
  depths.fill(Infinity);
  triangleIds.fill(NO_TRIANGLE);
}

/** Returns, per vertex, its column and row in samples and its normalized depth. */
export function projectVertices(
  positions: Float32Array,
  camera: PerspectiveCamera,
  { width, height }: Size,
): Float32Array {
  const matrix = new Matrix4()
    .makeScale(width / 2, -height / 2, 1)
    .setPosition(width / 2 - 0.5, height / 2 - 0.5, 0)
    .multiply(camera.projectionMatrix)
    .multiply(camera.matrixWorldInverse);
  const projected = new Float32Array(positions.length);
  const point = new Vector3();
  for (let index = 0; index < positions.length; index += 3)
    point.fromArray(positions, index).applyMatrix4(matrix).toArray(projected, index);
  return projected;
}

/** `Math.min(0, first, second)` without branches, which the processor cannot predict here. */
function selectLowest(first: number, second: number): number {
  const lower = (first + second - Math.abs(first - second)) / 2;
  return (lower - Math.abs(lower)) / 2;
}

/** Draws the triangles that face `side`; each writes `firstId` plus its offset in `triangles`. */
export function rasterizeTriangles(
  { width, height, depths, triangleIds }: SampleBuffer,
  projected: Float32Array,
  triangles: Uint32Array,
  side: 'front' | 'back',
  firstId: number,
): void {
  const areaSign = side === 'front' ? -1 : 1;
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const a = triangles[offset] * 3,
      b = triangles[offset + 1] * 3,
      c = triangles[offset + 2] * 3;
    const ax = projected[a],
      ay = projected[a + 1],
      az = projected[a + 2];
    const bx = projected[b] - ax,
      by = projected[b + 1] - ay,
      bz = projected[b + 2] - az;
    const cx = projected[c] - ax,
      cy = projected[c + 1] - ay,
      cz = projected[c + 2] - az;
    const area = bx * cy - by * cx;
    if (area * areaSign <= 0) continue;
    const minY = Math.max(0, Math.ceil(ay + selectLowest(by, cy)) | 0);
    const maxY = Math.min(height - 1, (ay - selectLowest(-by, -cy)) | 0);
    if (minY > maxY) continue;
    const minX = Math.max(0, Math.ceil(ax + selectLowest(bx, cx)) | 0);
    const maxX = Math.min(width - 1, (ax - selectLowest(-bx, -cx)) | 0);
    const inverseArea = 1 / area;
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) {
        const weightB = ((x - ax) * cy - (y - ay) * cx) * inverseArea;
        const weightC = ((y - ay) * bx - (x - ax) * by) * inverseArea;
        if (weightB < 0 || weightC < 0 || weightB + weightC > 1) continue;
        const depth = az + bz * weightB + cz * weightC;
        if (depth >= depths[y * width + x]) continue;
        depths[y * width + x] = depth;
        triangleIds[y * width + x] = firstId + offset;
      }
    }
  }
}
