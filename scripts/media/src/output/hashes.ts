/** Content hashes that tell which outputs are out of date. */
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { SOURCE_DIRECTORY } from './paths';
import type { Loop } from '../motion/motion';

/** Hashes the source files, tests excluded, of `directories` under src/. */
export function hashSources(directories: string[]): string {
  const hash = createHash('sha256');
  for (const directory of directories) {
    for (const fileName of readdirSync(join(SOURCE_DIRECTORY, directory)).sort()) {
      if (!fileName.endsWith('.test.ts'))
        hash.update(readFileSync(join(SOURCE_DIRECTORY, directory, fileName)));
    }
  }
  return hash.digest('hex');
}

/** Hashes everything that the media of `motion` depend on: its definition and the renderer. */
export function hashMotionInputs(motion: Loop): string {
  return createHash('sha256')
    .update(hashSources(['figure', 'geometry', 'motion', 'output', 'render']))
    .update(JSON.stringify(motion))
    .digest('hex');
}
