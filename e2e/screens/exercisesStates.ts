import type { ScreenState } from './screenState';

export const exercisesStates: ScreenState[] = [];
