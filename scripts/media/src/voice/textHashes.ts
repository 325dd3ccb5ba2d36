import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { clips, type Clip } from './clips';

/** Maps each clip's key to the hash of the text that its file speaks. */
const HASHES_URL = new URL('clipTextHashes.json', import.meta.url);

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function readTextHashes(): Record<string, string> {
  return JSON.parse(readFileSync(HASHES_URL, 'utf8')) as Record<string, string>;
}

/** Returns the clips whose file is missing or speaks another text. */
export function findStaleClips(candidates: Clip[]): Clip[] {
  const hashes = readTextHashes();
  return candidates.filter(
    (clip) => hashes[clip.key] !== hashText(clip.text) || !existsSync(clip.filePath),
  );
}

/** Records the texts of `writtenClips`, and drops the entries of clips that no longer exist. */
export function saveTextHashes(writtenClips: Clip[]): void {
  const hashes = readTextHashes();
  for (const { key, text } of writtenClips) hashes[key] = hashText(text);
  const keys = clips.map(({ key }) => key).sort();
  writeFileSync(HASHES_URL, `${JSON.stringify(hashes, keys, 2)}\n`);
}
