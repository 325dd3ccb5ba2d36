import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { CalendarDate, TimeOfDay } from '@/types/calendar';

import type { ReminderPermission, Reminders } from './reminders';

const CHANNEL_ID = 'workout-reminders';

function createContent(workoutName: string | undefined): NotificationContentInput {
  return {
    title: workoutName ? `Today: ${workoutName}` : 'Time for your workout',
    body: 'Your mat is ready when you are.',
    sound: true,
  };
}

/** Creates the Android channel if it is missing, and returns whether the user has turned it off. */
async function prepareChannel(): Promise<{ isBlocked: boolean }> {
  if (Platform.OS !== 'android') return { isBlocked: false };
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workout reminders',
    importance: AndroidImportance.DEFAULT,
  });
  return { isBlocked: channel?.importance === AndroidImportance.NONE };
}

/**
 * Android 13 reports the status `denied` before the first prompt too, and `granted: true` while
 * notifications are switched off, so neither field is enough alone.
 */
async function resolvePermission(
  fetchStatus: () => Promise<NotificationPermissionsStatus>,
): Promise<ReminderPermission> {
  // Android shows no prompt until a channel exists.
  const { isBlocked } = await prepareChannel();
  const { status, granted, canAskAgain } = await fetchStatus();
  if (status === 'granted') return isBlocked ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toLocalInstant(date: CalendarDate, time: TimeOfDay): Date {
  return new Date(`${date}T${time}`);
}

/** A calendar trigger follows the phone's time zone, but only iOS has one. */
function createTrigger(time: TimeOfDay, date: CalendarDate): SchedulableNotificationTriggerInput {
  if (Platform.OS === 'android') {
    const instant = toLocalInstant(date, time);
    return { type: SchedulableTriggerInputTypes.DATE, date: instant, channelId: CHANNEL_ID };
  }
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

async function replaceNotifications(
  time: TimeOfDay,
  dates: readonly CalendarDate[],
  firstWorkoutName: string | undefined,
): Promise<void> {
  // A reminder's local date and time is its identifier, so scheduling it again replaces it.
  const getIdentifier = (date: CalendarDate): string => `${date}T${time}`;
  const identifiers = dates.map(getIdentifier);
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!identifiers.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  const futureDates = dates.filter((date) => toLocalInstant(date, time) > new Date());
  for (const date of futureDates) {
    await scheduleNotificationAsync({
      identifier: getIdentifier(date),
      content: createContent(date === dates[0] ? firstWorkoutName : undefined),
      trigger: createTrigger(time, date),
    });
  }
}

/** No notification handler is set, so a reminder is not shown while the app is open. */
export function createDeviceReminders(): Reminders {
  let lastOperation = Promise.resolve();

  /** Runs operations in call order: interleaved ones would leave duplicate or stale reminders. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission: () => resolvePermission(getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    schedule: (...request) => enqueueOperation(() => replaceNotifications(...request)),
    cancel: () => enqueueOperation(() => cancelAllScheduledNotificationsAsync()),
    // A tap that launches the app needs no event: a launch opens Home.
    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
