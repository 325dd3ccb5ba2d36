/** Renders a pose in every theme from one mesh, one occlusion pass and one rasterization. */
import type { Box2, PerspectiveCamera } from 'three';

import { drawFigure } from './drawFigure';
import { createFloorLayer, drawFloor } from './floor';
import type { Image, Size } from './image';
import { createLighting } from './lighting';
import type { Mat } from './mat';
import { computeOcclusion } from './occlusion';
import { PALETTES } from './palette';
import { createSampleBuffer } from './rasterizer';
import { type Surface, poseSurface } from './surface';
import { computeNormals, triangulateQuads } from '../geometry/topology';
import type { ChannelValues } from '../motion/channels';
import { createDeformer } from '../motion/deformation';
import type { Rig } from '../motion/rig';

export interface Model {
  rig: Rig;
  surface: Surface;
}

export interface Frame {
  /** One per theme. */
  images: Image[];
  /** The pixels that the body and its indicators cover. */
  bounds: Box2;
}

export function createPoseRenderer(
  { rig, surface }: Model,
  camera: PerspectiveCamera,
  mat: Mat,
  azimuth: number,
  size: Size,
): (values: ChannelValues) => Frame {
  const { figure, adjacency } = rig;
  const lighting = createLighting(camera, azimuth);
  const view = { camera, lighting, samples: createSampleBuffer(size.width * 2, size.height * 2) };
  const floors = PALETTES.map((palette) => createFloorLayer(camera, mat, size, palette));
  const deformMesh = createDeformer(rig);
  const triangles = triangulateQuads(figure.quads);

  return (values) => {
    const positions = deformMesh(values);
    const normals = computeNormals(positions, figure.quads);
    const occlusion = computeOcclusion(positions, normals, triangles, adjacency, lighting.key);
    const images = floors.map((floor) => ({
      ...size,
      pixels: drawFloor(floor, occlusion.floorShadow),
    }));
    const posed = poseSurface(surface, positions, occlusion.visibility);
    return { images, bounds: drawFigure(images, view, surface, posed, figure.landmarks) };
  };
}
