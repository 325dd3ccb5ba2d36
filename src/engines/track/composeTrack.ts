import type { Cue } from '@/engines/script/cue';
import type { Script } from '@/engines/script/script';

import { createSilence, getFrameOffset } from './mp3';

/** Valid clips by clip id. */
export type Clips = ReadonlyMap<string, Uint8Array>;

export interface Track {
  /** One MP3 file that lasts as long as the script. */
  file: Uint8Array<ArrayBuffer>;
  spokenCues: Cue[];
  /** The cues that lack a clip. Half a sentence would mislead, so all of such a cue is silent. */
  omittedCues: Cue[];
}

function copyClips(file: Uint8Array, startSeconds: number, clips: readonly Uint8Array[]): void {
  let offset = getFrameOffset(startSeconds);
  for (const clip of clips) {
    // A clip from a server of another release can be longer than the script expects.
    if (offset + clip.length > file.length) return;
    file.set(clip, offset);
    offset += clip.length;
  }
}

/** Copies each cue's clips over a silent file, frame by frame and without decoding them. */
export function composeTrack(script: Script, clips: Clips): Track {
  const track: Track = {
    file: createSilence(script.durationSeconds),
    spokenCues: [],
    omittedCues: [],
  };
  for (const cue of script.cues) {
    const cueClips = cue.clipIds.map((clipId) => clips.get(clipId));
    if (cueClips.every((clip) => clip !== undefined)) {
      copyClips(track.file, cue.startSeconds, cueClips);
      track.spokenCues.push(cue);
    } else {
      track.omittedCues.push(cue);
    }
  }
  return track;
}
