import { Asset } from 'expo-asset';
import { createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

import type { AudioFile } from './audioPlatform';
import { TrackWriteError, type CoachAudio } from './coachAudio';
import { createCoachAudio } from './createCoachAudio';

async function readAsset(assetId: number): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`assetId ${assetId} has no localUri`);
  return new File(localUri).bytes();
}

export function createDeviceCoachAudio(): CoachAudio {
  const directory = new Directory(Paths.cache, 'tracks');
  let hasWrittenFile = false;

  function writeFile(content: Uint8Array): AudioFile {
    const file = new File(directory, `${nanoid()}.mp3`);
    const remove = (): void => {
      if (file.exists) file.delete();
    };
    try {
      // Deletes the tracks that a killed process left behind.
      if (!hasWrittenFile && directory.exists) directory.delete();
      hasWrittenFile = true;
      file.create({ intermediates: true });
      file.write(content);
    } catch (error) {
      remove();
      throw new TrackWriteError(`${content.length} bytes could not be written`, { cause: error });
    }
    return { uri: file.uri, remove };
  }

  return createCoachAudio({ readAsset, writeFile, createPlayer: createAudioPlayer });
}
