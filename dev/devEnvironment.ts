import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import { createDeviceRecordStore } from '@/services/recordStore/deviceRecordStore';
import type { Services } from '@/services/services';

import { createBrowserBackupFileStore } from './browser/browserBackupFileStore';
import { createBrowserColorScheme } from './browser/browserColorScheme';
import { createBrowserMediaServices } from './browser/browserMediaServices';
import { launchParameters } from './browser/launchParameters';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeBilling } from './fakeBilling';
import { createFakeNetwork } from './fakeNetwork';
import { addStorageFault, createFakeSecureStore } from './fakeRecordStores';
import { createFakeReminders } from './fakeReminders';
import { createShiftedClock } from './shiftedClock';
import { createSwitchesStore, type SwitchesStore } from './switches';

export const IS_BROWSER = Platform.OS === 'web';

export interface DevEnvironment {
  apiUrl: string;
  services: Services;
  switches: SwitchesStore;
  /** In the browser, the URL's query: `scenario`, and any switch. */
  launchParameters: Record<string, string>;
}

function restoreSwitches(overrides: Record<string, string>): SwitchesStore {
  const store = createDeviceRecordStore('dev');
  const switches = createSwitchesStore({
    ...JSON.parse(store.get('switches') ?? '{}'),
    ...overrides,
  });
  const saveSwitches = (): void => store.set('switches', JSON.stringify(switches.getState()));
  saveSwitches();
  switches.subscribe(saveSwitches);
  return switches;
}

/** Returns the host that serves the bundle, which a phone on the same network can reach too. */
function getDevHost(): string {
  if (IS_BROWSER) return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

function createBrowserStandIns(switches: SwitchesStore): Partial<Services> {
  return {
    ...createBrowserMediaServices(switches),
    appearance: createFakeAppearance(createBrowserColorScheme()),
    backupFileStore: createBrowserBackupFileStore(),
    secureStore: createFakeSecureStore(createDeviceRecordStore('secure')),
  };
}

export function createDevEnvironment(): DevEnvironment {
  const switches = restoreSwitches(launchParameters);
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${getDevHost()}:${switches.getState().apiPort}`;
  const clock = createShiftedClock(switches);
  const services = createDeviceServices(apiUrl, {
    clock,
    billing: createFakeBilling(switches, clock),
    errorReporter: { reportError: (error) => console.error(error) },
    network: createFakeNetwork(switches),
    recordStore: addStorageFault(createDeviceRecordStore(), switches),
    reminders: createFakeReminders(switches),
    ...(IS_BROWSER && createBrowserStandIns(switches)),
  });
  return { apiUrl, services, switches, launchParameters };
}
