import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { CalendarDate } from '@/types/calendar';

import { createAccountStore } from './account/accountStore';
import { startAccountSync } from './account/accountSync';
import { startCalendarSync } from './calendar/calendarSync';
import { createMediaStore } from './media/mediaStore';
import { startMediaSync } from './media/mediaSync';
import { NO_SAVE_FAILURE, type SaveFailureState } from './records/attemptSave';
import { createRecordsStore, type RecordsStore } from './records/recordsStore';
import { createReminderStore } from './reminders/reminderStore';
import { startReminderSync } from './reminders/reminderSync';
import { createSubscriptionStore } from './subscription/subscriptionStore';
import { startSubscriptionSync } from './subscription/subscriptionSync';
import type { WorkoutSessionState } from './workout/workoutActions';

/** The services and stores of one running app. An action is a function that takes it first. */
export interface Runtime {
  services: Services;
  records: RecordsStore;
  saveFailure: StoreApi<SaveFailureState>;
  calendar: StoreApi<{ today: CalendarDate }>;
  workoutSession: StoreApi<WorkoutSessionState>;
  account: ReturnType<typeof createAccountStore>;
  subscription: ReturnType<typeof createSubscriptionStore>;
  reminder: ReturnType<typeof createReminderStore>;
  media: ReturnType<typeof createMediaStore>;
}

/** Loads the records synchronously, so that the first render shows the right screen. */
export function createRuntime(services: Services): Runtime {
  return {
    services,
    records: createRecordsStore(services.recordStore),
    saveFailure: createStore(() => NO_SAVE_FAILURE),
    calendar: createStore(() => ({ today: services.clock.getToday() })),
    workoutSession: createStore<WorkoutSessionState>(() => ({})),
    account: createAccountStore(services),
    subscription: createSubscriptionStore(services),
    reminder: createReminderStore(),
    media: createMediaStore(),
  };
}

/** Starts the subscriptions that keep the stores current. Returns the function that stops them. */
export function startRuntime(runtime: Runtime): () => void {
  const stopFunctions = [
    startCalendarSync(runtime),
    startAccountSync(runtime),
    startSubscriptionSync(runtime),
    startReminderSync(runtime),
    startMediaSync(runtime),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
