import type { Cue } from '@/engines/script/cue';

import type { TransportStatus } from './transport';

/** `downloading` waits for the first clips, `diskFull` and `failed` for Retry. */
export type TrackPhase = 'preparing' | 'downloading' | 'ready' | 'diskFull' | 'failed' | 'ended';

/** Before the track is ready, `isPlaying` says whether it will play as soon as it is. */
export interface TrackState extends TransportStatus {
  phase: TrackPhase;
  /** The cues that the loaded track plays. */
  spokenCues: readonly Cue[];
  /** The cues whose clips are not on the device. A cue in neither list is added before it is due. */
  missingCues: readonly Cue[];
  /** False once each missing file of the script has arrived, or failed for the first time. */
  isFetchingMedia: boolean;
}

export const INITIAL_TRACK_STATE: TrackState = {
  phase: 'preparing',
  positionSeconds: 0,
  playedSeconds: 0,
  isPlaying: true,
  spokenCues: [],
  missingCues: [],
  isFetchingMedia: true,
};
