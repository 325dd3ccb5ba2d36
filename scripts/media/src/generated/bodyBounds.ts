/** Maintains the app's table of where the body is in each exercise's pictures. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Box2 } from 'three';

import exercises from '../../../../src/catalog/exercises.json';
import { clamp } from '../geometry/scalar';
import { REPOSITORY_DIRECTORY } from '../output/paths';
import type { Size } from '../render/image';

const TABLE_PATH = join(REPOSITORY_DIRECTORY, 'src/catalog/bodyBounds.json');
const STEP_COUNT = 1000;

/** Fractions of the image's width and height. */
type BodyBounds = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Returns the union of `pixelBounds`, whose maxima are inclusive, rounded outward. */
export function computeBodyBounds(pixelBounds: Box2[], { width, height }: Size): BodyBounds {
  const { min, max } = pixelBounds.reduce((union, bounds) => union.union(bounds), new Box2());
  const roundFraction = (fraction: number, round: (value: number) => number): number =>
    round(clamp(fraction, 0, 1) * STEP_COUNT) / STEP_COUNT;
  return {
    left: roundFraction(min.x / width, Math.floor),
    top: roundFraction(min.y / height, Math.floor),
    right: roundFraction((max.x + 1) / width, Math.ceil),
    bottom: roundFraction((max.y + 1) / height, Math.ceil),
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
