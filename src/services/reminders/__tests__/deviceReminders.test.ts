import * as notificationsModule from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from '../deviceReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(notificationsModule);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const ANDROID_NOT_PROMPTED = { status: 'denied', granted: false, canAskAgain: true };

/** By platform: the library's statuses, each with the permission that it means. */
const PERMISSION_CASES = {
  ios: [
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ],
  android: [
    [GRANTED, 'granted'],
    [ANDROID_NOT_PROMPTED, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ],
};

const EXPECTED_TRIGGERS = {
  ios: { type: 'calendar', year: 2027, month: 1, day: 13, hour: 18, minute: 5 },
  android: { type: 'date', date: new Date(2027, 0, 13, 18, 5), channelId: 'workout-reminders' },
};

const pendingRequests = new Map();

function listPendingTriggers() {
  return [...pendingRequests.values()].map(({ trigger }) => trigger);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00') });
  pendingRequests.clear();
  notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    pendingRequests.delete(identifier),
  );
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    pendingRequests.clear(),
  );
});

describe(`deviceReminders on ${Platform.OS}`, () => {
  it.each(PERMISSION_CASES[Platform.OS])('reads %j as %s', async (status, expectedPermission) => {
    notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createDeviceReminders().getPermission()).toBe(expectedPermission);
  });

  it('schedules a reminder at the local time of its date', async () => {
    await createDeviceReminders().schedule('18:05', ['2027-01-13']);

    expect(listPendingTriggers()).toEqual([EXPECTED_TRIGGERS[Platform.OS]]);
  });

  it('names the workout in the first reminder only', async () => {
    await createDeviceReminders().schedule('18:05', ['2027-01-11', '2027-01-13'], 'Steady centre');

    const titles = [...pendingRequests.values()].map(({ content }) => content.title);
    expect(titles).toEqual(['Today: Steady centre', 'Time for your workout']);
  });

  it('keeps a reminder that is due and not delivered yet', async () => {
    const reminders = createDeviceReminders();
    await reminders.schedule('18:05', ['2027-01-13']);
    jest.setSystemTime(new Date('2027-01-13T18:30'));

    await reminders.schedule('18:05', ['2027-01-13']);

    expect(listPendingTriggers()).toEqual([EXPECTED_TRIGGERS[Platform.OS]]);
  });

  it('schedules no reminder for a time that has passed', async () => {
    await createDeviceReminders().schedule('08:30', ['2027-01-10']);

    expect(listPendingTriggers()).toEqual([]);
  });

  it('keeps only the later of two overlapping schedules', async () => {
    const reminders = createDeviceReminders();

    await Promise.all([
      reminders.schedule('07:00', ['2027-01-11', '2027-01-12']),
      reminders.schedule('18:05', ['2027-01-13']),
    ]);

    expect(listPendingTriggers()).toEqual([EXPECTED_TRIGGERS[Platform.OS]]);
  });

  it('leaves nothing pending when cancelled during a schedule', async () => {
    const reminders = createDeviceReminders();

    await Promise.all([reminders.schedule('07:00', ['2027-01-11']), reminders.cancel()]);

    expect(listPendingTriggers()).toEqual([]);
  });

  it('rejects when a reminder cannot be scheduled', async () => {
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));

    const request = createDeviceReminders().schedule('07:00', ['2027-01-11']);

    await expect(request).rejects.toThrow('scheduling failed');
  });

  it('schedules again after a failed call', async () => {
    const reminders = createDeviceReminders();
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
    await reminders.schedule('07:00', ['2027-01-11']).catch(() => undefined);

    await reminders.schedule('18:05', ['2027-01-13']);

    expect(listPendingTriggers()).toHaveLength(1);
  });

  it('passes a tap on to the listener', () => {
    const listener = jest.fn();
    createDeviceReminders().subscribeToTaps(listener);

    notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('creates the channel before it asks for permission', async () => {
      let hasChannel = false;
      notifications.setNotificationChannelAsync.mockImplementation(async () => {
        hasChannel = true;
      });
      notifications.requestPermissionsAsync.mockImplementation(async () =>
        hasChannel ? GRANTED : ANDROID_NOT_PROMPTED,
      );

      expect(await createDeviceReminders().requestPermission()).toBe('granted');
    });

    it('reads a channel that the user turned off as denied', async () => {
      notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
      notifications.setNotificationChannelAsync.mockResolvedValue({
        importance: notifications.AndroidImportance.NONE,
      });

      expect(await createDeviceReminders().getPermission()).toBe('denied');
    });
  } else {
    it('asks for alerts and sound, and no badge', async () => {
      notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

      await createDeviceReminders().requestPermission();

      expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
        ios: { allowAlert: true, allowSound: true },
      });
    });
  }
});
