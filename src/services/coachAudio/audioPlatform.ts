import type { AudioPlayer, AudioPlayerOptions, AudioSource } from 'expo-audio';

export interface AudioFile {
  uri: string;
  remove(): void;
}

/** The primitives of one platform on which the coach's audio is built. */
export interface AudioPlatform {
  readAsset(assetId: number): Promise<Uint8Array>;
  /** Writes a temporary MP3 file. Throws `TrackWriteError`, and leaves no file, when it cannot. */
  writeFile(content: Uint8Array<ArrayBuffer>): AudioFile;
  createPlayer(source: AudioSource, options: AudioPlayerOptions): AudioPlayer;
}
