import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { buildFigure } from '../figure/buildFigure';
import type { Figure } from '../figure/figure';
import { createRig } from '../motion/rig';
import { hashSources } from '../output/hashes';
import { PACKAGE_DIRECTORY } from '../output/paths';
import type { Model } from '../render/poseRenderer';
import { type Surface, buildSurface } from '../render/surface';

/** Builds the figure once per version of its source; the cache is under node_modules, so never committed. */
export function loadModel(): Model {
  const sourceHash = hashSources(['figure', 'geometry', 'render']);
  const cachePath = join(PACKAGE_DIRECTORY, 'node_modules/.cache/figure', sourceHash);
  if (!existsSync(cachePath)) {
    const figure = buildFigure();
    mkdirSync(dirname(cachePath), { recursive: true });
    // The rename is atomic, so concurrent commands never read a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(temporaryPath, serialize({ figure, surface: buildSurface(figure) }));
    renameSync(temporaryPath, cachePath);
  }
  const { figure, surface }: { figure: Figure; surface: Surface } = deserialize(
    readFileSync(cachePath),
  );
  return { rig: createRig(figure), surface };
}
