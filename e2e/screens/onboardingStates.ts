import type { ScreenState } from './screenState';

export const onboardingStates: ScreenState[] = [];
