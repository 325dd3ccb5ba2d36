/** Interpolates keyframes into one pose per video frame, before contacts are enforced. */
import { type ChannelValues, getChannelIndex } from './channels';
import type { Keyframe } from './motion';
import { clamp } from '../geometry/scalar';

/** Small movements advance in steps of this many degrees, so that slow loops repeat poses. */
const ANGLE_STEP = 0.1;
const MIN_STEP_COUNT = 20;
const INHALE_CHANNEL = getChannelIndex('breath.inhale');

interface TimedPose extends Pick<Keyframe, 'time' | 'hold' | 'passThrough'> {
  values: ChannelValues;
}
interface InterpolatedFrame {
  values: ChannelValues;
  /** The keyframe at the frame, or the two keyframes around it. */
  keyframeIndices: number[];
}

interface Interval {
  startFrame: number;
  frameCount: number;
  deltas: number[];
}

/** Times are rounded to frames so that a symmetric return repeats the poses of the outward movement. */
function listIntervals(keyframes: TimedPose[], frameCount: number): Interval[] {
  return keyframes.map(({ time, hold = 0, values }, index) => {
    const next = keyframes[index + 1] ?? { ...keyframes[0], time: 1 };
    const startFrame = Math.round(time * frameCount) + Math.round(hold * frameCount);
    const endFrame = Math.round(next.time * frameCount);
    if (endFrame <= startFrame)
      throw new Error(`keyframes[${index}]: time + hold must be less than ${next.time}`);
    const deltas = values.map((value, channel) => next.values[channel] - value);
    return { startFrame, frameCount: endFrame - startFrame, deltas };
  });
}

/** The harmonic mean of the adjacent slopes, which never overshoots a keyframe. */
function computeVelocity(before: Interval, after: Interval, channel: number): number {
  const slopeBefore = before.deltas[channel] / before.frameCount;
  const slopeAfter = after.deltas[channel] / after.frameCount;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function quantizeProgress(progress: number, { deltas }: Interval): number {
  const largestAngle = Math.max(...deltas.with(INHALE_CHANNEL, 0).map(Math.abs));
  // An odd count would round the midpoint differently in the two directions.
  const stepCount = 2 * Math.ceil(Math.max(MIN_STEP_COUNT, largestAngle / ANGLE_STEP) / 2);
  return Math.round(progress * stepCount) / stepCount;
}

/** Evaluates a closed cubic Hermite spline through `keyframes` at each of `frameCount` frames. */
export function interpolateFrames(keyframes: TimedPose[], frameCount: number): InterpolatedFrame[] {
  if (keyframes[0]?.time !== 0) throw new Error('keyframes[0].time must be 0');
  const intervals = listIntervals(keyframes, frameCount);
  const velocities = keyframes.map(({ values, passThrough }, index) =>
    values.map((_, channel) =>
      passThrough ? computeVelocity(intervals.at(index - 1)!, intervals[index], channel) : 0,
    ),
  );
  return Array.from({ length: frameCount }, (_, frame) => {
    const from = keyframes.findLastIndex(({ time }) => Math.round(time * frameCount) <= frame);
    const to = (from + 1) % keyframes.length;
    const interval = intervals[from];
    const t = clamp((frame - interval.startFrame) / interval.frameCount, 0, 1);
    const easedProgress = t * t * (3 - 2 * t);
    const isPassingThrough = keyframes[from].passThrough || keyframes[to].passThrough;
    const progress = isPassingThrough ? easedProgress : quantizeProgress(easedProgress, interval);
    const values = keyframes[from].values.map((value, channel) => {
      const velocity = (1 - t) * velocities[from][channel] - t * velocities[to][channel];
      return (
        value + progress * interval.deltas[channel] + interval.frameCount * t * (1 - t) * velocity
      );
    });
    if (progress === 0) return { values, keyframeIndices: [from] };
    return { values, keyframeIndices: progress === 1 ? [to] : [from, to] };
  });
}
