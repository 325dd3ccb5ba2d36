/** Flat shapes with an outline, drawn over the image of each theme. Lengths are pixels. */
import { Box2, type Color, Vector2 } from 'three';

import type { Image } from './image';
import { PALETTES, encodeSrgb } from './palette';
import { clamp } from '../geometry/scalar';

/** Fractions of the image's width. */
const STROKE_WIDTH = 0.014;
const OUTLINE_WIDTH = 0.0035;
const ARROWHEAD_LENGTH = 0.03;

const ARROWHEAD_RADIANS = 0.72;
const RING_SEGMENT_COUNT = 64;

/** A polyline. */
export type Stroke = Vector2[];

export function createArrowStrokes(shaft: Stroke, imageWidth: number): Stroke[] {
  const tip = shaft.at(-1)!;
  const length = ARROWHEAD_LENGTH * imageWidth;
  const base = shaft.findLast((point) => point.distanceTo(tip) > 0.7 * length) ?? shaft[0];
  const barb = base.clone().sub(tip).setLength(length).add(tip);
  const [left, right] = [-1, 1].map((sign) =>
    barb.clone().rotateAround(tip, sign * ARROWHEAD_RADIANS),
  );
  return [shaft, [left, tip, right]];
}

export function createRingStroke(center: Vector2, radius: number): Stroke {
  return Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    new Vector2(center.x + radius, center.y).rotateAround(
      center,
      (2 * Math.PI * index) / RING_SEGMENT_COUNT,
    ),
  );
}

function measureSegmentDistance(x: number, y: number, start: Vector2, end: Vector2): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const along = clamp(((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(x - start.x - along * dx, y - start.y - along * dy);
}

/** Returns, by pixel index, the distance to `strokes` of each pixel within about `reach` of them. */
function measureDistances(
  strokes: Stroke[],
  reach: number,
  { width, height }: Image,
): Map<number, number> {
  const imageBounds = new Box2(new Vector2(), new Vector2(width - 1, height - 1));
  const segments = strokes.flatMap((stroke) =>
    stroke.slice(1).map((end, index) => [stroke[index], end]),
  );
  const distances = new Map<number, number>();
  for (const [start, end] of segments) {
    const { min, max } = new Box2()
      .setFromPoints([start, end])
      .expandByScalar(reach)
      .intersect(imageBounds);
    for (let y = Math.ceil(min.y); y <= max.y; y++) {
      for (let x = Math.ceil(min.x); x <= max.x; x++) {
        const distance = measureSegmentDistance(x, y, start, end);
        if (distance < (distances.get(y * width + x) ?? reach))
          distances.set(y * width + x, distance);
      }
    }
  }
  return distances;
}

function blendPixel({ pixels }: Image, pixel: number, color: Color, opacity: number): void {
  color.toArray().forEach((linear, component) => {
    const index = pixel * 3 + component;
    pixels[index] = Math.round(pixels[index] + opacity * (encodeSrgb(linear) - pixels[index]));
  });
}

/** Returns the bounds of the drawn pixels. */
export function drawStrokes(images: Image[], strokes: Stroke[], opacity: number): Box2 {
  const { width } = images[0];
  // The half pixel is the antialiased edge.
  const fillReach = (STROKE_WIDTH * width) / 2 + 0.5;
  const outlineReach = fillReach + OUTLINE_WIDTH * width;
  for (const [pixel, distance] of measureDistances(strokes, outlineReach, images[0])) {
    const fillCoverage = clamp(fillReach - distance, 0, 1);
    const coverage = clamp(outlineReach - distance, 0, 1);
    PALETTES.forEach(({ INDICATOR, INDICATOR_OUTLINE }, theme) => {
      const color = INDICATOR_OUTLINE.clone().lerp(INDICATOR, fillCoverage);
      blendPixel(images[theme], pixel, color, coverage * opacity);
    });
  }
  return new Box2().setFromPoints(strokes.flat()).expandByScalar(outlineReach);
}
