import { createTestRuntime } from '@dev/testing/testEnvironment';

import { setReminderTime } from '../settingsActions';

describe('setReminderTime', () => {
  it('leaves the plan as it is', () => {
    const { runtime } = createTestRuntime();
    const { plan } = runtime.records.getState();

    setReminderTime(runtime, '07:30');

    expect(runtime.records.getState().profile.reminderTime).toBe('07:30');
    expect(runtime.records.getState().plan).toBe(plan);
  });
});
