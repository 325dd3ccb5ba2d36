import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { createAccountStore } from './account/accountStore';
import { startAccountSync } from './account/accountSync';
import { startAppearanceSync } from './appearance/appearanceSync';
import { startCalendarSync } from './calendar/calendarSync';
import { createMediaStore } from './media/mediaStore';
import { startMediaSync } from './media/mediaSync';
import { createRecordsStore } from './records/recordsStore';
import { startRecordsSync } from './records/recordsSync';
import { createReminderStore } from './reminders/reminderStore';
import { startReminderSync } from './reminders/reminderSync';
import type { Runtime } from './runtime';
import { createSubscriptionStore } from './subscription/subscriptionStore';
import { startSubscriptionSync } from './subscription/subscriptionSync';
import type { WorkoutSessionState } from './workout/workoutSession';

/** Loads the records synchronously, so that the first render shows the right screen. */
export function createRuntime(services: Services): Runtime {
  return {
    services,
    records: createRecordsStore(services.recordStore),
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
    startRecordsSync(runtime),
    startAppearanceSync(runtime),
    startCalendarSync(runtime),
    startAccountSync(runtime),
    startSubscriptionSync(runtime),
    startReminderSync(runtime),
    startMediaSync(runtime),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
