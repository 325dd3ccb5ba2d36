import { accountStates } from './accountStates';
import { challengesStates } from './challengesStates';
import { classesStates } from './classesStates';
import { exercisesStates } from './exercisesStates';
import { homeStates } from './homeStates';
import { onboardingStates } from './onboardingStates';
import { playerStates } from './playerStates';
import { programmeStates } from './programmeStates';
import { progressStates } from './progressStates';
import { recordStates } from './recordStates';
import { settingsStates } from './settingsStates';

export const allStates = [
  ...onboardingStates,
  ...accountStates,
  ...homeStates,
  ...programmeStates,
  ...playerStates,
  ...classesStates,
  ...challengesStates,
  ...progressStates,
  ...exercisesStates,
  ...settingsStates,
  ...recordStates,
];
