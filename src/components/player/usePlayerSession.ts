import { useEffect } from 'react';

import { useTrackSession } from '@/components/track/useTrackSession';
import { COUNTDOWN_SECONDS } from '@/engines/script/cue';
import { isCountingRepetitions } from '@/engines/workout/playbackState';
import { useRuntime } from '@/hooks/useRuntime';
import { createPlayerController, type PlayerController } from '@/stores/player/playerController';
import type { PlayerState } from '@/stores/player/playerState';
import { playHaptic } from '@/theme';
import type { Workout } from '@/types/workout';

function playStateHaptic({ segment, count }: PlayerState, previousState: PlayerState): void {
  const isCountdown = segment.kind !== 'closing' && !isCountingRepetitions(segment);
  if (segment.startSeconds !== previousState.segment.startSeconds) playHaptic('medium');
  else if (isCountdown && count !== previousState.count && count <= COUNTDOWN_SECONDS) {
    playHaptic('light');
  }
}

/** Plays `workout`, with the screen kept awake, for as long as the component is mounted. */
export function usePlayerSession(workout: Workout, title: string): PlayerController {
  const runtime = useRuntime();
  const controller = useTrackSession(() => createPlayerController(runtime, workout, title));
  useEffect(() => controller.store.subscribe(playStateHaptic), [controller]);
  return controller;
}
