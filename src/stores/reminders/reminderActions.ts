import type { ReminderPermission } from '@/services/reminders/reminders';
import type { Runtime } from '@/stores/runtime';

async function storePermission(
  runtime: Runtime,
  permission: Promise<ReminderPermission>,
): Promise<void> {
  try {
    runtime.reminder.setState({ permission: await permission });
  } catch (error) {
    runtime.services.errorReporter.reportError(error);
  }
}

/** Reads the permission again: the user can change it in the phone's settings. Never rejects. */
export function refreshReminderPermission(runtime: Runtime): Promise<void> {
  return storePermission(runtime, runtime.services.reminders.getPermission());
}

/** Shows the system prompt if it can still be shown, and stores the answer. Never rejects. */
export function requestReminderPermission(runtime: Runtime): Promise<void> {
  return storePermission(runtime, runtime.services.reminders.requestPermission());
}
