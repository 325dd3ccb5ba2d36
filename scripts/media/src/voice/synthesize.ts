// Usage: npm run voice [-- <clip key>...]
//        npm run voice -- <clip key> --recording <audio file>
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { writeSpeechClip, writeToneClip } from './audio';
import { removeUnusedFiles, writeCatalogFiles } from './catalogFiles';
import { clips, getClip, type Clip } from './clips';
import { synthesizeWithFestival, type SpeechJob } from './festival';
import { synthesizeWithRhVoice } from './rhVoice';
import { findStaleClips, saveTextHashes } from './textHashes';
import { TONE_CLIP_ID } from '../../../../src/engines/script/mediaKeys';
import { COACH_VOICES, type CoachVoice } from '../../../../src/types/coach';

const SYNTHESIZERS: Record<CoachVoice, (jobs: SpeechJob[]) => void> = {
  female: synthesizeWithFestival,
  male: synthesizeWithRhVoice,
};

function synthesizeSpeech(voice: CoachVoice, speechClips: Clip[]): void {
  const directory = mkdtempSync(join(tmpdir(), 'matwell-voice-'));
  try {
    const jobs = speechClips.map(({ text }, index) => ({
      // Festival reads bytes, so a typographic apostrophe would be spelled out.
      text: text.replaceAll('’', "'"),
      outputPath: join(directory, `${index}.wav`),
    }));
    SYNTHESIZERS[voice](jobs);
    jobs.forEach(({ outputPath }, index) =>
      writeSpeechClip(outputPath, speechClips[index].filePath),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function synthesizeClips(selectedClips: Clip[]): void {
  for (const { id, filePath } of selectedClips) {
    if (id === TONE_CLIP_ID) writeToneClip(filePath);
  }
  const speechClips = selectedClips.filter(({ id }) => id !== TONE_CLIP_ID);
  for (const voice of COACH_VOICES) {
    synthesizeSpeech(
      voice,
      speechClips.filter((clip) => clip.voice === voice),
    );
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { recording: { type: 'string' } },
});
const selectedClips = positionals.length > 0 ? positionals.map(getClip) : findStaleClips(clips);

if (values.recording === undefined) {
  synthesizeClips(selectedClips);
} else if (positionals.length === 1) {
  writeSpeechClip(values.recording, selectedClips[0].filePath);
} else {
  throw new Error(`--recording requires exactly 1 clip key, received ${positionals.length}`);
}
saveTextHashes(selectedClips);
removeUnusedFiles();
writeCatalogFiles();
console.log(`Wrote ${selectedClips.length} of ${clips.length} clips.`);
