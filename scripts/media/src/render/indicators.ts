/** The arrows and markers that make a small movement visible. */
import { CatmullRomCurve3, type PerspectiveCamera, Vector2, Vector3 } from 'three';

import type { Size } from './image';
import { type Stroke, createArrowStrokes, createRingStroke } from './shapes';
import { smoothstep } from '../geometry/scalar';
import type { ChannelValues } from '../motion/channels';
import { computeTransforms } from '../motion/kinematics';
import type { Arrow, Landmark, Marker, Offset } from '../motion/motion';
import type { Rig } from '../motion/rig';

/** Fractions of the time for which an indicator is visible. */
const FADE_FRACTION = 0.12;
const GROWTH_FRACTION = 0.6;

/** An arrow appears with this fraction of its length; a marker contracts from this multiple of its radius. */
const INITIAL_ARROW_LENGTH = 0.4;
const INITIAL_MARKER_SCALE = 1.25;
const ARROW_POINT_COUNT = 40;

interface Viewport extends Size {
  camera: PerspectiveCamera;
}

export function locateLandmark(
  { regions, skeleton }: Rig,
  values: ChannelValues,
  landmark: Landmark,
  offset: Offset = [0, 0, 0],
): Vector3 {
  const { boneIndex } = regions.find(({ name }) => name === landmark)!;
  const { position } = computeTransforms(skeleton, values)[boneIndex];
  return position.addScaledVector(new Vector3(...offset), 0.01);
}

export function createArrowCurve(
  rig: Rig,
  values: ChannelValues,
  { at, path }: Arrow,
): CatmullRomCurve3 {
  return new CatmullRomCurve3(path.map((offset) => locateLandmark(rig, values, at, offset)));
}

/** Both results run from 0 to 1; `opacity` is 0 outside `during`. */
export function computeAppearance(
  { during: [start, end] }: Arrow | Marker,
  time: number,
): { opacity: number; growth: number } {
  const progress = (time - start) / (end - start);
  return {
    opacity: smoothstep(0, FADE_FRACTION, Math.min(progress, 1 - progress)),
    growth: smoothstep(0, GROWTH_FRACTION, progress),
  };
}

function projectToPixels(point: Vector3, { camera, width, height }: Viewport): Vector2 {
  const { x, y } = point.clone().project(camera);
  return new Vector2(((1 + x) * width) / 2, ((1 - y) * height) / 2);
}

export function traceArrow(curve: CatmullRomCurve3, growth: number, viewport: Viewport): Stroke[] {
  const length = INITIAL_ARROW_LENGTH + (1 - INITIAL_ARROW_LENGTH) * growth;
  const shaft = Array.from({ length: ARROW_POINT_COUNT }, (_, index) =>
    projectToPixels(curve.getPointAt((length * index) / (ARROW_POINT_COUNT - 1)), viewport),
  );
  return createArrowStrokes(shaft, viewport.width);
}

export function traceMarker(
  center: Vector3,
  { radius }: Marker,
  growth: number,
  viewport: Viewport,
): Stroke[] {
  const scale = INITIAL_MARKER_SCALE + (1 - INITIAL_MARKER_SCALE) * growth;
  const right = new Vector3().setFromMatrixColumn(viewport.camera.matrixWorld, 0);
  const edge = center.clone().addScaledVector(right, (scale * radius) / 100);
  const pixelCenter = projectToPixels(center, viewport);
  return [createRingStroke(pixelCenter, projectToPixels(edge, viewport).distanceTo(pixelCenter))];
}
