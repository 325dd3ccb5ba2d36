/** Applies the catalogue's tempo and alternation to a motion. */
import { alternateSides } from './alternation';
import exercises from '../../../../src/catalog/exercises.json';
import type { Loop, Motion } from '../motion/motion';

const DEFAULT_PEAK_TIME = 0.5;

export function createLoop(motion: Motion): Loop {
  const exercise = exercises.find(({ id }) => id === motion.id);
  if (!exercise) throw new Error(`Motion id "${motion.id}" is not in the catalogue`);
  const loopSeconds = exercise.secondsPerRep ?? motion.loopSeconds;
  if (loopSeconds === undefined)
    throw new Error(`Motion "${motion.id}" needs loopSeconds, because its exercise is timed`);
  const loop = { peakTime: DEFAULT_PEAK_TIME, arrows: [], markers: [], ...motion, loopSeconds };
  return exercise.isAlternating ? alternateSides(loop) : loop;
}
