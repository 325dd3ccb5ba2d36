/** Writes the files through which the app knows the clips. */
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readFrameCount } from './audio';
import { BUNDLED_DIRECTORY, clips, DOWNLOADED_DIRECTORY, type Clip } from './clips';
import { COACH_VOICES } from '../../../../src/types/coach';
import { writeAssetMap } from '../generated/assetMap';
import { REPOSITORY_DIRECTORY } from '../output/paths';

const CATALOG_DIRECTORY = join(REPOSITORY_DIRECTORY, 'src/catalog');

const bundledClips = clips.filter(({ kind }) => kind === 'bundled');
const downloadedClips = clips.filter(({ kind }) => kind !== 'bundled');

/** Returns a JSON object with one line a clip id: its frame count in each voice. */
function formatFrameCounts(selectedClips: Clip[]): string {
  const frameCounts = new Map<string, number[]>();
  for (const { id, filePath } of selectedClips) {
    frameCounts.set(id, [...(frameCounts.get(id) ?? []), readFrameCount(filePath)]);
  }
  const lines = [...frameCounts].map(([id, counts]) => `    "${id}": [${counts.join(', ')}]`);
  return `{\n${lines.sort().join(',\n')}\n  }`;
}

export function writeCatalogFiles(): void {
  writeFileSync(
    join(CATALOG_DIRECTORY, 'coaching/clips.json'),
    `{\n  "bundled": ${formatFrameCounts(bundledClips)},\n  "downloaded": ${formatFrameCounts(downloadedClips)}\n}\n`,
  );
  writeAssetMap(join(CATALOG_DIRECTORY, 'clipAssets.ts'), {
    scriptName: 'voice',
    declaration: `/** The Metro asset id of each bundled clip, by voice and clip id. */\nexport const clipAssets: Record<'${COACH_VOICES.join("' | '")}', Record<string, number>>`,
    assets: Object.fromEntries(
      COACH_VOICES.map((voice) => [
        voice,
        Object.fromEntries(
          bundledClips
            .filter((clip) => clip.voice === voice)
            .map(({ id, key }) => [id, `voice/${key}`]),
        ),
      ]),
    ),
  });
}

/** Returns the paths of the MP3 files that no text refers to. */
export function listUnusedFiles(): string[] {
  const usedPaths = new Set(clips.map(({ filePath }) => filePath));
  return [BUNDLED_DIRECTORY, DOWNLOADED_DIRECTORY]
    .flatMap((directory) => readdirSync(directory).map((fileName) => join(directory, fileName)))
    .filter((filePath) => filePath.endsWith('.mp3') && !usedPaths.has(filePath));
}

export function removeUnusedFiles(): void {
  for (const filePath of listUnusedFiles()) rmSync(filePath);
}
