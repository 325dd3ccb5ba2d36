import { isResting } from '@/engines/workout/playbackState';

import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

/** Outside a rest the landscape panel has the card colour, on which a card button would vanish. */
export function useButtonVariant(): 'card' | 'tonal' {
  const { isLandscape } = usePlayerLayout();
  return usePlayerState(({ segment }) => (isLandscape && !isResting(segment) ? 'tonal' : 'card'));
}
