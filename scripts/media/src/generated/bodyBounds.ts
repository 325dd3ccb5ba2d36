/** Maintains the app's table of where the body is in each exercise's pictures. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Box2 } from 'three';

import exercises from '../../../../src/catalog/exercises.json';
import { clamp } from '../geometry/scalar';
import { REPOSITORY_DIRECTORY } from '../output/paths';
import type { Image } from '../render/image';
import type { Frame } from '../render/poseRenderer';

const TABLE_PATH = join(REPOSITORY_DIRECTORY, 'src/catalog/bodyBounds.json');
const STEP_COUNT = 1000;
/** In 8-bit levels. */
const BACKGROUND_TOLERANCE = 2;

/** Fractions of the image's width and height. The scene is the body, the mat and its shadow. */
type BodyBounds = Record<'left' | 'top' | 'right' | 'bottom' | 'sceneTop' | 'sceneBottom', number>;

function roundDown(fraction: number): number {
  return Math.floor(clamp(fraction, 0, 1) * STEP_COUNT) / STEP_COUNT;
}

function roundUp(fraction: number): number {
  return Math.ceil(clamp(fraction, 0, 1) * STEP_COUNT) / STEP_COUNT;
}

/** Returns the first and last rows that visibly differ from the background, which the first pixel has. */
function findSceneRows({ pixels, width }: Image): { firstRow: number; lastRow: number } {
  const isScene = (value: number, index: number): boolean =>
    Math.abs(value - pixels[index % 3]) > BACKGROUND_TOLERANCE;
  return {
    firstRow: Math.floor(pixels.findIndex(isScene) / 3 / width),
    lastRow: Math.floor(pixels.findLastIndex(isScene) / 3 / width),
  };
}

/** Returns the bounds over all `frames`, rounded outward. */
export function computeBodyBounds(frames: Frame[]): BodyBounds {
  const [image] = frames[0].images;
  const { width, height } = image;
  const { min, max } = frames.reduce((union, { bounds }) => union.union(bounds), new Box2());
  const { firstRow, lastRow } = findSceneRows(image);
  return {
    left: roundDown(min.x / width),
    top: roundDown(min.y / height),
    right: roundUp((max.x + 1) / width),
    bottom: roundUp((max.y + 1) / height),
    sceneTop: roundDown(Math.min(min.y, firstRow) / height),
    sceneBottom: roundUp((Math.max(max.y, lastRow) + 1) / height),
  };
}

/** Replaces the entry of `exerciseId` and keeps the other exercises' entries, in catalogue order. */
export function writeBodyBounds(exerciseId: string, bounds: BodyBounds): void {
  const table = { ...JSON.parse(readFileSync(TABLE_PATH, 'utf8')), [exerciseId]: bounds };
  const lines = exercises
    .filter(({ id }) => id in table)
    .map(({ id }) => `  "${id}": ${JSON.stringify(table[id])}`);
  writeFileSync(TABLE_PATH, `{\n${lines.join(',\n')}\n}\n`);
}
