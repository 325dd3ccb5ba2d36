import type { StoreApi } from 'zustand/vanilla';

import { findCaption } from '@/engines/track/captions';
import { getPlaybackState, type PlaybackState } from '@/engines/workout/playbackState';
import type { Timeline } from '@/engines/workout/timeline';
import type { TrackState } from '@/stores/track/trackState';
import type { Workout } from '@/types/workout';

/** What follows from the track's state. */
interface Playback extends TrackState, PlaybackState {
  timeline: Timeline;
  caption?: string;
}

export interface PlayerState extends Playback {
  /** The whole workout, with the progress from before a resume. */
  workout: Workout;
  /** True once the screen should close. Under 80%, the end of the track does not set it. */
  hasEnded: boolean;
}

export type PlayerStore = StoreApi<PlayerState>;

export function getPlayback(timeline: Timeline, track: TrackState): Playback {
  return {
    ...track,
    ...getPlaybackState(timeline, track.positionSeconds),
    timeline,
    caption: findCaption(track.spokenCues, track.positionSeconds),
  };
}

export function isAudible({ phase, isPlaying }: TrackState): boolean {
  return phase === 'ready' && isPlaying;
}

/** There is nothing before the first introduction, and the closing cannot be left. */
export function canGoToPrevious({ segment }: PlayerState): boolean {
  return segment.kind !== 'closing' && segment.startSeconds > 0;
}
