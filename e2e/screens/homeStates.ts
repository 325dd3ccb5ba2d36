import { openScenario } from '../support/fixtures';
import type { ScreenState } from './screenState';

export const homeStates: ScreenState[] = [
  {
    name: 'not-found',
    open: (page) => openScenario(page, 'subscribed', { path: '/no-such-page' }),
  },
];
