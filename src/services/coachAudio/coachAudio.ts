import type { VoiceCueId } from '@/catalog/voiceCues';
import type { TrackLayout } from '@/engines/workout/trackLayout';

export interface TrackStatus {
  positionSeconds: number;
  /** False also after a call, unplugged headphones or the lock screen paused the track. */
  isPlaying: boolean;
}

export interface TrackOptions {
  /** Shown on Android's lock screen. */
  title: string;
  keepsMusicPlaying: boolean;
  onStatus(status: TrackStatus): void;
  onError(error: Error): void;
}

export interface TrackPlayer {
  /** Throws when the system refuses audio, as iOS does during a call. */
  play(): void;
  pause(): void;
  seek(positionSeconds: number): Promise<void>;
  getStatus(): TrackStatus;
  /** Stops playback and deletes the track. No other method may be called afterwards. */
  release(): void;
}

export class TrackWriteError extends Error {
  override name = 'TrackWriteError';
}

export interface CoachAudio {
  readBundledClip(clipId: VoiceCueId): Promise<Uint8Array>;
  /** Writes the track and returns its paused player. Rejects with `TrackWriteError` on a full disk. */
  openTrack(layout: TrackLayout, options: TrackOptions): Promise<TrackPlayer>;
}
