import { shallow } from 'zustand/vanilla/shallow';

import type { Script } from '@/engines/script/script';
import { composeTrack, type Track } from '@/engines/track/composeTrack';
import type { Runtime } from '@/stores/runtime';

import { readClips } from './readClips';

/**
 * Composes `script` from the clips that are on the device. The latest track is kept, so that the
 * pre-fetch does this work for the next workout and Start only has to write the file.
 */
export async function prepareTrack(runtime: Runtime, script: Script): Promise<Track> {
  const { media } = runtime;
  const clips = await readClips(runtime, script);
  const key = JSON.stringify([script.durationSeconds, script.cues]);
  if (media.composedTrack?.key !== key || !shallow(media.composedTrack.clips, clips)) {
    media.composedTrack = { key, clips, track: composeTrack(script, clips) };
  }
  return media.composedTrack.track;
}
