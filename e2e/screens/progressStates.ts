import type { ScreenState } from './screenState';

export const progressStates: ScreenState[] = [];
