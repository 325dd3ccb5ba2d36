import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { CalendarDate } from '@/types/calendar';

import type { AccountState } from './account/accountStore';
import type { MediaStore } from './media/mediaStore';
import type { RecordsStore } from './records/recordsStore';
import type { ReminderState } from './reminders/reminderStore';
import type { SubscriptionState } from './subscription/subscriptionStore';
import type { WorkoutSessionState } from './workout/workoutSession';

/** The services and stores of one running app. An action is a function that takes it first. */
export interface Runtime {
  services: Services;
  records: RecordsStore;
  calendar: StoreApi<{ today: CalendarDate }>;
  workoutSession: StoreApi<WorkoutSessionState>;
  account: StoreApi<AccountState>;
  subscription: StoreApi<SubscriptionState>;
  reminder: StoreApi<ReminderState>;
  media: MediaStore;
}
