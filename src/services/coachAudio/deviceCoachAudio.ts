import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

import { voiceAssets } from '@/catalog/voiceAssets';
import type { VoiceCueId } from '@/catalog/voiceCues';
import type { TrackLayout } from '@/engines/workout/trackLayout';

import { TrackWriteError, type CoachAudio } from './coachAudio';
import { createTrackPlayer, openAudioPlayer, type TrackFile } from './trackPlayer';
import { writeTrack } from './writeTrack';

async function readBundledClip(clipId: VoiceCueId): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(voiceAssets[clipId]).downloadAsync();
  if (!localUri) throw new Error(`the asset of clipId "${clipId}" has no localUri`);
  return new File(localUri).bytes();
}

function createTrackFile(layout: TrackLayout): TrackFile {
  const directory = new Directory(Paths.cache, 'tracks');
  const file = new File(directory, `${nanoid()}.wav`);
  const remove = (): void => {
    if (file.exists) file.delete();
  };
  try {
    // Deletes the tracks that a killed process left behind.
    if (directory.exists) directory.delete();
    file.create({ intermediates: true });
    writeTrack(file.open(FileMode.ReadWrite), layout);
  } catch (error) {
    remove();
    throw new TrackWriteError('the track file could not be written', { cause: error });
  }
  return { uri: file.uri, remove };
}

export function createDeviceCoachAudio(): CoachAudio {
  return {
    readBundledClip,
    async openTrack(layout, options) {
      const file = createTrackFile(layout);
      return createTrackPlayer(await openAudioPlayer(file.uri, options), file, options);
    },
  };
}
