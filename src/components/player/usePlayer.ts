import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlayerController } from '@/stores/player/playerController';
import type { PlayerState } from '@/stores/player/playerState';

export const PlayerContext = createContext<PlayerController | undefined>(undefined);

export function usePlayerController(): PlayerController {
  const controller = use(PlayerContext);
  if (!controller) throw new Error('usePlayerController requires a PlayerContext ancestor');
  return controller;
}

/** Select only what the component shows: the state changes several times a second. */
export function usePlayerState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useStore(usePlayerController().store, selector);
}
