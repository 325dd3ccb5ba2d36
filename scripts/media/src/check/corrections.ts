import { CHANNEL_NAMES, flattenPoses } from '../motion/channels';
import type { Motion } from '../motion/motion';
import type { Timeline } from '../motion/timeline';

const MIN_REPORTED_DEGREES = 4;

/** Lists, per keyframe, the angles that the solver changed, as "channel authored>solved". */
export function describeCorrections(motion: Motion, { keyframes }: Timeline): string[] {
  return motion.keyframes.flatMap(({ time, pose = {} }, index) => {
    const corrections = flattenPoses(motion.pose, pose).flatMap((authored, channel) => {
      const name = CHANNEL_NAMES[channel];
      const solved = keyframes[index].values[channel];
      if (name.startsWith('root') || Math.abs(solved - authored) < MIN_REPORTED_DEGREES) return [];
      return [`${name} ${Math.round(authored)}>${Math.round(solved)}`];
    });
    return corrections.length > 0
      ? [`solved at ${time.toFixed(2)}: ${corrections.join(', ')}`]
      : [];
  });
}
