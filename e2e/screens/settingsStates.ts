import type { ScreenState } from './screenState';

export const settingsStates: ScreenState[] = [];
