// Usage: npm run voice [-- <clip id>...]
//        npm run voice -- <clip id> --recording <audio file>
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';

import { readDurationSeconds, writeClipFile } from './audio';
import { clips, getClip, slots, type Clip } from './clips';
import { synthesizeSpeech } from './festival';
import { findSlotOverruns } from './slots';
import { findStaleClips, saveTextHash } from './textHashes';

function saveClip(clip: Clip, sourcePath: string): void {
  mkdirSync(dirname(clip.filePath), { recursive: true });
  writeClipFile(sourcePath, clip.filePath);
  saveTextHash(clip);
  console.log(`${clip.id}: ${readDurationSeconds(clip.filePath).toFixed(2)} s`);
}

function synthesizeClips(selectedClips: Clip[]): void {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'matwell-voice-'));
  try {
    for (const clip of selectedClips) {
      const speechPath = join(temporaryDirectory, `${clip.id}.wav`);
      synthesizeSpeech(clip.text, speechPath);
      saveClip(clip, speechPath);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function checkSlots(): void {
  const overruns = findSlotOverruns(slots, (clipId) =>
    readDurationSeconds(getClip(clipId).filePath),
  );
  if (overruns.length > 0) {
    console.error(overruns.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`All ${clips.length} clips fit their slots.`);
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { recording: { type: 'string' } },
});
const namedClips = positionals.map(getClip);

if (values.recording === undefined) {
  synthesizeClips(namedClips.length > 0 ? namedClips : findStaleClips(clips));
} else if (namedClips.length === 1) {
  saveClip(namedClips[0], values.recording);
} else {
  throw new Error(`--recording requires exactly 1 clip id, received ${namedClips.length}`);
}
checkSlots();
