/** Places a motion on the mat, frames the camera and renders poses. */
import { Box3, Vector3 } from 'three';

import { drawFigure } from './drawFigure';
import { createFloorLayer, drawFloor } from './floor';
import { frameCamera } from './framing';
import type { Image, Size } from './image';
import { createLighting } from './lighting';
import { computeOcclusion } from './occlusion';
import { createSampleBuffer } from './rasterizer';
import { type Surface, poseSurface } from './surface';
import { computeNormals, triangulateQuads } from '../geometry/topology';
import type { ChannelValues } from '../motion/channels';
import { createDeformer } from '../motion/deformation';
import type { Camera } from '../motion/motion';
import type { Rig } from '../motion/rig';
import { poseFigure } from '../motion/skinning';
import type { Timeline } from '../motion/timeline';

/** Every vertex with this stride is enough to bound the figure. */
const BOUNDS_VERTEX_STRIDE = 7;
/** Metres. Only the body below this height is centred across the mat, so raised limbs do not displace it. */
const SUPPORT_HEIGHT = 0.06;

type PoseRenderer = (values: ChannelValues) => Image;

function samplePositions(rig: Rig, values: ChannelValues): Vector3[] {
  const { skinVertex } = poseFigure(rig, values);
  return Array.from({ length: rig.figure.parts.length / BOUNDS_VERTEX_STRIDE }, (_, index) => {
    const position = new Vector3();
    skinVertex(index * BOUNDS_VERTEX_STRIDE, position);
    return position;
  });
}

function computeMatOffset(points: Vector3[]): Vector3 {
  const center = new Box3().setFromPoints(points).getCenter(new Vector3());
  const support = new Box3().setFromPoints(points.filter(({ y }) => y < SUPPORT_HEIGHT));
  return new Vector3(-center.x, 0, -support.getCenter(new Vector3()).z);
}

export function createShot(
  rig: Rig,
  surface: Surface,
  timeline: Timeline,
  angle: Camera,
  size: Size,
): PoseRenderer {
  const { figure, adjacency } = rig;
  const points = timeline.approximatePoses.flatMap((values) => samplePositions(rig, values));
  const matOffset = computeMatOffset(points);
  for (const point of points) point.add(matOffset);
  const camera = frameCamera(angle, points, size.width / size.height);
  const lighting = createLighting(camera, angle.azimuth);
  const view = { camera, lighting, samples: createSampleBuffer(size.width * 2, size.height * 2) };
  const floor = createFloorLayer(camera, size);
  const deformMesh = createDeformer(rig);
  const triangles = triangulateQuads(figure.quads);

  return (values) => {
    // The first three channels are the root position in centimetres.
    const positions = deformMesh(
      values.map((value, channel) =>
        channel < 3 ? value + 100 * matOffset.getComponent(channel) : value,
      ),
    );
    const normals = computeNormals(positions, figure.quads);
    const occlusion = computeOcclusion(positions, normals, triangles, adjacency, lighting.key);
    const image = { ...size, pixels: drawFloor(floor, occlusion.floorShadow) };
    drawFigure(
      image,
      view,
      surface,
      poseSurface(surface, positions, occlusion.visibility),
      figure.landmarks,
    );
    return image;
  };
}
