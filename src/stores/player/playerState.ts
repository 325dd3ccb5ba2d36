import type { StoreApi } from 'zustand/vanilla';

import type { PlaybackState } from '@/engines/workout/playbackState';

/** `downloading` waits for voice clips, `diskFull` and `failed` for Retry. `ended` is final. */
export type PlayerPhase = 'preparing' | 'downloading' | 'ready' | 'diskFull' | 'failed' | 'ended';

export interface PlayerState extends PlaybackState {
  phase: PlayerPhase;
  /** Before the track is ready, whether it will play as soon as it is. */
  isPlaying: boolean;
  /** False once every missing file has arrived or failed. */
  isFetchingMedia: boolean;
  /** The finished exercises of the whole workout, those from before a resume included. */
  finishedExerciseIds: string[];
}

export type PlayerStore = StoreApi<PlayerState>;
