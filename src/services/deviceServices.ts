import { createHttpApi } from './api/httpApi';
import { createDeviceAppearance } from './appearance/deviceAppearance';
import { createDeviceBackupFileStore } from './backupFileStore/deviceBackupFileStore';
import { createUnavailableBilling } from './billing/unavailableBilling';
import { createDeviceClock } from './clock/deviceClock';
import { createDeviceCoachAudio } from './coachAudio/deviceCoachAudio';
import { createDeviceMediaCache } from './mediaCache/deviceMediaCache';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDeviceRecordStore } from './recordStore/deviceRecordStore';
import { createDeviceReminders } from './reminders/deviceReminders';
import { createDeviceSecureStore } from './secureStore/deviceSecureStore';
import type { Services } from './services';
import { createTokenStore } from './tokenStore/tokenStore';

/**
 * Creates the device adapter of every service that `overrides` does not supply. The error reporter
 * comes from the entry, so that only a production bundle contains the Sentry SDK.
 */
export function createDeviceServices(
  apiUrl: string | undefined,
  overrides: Partial<Services> & Pick<Services, 'errorReporter'>,
): Services {
  const secureStore = overrides.secureStore ?? createDeviceSecureStore();
  const tokenStore = overrides.tokenStore ?? createTokenStore(secureStore);
  return {
    api: overrides.api ?? createHttpApi(apiUrl, tokenStore, secureStore),
    appearance: overrides.appearance ?? createDeviceAppearance(),
    backupFileStore: overrides.backupFileStore ?? createDeviceBackupFileStore(),
    billing: overrides.billing ?? createUnavailableBilling(),
    clock: overrides.clock ?? createDeviceClock(),
    coachAudio: overrides.coachAudio ?? createDeviceCoachAudio(),
    errorReporter: overrides.errorReporter,
    mediaCache: overrides.mediaCache ?? createDeviceMediaCache(),
    network: overrides.network ?? createDeviceNetwork(),
    recordStore: overrides.recordStore ?? createDeviceRecordStore(),
    reminders: overrides.reminders ?? createDeviceReminders(),
    secureStore,
    tokenStore,
  };
}
