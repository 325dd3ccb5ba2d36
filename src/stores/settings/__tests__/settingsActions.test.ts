import { createSnapshot } from '@/stores/backup/backupActions';
import { createRuntime } from '@/stores/runtime';
import { createTestRuntime } from '@/testing/testEnvironment';

import { changePlan, setReminderTime } from '../settingsActions';

describe('changePlan', () => {
  it('keeps everything but the profile and the plan', () => {
    const { runtime, services } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { profile, plan, ...otherRecords } = createSnapshot(runtime.records.getState());

    changePlan(runtime, { goal: 'back', areas: ['back'] });

    const snapshot = createSnapshot(createRuntime(services).records.getState());
    expect(snapshot).toMatchObject(otherRecords);
    expect(snapshot.profile).toEqual({ ...profile, goal: 'back', areas: ['back'] });
    expect(snapshot.plan.rotation).not.toEqual(plan.rotation);
  });

  it('starts today on the same week days', () => {
    const { runtime } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { weekDays } = runtime.records.getState().plan;

    changePlan(runtime, { level: 'new' });

    expect(runtime.records.getState().plan).toMatchObject({
      startDate: '2027-01-13',
      estimatedGoalDate: '2027-03-24',
      weekDays,
    });
  });

  it('takes the workouts a week from the chosen days', () => {
    const { runtime } = createTestRuntime();

    changePlan(runtime, { weekDays: [1, 2, 4, 6] });

    const { profile, plan } = runtime.records.getState();
    expect(profile.sessionsPerWeek).toBe(4);
    expect(plan).toMatchObject({ weekDays: [1, 2, 4, 6], estimatedGoalDate: '2027-03-03' });
  });
});

describe('setReminderTime', () => {
  it('leaves the plan as it is', () => {
    const { runtime } = createTestRuntime();
    const { plan } = runtime.records.getState();

    setReminderTime(runtime, '07:30');

    expect(runtime.records.getState().profile.reminderTime).toBe('07:30');
    expect(runtime.records.getState().plan).toBe(plan);
  });
});
