import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import bodyBounds from '@/catalog/bodyBounds.json';
import { catalog } from '@/catalog/catalog';
import { stillAssets } from '@/catalog/stillAssets';

const STILLS_DIRECTORY = join(__dirname, '../../../assets/stills');
const MAX_TOTAL_BYTES = 2_200_000;

const ids = catalog.exercises.map(({ id }) => id);
const fileNames = ids.flatMap((id) => [`${id}.avif`, `${id}.dark.avif`]);

function readStill(fileName) {
  return readFileSync(join(STILLS_DIRECTORY, fileName));
}

test('the directory holds a light and a dark still of each exercise, and nothing else', () => {
  expect(readdirSync(STILLS_DIRECTORY).sort()).toEqual([...fileNames].sort());
});

test.each(fileNames)('%s is an AVIF file', (fileName) => {
  expect(readStill(fileName).toString('ascii', 4, 12)).toBe('ftypavif');
});

test('all stills together are at most 2.2 MB', () => {
  const totalBytes = fileNames.reduce((sum, fileName) => sum + readStill(fileName).length, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

test.each(['light', 'dark'])('the %s asset map lists every exercise', (themeName) => {
  expect(Object.keys(stillAssets[themeName]).sort()).toEqual([...ids].sort());
});

test.each(ids)('the body of %s lies inside its scene, clear of the top and bottom', (id) => {
  const { sceneTop, top, bottom, sceneBottom } = bodyBounds[id];
  const rows = [0.001, sceneTop, top, bottom, sceneBottom, 0.999];
  expect(rows).toEqual([...rows].sort((first, second) => first - second));
});
