import type { Services } from '@/services/services';

import type { SwitchesStore } from '../switches';

export function createBrowserMediaServices(
  switches: SwitchesStore,
): Pick<Services, 'coachAudio' | 'mediaCache'> {
  return { coachAudio: {}, mediaCache: {} } as never; // TO BE WRITTEN
}
