import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { Clip } from './clips';

/** Maps each clip id to the hash of the text that its file speaks. */
const HASHES_URL = new URL('clipTextHashes.json', import.meta.url);

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function readTextHashes(): Record<string, string> {
  return JSON.parse(readFileSync(HASHES_URL, 'utf8')) as Record<string, string>;
}

/** Returns the clips whose file is missing or speaks another text. */
export function findStaleClips(clips: Clip[]): Clip[] {
  const hashes = readTextHashes();
  return clips.filter(
    (clip) => hashes[clip.id] !== hashText(clip.text) || !existsSync(clip.filePath),
  );
}

export function saveTextHash(clip: Clip): void {
  const hashes = { ...readTextHashes(), [clip.id]: hashText(clip.text) };
  writeFileSync(HASHES_URL, `${JSON.stringify(hashes, null, 2)}\n`);
}
