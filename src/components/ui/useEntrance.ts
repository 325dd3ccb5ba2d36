import {
  FadeIn,
  ReduceMotion,
  useReducedMotion,
  type BaseAnimationBuilder,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme';

/** Plays with Reduce Motion too, which would otherwise skip it. */
export const FADE_IN = FadeIn.duration(durationsMs.select).reduceMotion(ReduceMotion.Never);

/** Returns `animation`, or a plain fade when the user has asked for reduced motion. */
export function useEntrance(animation: BaseAnimationBuilder): BaseAnimationBuilder {
  return useReducedMotion() ? FADE_IN : animation;
}
