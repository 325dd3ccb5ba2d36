import type { CoachVoice } from '@/types/coach';

export interface TrackStatus {
  positionSeconds: number;
  /** False also after a call or the lock screen paused the track, or on iOS lost headphones. */
  isPlaying: boolean;
}

export interface Music {
  /** The file to loop under the track. Without one there is silence. */
  uri?: string;
  /** 0-1. */
  volume: number;
  /** Android only: lowers the audio of other apps instead of pausing it. iOS always mixes. */
  keepsOtherAudio: boolean;
}

export interface TrackOptions {
  /** Shown on Android's lock screen. */
  title: string;
  music: Music;
  onStatus(status: TrackStatus): void;
  onError(error: Error): void;
}

/** Plays a track, and the music for as long as the track plays. */
export interface TrackPlayer {
  /** Throws when the system refuses audio, as iOS does during a call. */
  play(): void;
  pause(): void;
  seek(positionSeconds: number): Promise<void>;
  getStatus(): TrackStatus;
  /**
   * Resolves when `file` is loaded, paused at its start. Until then the music plays on and no
   * status is reported. It works on a locked phone. Rejects with `TrackWriteError` on a full disk.
   */
  replaceTrack(file: Uint8Array<ArrayBuffer>): Promise<void>;
  setMusic(music: Music): void;
  /** Stops playback and deletes the track. No other method may be called afterwards. */
  release(): void;
}

/** A bundled clip, or the URI of a music file. */
export type SampleSource = { clipId: string; voice: CoachVoice } | { uri: string };

export interface SamplePlayer {
  /** Plays on at `volume`, 0-1. It is silent when the system refuses audio, and after `release`. */
  play(volume: number): void;
  release(): void;
}

export class TrackWriteError extends Error {
  override name = 'TrackWriteError';
}

export interface CoachAudio {
  readBundledClip(clipId: string, voice: CoachVoice): Promise<Uint8Array>;
  /** Writes the track and returns its paused player. Rejects with `TrackWriteError` on a full disk. */
  openTrack(file: Uint8Array<ArrayBuffer>, options: TrackOptions): Promise<TrackPlayer>;
  /** Returns a paused player that is heard on a silenced phone too. */
  openSample(source: SampleSource): Promise<SamplePlayer>;
}
