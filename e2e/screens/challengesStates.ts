import type { ScreenState } from './screenState';

export const challengesStates: ScreenState[] = [];
