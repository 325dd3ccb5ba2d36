import { join } from 'node:path';

export const SOURCE_DIRECTORY = join(import.meta.dirname, '..');
export const PACKAGE_DIRECTORY = join(SOURCE_DIRECTORY, '..');
const REPOSITORY_DIRECTORY = join(PACKAGE_DIRECTORY, '../..');

export function getOutputPaths(id: string): Record<'video' | 'still' | 'hash', string> {
  return {
    video: join(REPOSITORY_DIRECTORY, 'server/media', `${id}.mp4`),
    still: join(REPOSITORY_DIRECTORY, 'assets/stills', `${id}.webp`),
    hash: join(PACKAGE_DIRECTORY, 'hashes', `${id}.sha256`),
  };
}
