import { ABDOMINAL_SERIES } from './abdominalSeries';
import { ARM_WARM_UPS } from './armWarmUps';
import { BENT_KNEE_ROLL_UPS } from './bentKneeRollUps';
import { SHOULDER_BRIDGE } from './bridgeKick';
import { BRIDGES } from './bridges';
import { CURLS } from './curls';
import { HAND_ON_KNEE } from './handOnKnee';
import { HUNDREDS } from './hundreds';
import { LEG_WORK } from './legWork';
import { NECK_AND_SHOULDERS } from './neckAndShoulders';
import { PELVIS_WARM_UPS } from './pelvisWarmUps';
import { RESTING_STRETCHES } from './restingStretches';
import { ROLL_UPS } from './rollUps';
import { STRETCHES } from './stretches';
import { TABLETOP } from './tabletop';
import type { Motion } from '../../motion/motion';

export const SUPINE_MOTIONS: Motion[] = [
  ...ARM_WARM_UPS,
  ...PELVIS_WARM_UPS,
  ...BRIDGES,
  ...STRETCHES,
  ...CURLS,
  ...HUNDREDS,
  ...LEG_WORK,
  ...TABLETOP,
  ...ROLL_UPS,
  ...ABDOMINAL_SERIES,
  ...BENT_KNEE_ROLL_UPS,
  SHOULDER_BRIDGE,
  ...HAND_ON_KNEE,
  ...NECK_AND_SHOULDERS,
  ...RESTING_STRETCHES,
];
