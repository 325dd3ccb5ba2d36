import {
  FadeIn,
  ReduceMotion,
  useReducedMotion,
  type BaseAnimationBuilder,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme';

/** Returns `animation`, or a plain fade when the user has asked for reduced motion. */
export function useEntrance(animation: BaseAnimationBuilder): BaseAnimationBuilder {
  return useReducedMotion()
    ? FadeIn.duration(durationsMs.select).reduceMotion(ReduceMotion.Never)
    : animation;
}
