import { CHANNEL_NAMES } from './channels';

/** Range of motion in degrees. */
const RANGE_BY_CHANNEL: Record<string, [minimum: number, maximum: number]> = {
  'elbow.flex': [0, 152],
  'elbow.pronate': [-95, 110],
  'wrist.flex': [-95, 70],
  'wrist.deviate': [-35, 30],
  'knee.flex': [0, 160],
};

export const JOINT_LIMITS = CHANNEL_NAMES.flatMap((name, channel) => {
  const range = RANGE_BY_CHANNEL[name.replace(/[LR]\./, '.')];
  return range ? [{ channel, minimum: range[0], maximum: range[1] }] : [];
});
