import { AppState } from 'react-native';

import { changePlan } from '@/stores/plan/planActions';
import { setReminderTime } from '@/stores/settings/settingsActions';
import { refreshEntitlement } from '@/stores/subscription/subscriptionActions';
import { formatWorkoutName } from '@/text/workoutNames';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

import { startReminderSync } from '../reminderSync';

const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';

/** Starts the sync on Monday at 08:00, with a Mon/Wed/Fri plan and a reminder at 18:00. */
async function startSync(options = {}) {
  const environment = createTestRuntime({ now: `${MONDAY}T08:00`, ...options });
  const { runtime, services } = environment;
  const addListenerSpy = jest.spyOn(AppState, 'addEventListener');
  startReminderSync(runtime);
  const [, appStateListener] = addListenerSpy.mock.lastCall;
  await refreshEntitlement(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...environment,
    calls: services.reminders.calls,
    async enterForeground() {
      appStateListener('active');
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('startReminderSync', () => {
  it('schedules four weeks at launch, without a prompt', async () => {
    const { calls } = await startSync();

    expect(calls).toMatchObject([{ method: 'schedule', time: '18:00' }]);
    expect(calls[0].dates).toHaveLength(12);
    expect(calls[0].dates[0]).toBe(MONDAY);
  });

  it('names the next workout', async () => {
    const { runtime, calls } = await startSync();

    const { name } = runtime.records.getState().plan.nextWorkout;
    expect(calls[0].firstWorkoutName).toBe(formatWorkoutName(name));
  });

  it('names no workout while an unfinished one can still change the next', async () => {
    const { runtime, calls } = await startSync();

    playExercises(runtime, 2);

    expect(calls.at(-1).firstWorkoutName).toBeUndefined();
  });

  it("keeps today's reminder when the app opens while it may still arrive", async () => {
    const { calls } = await startSync({ now: `${MONDAY}T18:40` });

    expect(calls[0].dates[0]).toBe(MONDAY);
  });

  it('case 11: after training on Monday at 08:00, the next reminder is on Wednesday', async () => {
    const { runtime, calls } = await startSync();

    completeWorkout(runtime);

    expect(calls.at(-1).time).toBe('18:00');
    expect(calls.at(-1).dates[0]).toBe(WEDNESDAY);
  });

  it("suspends today's reminder only while an unfinished workout plays", async () => {
    const { runtime, calls } = await startSync();

    runtime.workoutSession.setState({ playingWorkoutId: playExercises(runtime, 0).id });
    runtime.workoutSession.setState({ playingWorkoutId: undefined });

    expect(calls.map(({ dates }) => dates[0])).toEqual([MONDAY, WEDNESDAY, MONDAY]);
  });

  it('follows a change of the workout days', async () => {
    const { runtime, calls } = await startSync();

    changePlan(runtime, { weekDays: [2, 6] });

    expect(calls.at(-1).dates.slice(0, 2)).toEqual(['2027-01-12', '2027-01-16']);
  });

  it('makes no call for a save that leaves the schedule the same', async () => {
    const { runtime, calls } = await startSync();

    runtime.records.save({ coach: { ...runtime.records.getState().coach, mode: 'countsOnly' } });

    expect(calls).toHaveLength(1);
  });

  it('renews an unchanged schedule on foreground', async () => {
    const { calls, enterForeground } = await startSync();

    await enterForeground();

    expect(calls).toEqual([calls[0], calls[0]]);
  });

  it('cancels on foreground when the permission was revoked', async () => {
    const { calls, switches, enterForeground } = await startSync();
    switches.setState({ reminderPermission: 'denied' });

    await enterForeground();

    expect(calls.at(-1)).toEqual({ method: 'cancel' });
  });

  it('cancels when the reminder is turned off', async () => {
    const { runtime, calls } = await startSync();

    setReminderTime(runtime, undefined);

    expect(calls.at(-1)).toEqual({ method: 'cancel' });
  });

  it('cancels on a lapse, and schedules again after a new purchase', async () => {
    const { runtime, calls, switches } = await startSync();

    switches.setState({ entitlement: 'lapsed' });
    await refreshEntitlement(runtime);
    switches.setState({ entitlement: 'active' });
    await refreshEntitlement(runtime);

    expect(calls.map(({ method }) => method)).toEqual(['schedule', 'cancel', 'schedule']);
  });

  it('reports a failed call', async () => {
    const { services, enterForeground } = await startSync();
    const error = new Error('scheduling failed');
    jest.spyOn(services.reminders, 'schedule').mockRejectedValue(error);

    await enterForeground();

    expect(services.errorReporter.reportError).toHaveBeenCalledWith(error);
  });
});
