import { createDeviceAppearance } from '@/services/appearance/deviceAppearance';
import { createTokenStore } from '@/services/tokenStore/tokenStore';
import { createRuntime } from '@/stores/createRuntime';

import { createFakeApi } from './fakeApi';
import { createFakeBackupFileStore } from './fakeBackupFileStore';
import { createFakeMediaServices } from './fakeMediaServices';
import { createFakeAppearance } from '../fakeAppearance';
import { createFakeBilling } from '../fakeBilling';
import { createFakeNetwork } from '../fakeNetwork';
import {
  addStorageFault,
  createFakeSecureStore,
  createMemoryRecordStore,
} from '../fakeRecordStores';
import { createFakeReminders } from '../fakeReminders';
import { SCENARIOS, writeScenarioRecords, type ScenarioName } from '../scenarios/scenarios';
import { createShiftedClock } from '../shiftedClock';
import { createSwitchesStore, type Switches } from '../switches';

export interface TestOptions {
  scenario?: ScenarioName;
  /** A local time. The default is Wednesday 13 January 2027, 09:00. */
  now?: string;
  switches?: Partial<Switches>;
}

/** Starts fake timers at `now`, and returns fake services that hold the scenario's records. */
export function createTestEnvironment({
  scenario = 'subscribed',
  now = '2027-01-13T09:00',
  switches: switchValues,
}: TestOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const switches = createSwitchesStore({
    entitlement: SCENARIOS[scenario].entitlement,
    purchasedAt: new Date().toISOString(),
  });
  const clock = createShiftedClock(switches);
  const secureStore = createFakeSecureStore(createMemoryRecordStore());
  const tokenStore = createTokenStore(secureStore);
  const services = {
    ...createFakeMediaServices(),
    api: createFakeApi(tokenStore),
    appearance: createFakeAppearance(createDeviceAppearance()),
    backupFileStore: createFakeBackupFileStore(),
    billing: createFakeBilling(switches, clock),
    clock,
    errorReporter: { reportError: jest.fn() },
    network: createFakeNetwork(switches),
    recordStore: addStorageFault(createMemoryRecordStore(), switches),
    reminders: createFakeReminders(switches),
    secureStore,
    tokenStore,
  };
  writeScenarioRecords(scenario, services.recordStore, clock.getToday());
  switches.setState(switchValues ?? {});
  return { services, switches };
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** Returns a runtime that is not started. `createRuntime(services)` again is a relaunch. */
export function createTestRuntime(options?: TestOptions) {
  const environment = createTestEnvironment(options);
  return { ...environment, runtime: createRuntime(environment.services) };
}

/** Returns the records as a relaunch would load them. */
export function readRecords({ services }) {
  return createRuntime(services).records.getState();
}
