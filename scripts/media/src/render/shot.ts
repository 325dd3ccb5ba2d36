/** Places a loop on the mat, frames the camera and renders the frames with their indicators. */
import { Box3, Vector3 } from 'three';

import { frameCamera } from './framing';
import type { Size } from './image';
import {
  computeAppearance,
  createArrowCurve,
  locateLandmark,
  traceArrow,
  traceMarker,
} from './indicators';
import { createMat } from './mat';
import { type Frame, type Model, createPoseRenderer } from './poseRenderer';
import { type Stroke, drawStrokes } from './shapes';
import type { ChannelValues } from '../motion/channels';
import type { Loop } from '../motion/motion';
import type { Rig } from '../motion/rig';
import { poseFigure } from '../motion/skinning';
import type { SolvedPose, Timeline } from '../motion/timeline';

/** Every vertex with this stride is enough to bound the figure. */
const BOUNDS_VERTEX_STRIDE = 7;
/** Metres. Only the body below this height is centred across the mat, so raised limbs do not displace it. */
const SUPPORT_HEIGHT = 0.06;
/** Metres that the image keeps around an arrow's path, for its stroke and head. */
const ARROW_MARGIN = 0.03;

interface Overlay {
  strokes: Stroke[];
  opacity: number;
}

function samplePositions(rig: Rig, values: ChannelValues): Vector3[] {
  const { skinVertex } = poseFigure(rig, values);
  return Array.from({ length: rig.figure.parts.length / BOUNDS_VERTEX_STRIDE }, (_, index) => {
    const position = new Vector3();
    skinVertex(index * BOUNDS_VERTEX_STRIDE, position);
    return position;
  });
}

function measureSupport(points: Vector3[]): Box3 {
  return new Box3().setFromPoints(points.filter(({ y }) => y < SUPPORT_HEIGHT));
}

function computeMatOffset(points: Vector3[]): Vector3 {
  const center = new Box3().setFromPoints(points).getCenter(new Vector3());
  return new Vector3(-center.x, 0, -measureSupport(points).getCenter(new Vector3()).z);
}

/** The first three channels are the root position in centimetres. */
function translatePose(values: ChannelValues, offset: Vector3): ChannelValues {
  return values.map((value, channel) =>
    channel < 3 ? value + 100 * offset.getComponent(channel) : value,
  );
}

function addMargin(point: Vector3): Vector3[] {
  return [point.clone().addScalar(ARROW_MARGIN), point.clone().addScalar(-ARROW_MARGIN)];
}

/** Leaves `frame` unchanged, because other frames with the same pose share it. */
function addOverlays(frame: Frame, overlays: Overlay[]): Frame {
  const visibleOverlays = overlays.filter(({ opacity }) => opacity > 0);
  if (visibleOverlays.length === 0) return frame;
  const images = frame.images.map((image) => ({ ...image, pixels: image.pixels.slice() }));
  const bounds = frame.bounds.clone();
  for (const { strokes, opacity } of visibleOverlays)
    bounds.union(drawStrokes(images, strokes, opacity));
  return { images, bounds };
}

/** Returns the function that renders a frame of `loop`. It renders each distinct pose once. */
export function createShot(
  model: Model,
  loop: Loop,
  timeline: Timeline,
  size: Size,
): (frameIndex: number) => Frame {
  const { rig } = model;
  const points = timeline.approximatePoses.flatMap((values) => samplePositions(rig, values));
  const matOffset = computeMatOffset(points);
  for (const point of points) point.add(matOffset);
  const firstPose = translatePose(timeline.keyframes[0].values, matOffset);
  const curves = loop.arrows.map((arrow) => createArrowCurve(rig, firstPose, arrow));
  const { closeUp, azimuth } = loop.camera;
  const mat = createMat(azimuth, measureSupport(points));
  const subject = {
    mat,
    points: points.concat(curves.flatMap((curve) => curve.getPoints().flatMap(addMargin))),
    closeUp: closeUp && {
      center: locateLandmark(rig, firstPose, closeUp.at),
      width: closeUp.width / 100,
    },
  };
  const viewport = { ...size, camera: frameCamera(loop.camera, subject, size.width / size.height) };
  const renderPose = createPoseRenderer(model, viewport.camera, mat, azimuth, size);
  const frameByPose = new Map<SolvedPose, Frame>();

  return (frameIndex) => {
    const pose = timeline.solveFrame(frameIndex);
    const values = translatePose(pose.values, matOffset);
    const time = frameIndex / timeline.frameCount;
    const arrows = loop.arrows.map((arrow, index) => {
      const { opacity, growth } = computeAppearance(arrow, time);
      return { opacity, strokes: traceArrow(curves[index], growth, viewport) };
    });
    const markers = loop.markers.map((marker) => {
      const { opacity, growth } = computeAppearance(marker, time);
      const center = locateLandmark(rig, values, marker.at, marker.offset);
      return { opacity, strokes: traceMarker(center, marker, growth, viewport) };
    });
    if (!frameByPose.has(pose)) frameByPose.set(pose, renderPose(values));
    return addOverlays(frameByPose.get(pose)!, [...markers, ...arrows]);
  };
}
