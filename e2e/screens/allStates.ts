import { challengesStates } from './challengesStates';
import { exercisesStates } from './exercisesStates';
import { homeStates } from './homeStates';
import { onboardingStates } from './onboardingStates';
import { playerStates } from './playerStates';
import { progressStates } from './progressStates';
import { settingsStates } from './settingsStates';

export const allStates = [
  ...onboardingStates,
  ...homeStates,
  ...playerStates,
  ...challengesStates,
  ...progressStates,
  ...exercisesStates,
  ...settingsStates,
];
