import type { ScreenState } from './screenState';

export const playerStates: ScreenState[] = [];
