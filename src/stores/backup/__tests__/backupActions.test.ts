import { MAX_BACKUP_BYTES } from '@/storage/backupFile';
import { requirePlan } from '@/stores/plan/planSelectors';
import { startWorkout } from '@/stores/workout/workoutActions';
import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import { createPickedFile } from '@dev/testing/fakeBackupFileStore';
import { createTestRuntime } from '@dev/testing/testEnvironment';

import { createSnapshot, exportBackup, importBackup, pickBackup } from '../backupActions';

async function exportText({ runtime, services }) {
  await exportBackup(runtime);
  return services.backupFileStore.shareFile.mock.lastCall[1];
}

function pickFile({ runtime, services }, file) {
  services.backupFileStore.pickFile.mockResolvedValue(file);
  return pickBackup(runtime);
}

async function importText(environment, text) {
  const { backup } = await pickFile(environment, createPickedFile(text));
  importBackup(environment.runtime, backup.records);
}

function readStoredValues({ services: { recordStore } }) {
  return Object.fromEntries(
    recordStore.listKeys().map((key) => [key, JSON.parse(recordStore.get(key))]),
  );
}

describe('export, then import', () => {
  it('reproduces history-ten-years exactly', async () => {
    const oldPhone = createTestRuntime({ scenario: 'history-ten-years' });
    const newPhone = createTestRuntime({ scenario: 'first-launch' });
    const text = await exportText(oldPhone);

    await importText(newPhone, text);

    expect(newPhone.runtime.records.getState().summary.completedWorkoutCount).toBe(3000);
    expect(await exportText(newPhone)).toBe(text);
    // The import also stores the records that the old phone left at their defaults.
    const { coach, preferences, ...storedValues } = readStoredValues(newPhone);
    expect(storedValues).toEqual(readStoredValues(oldPhone));
  });

  it('removes the history that the backup does not hold', async () => {
    const oldPhone = createTestRuntime();
    const newPhone = createTestRuntime({ scenario: 'history-six-weeks' });

    await importText(newPhone, await exportText(oldPhone));

    const state = newPhone.runtime.records.getState();
    expect(createSnapshot(state)).toEqual(createSnapshot(oldPhone.runtime.records.getState()));
    expect(state.summary.activeDayCount).toBe(0);
  });

  it("keeps the phone's own sign-in", async () => {
    const phone = createTestRuntime();
    const text = await exportText(phone);
    phone.runtime.records.save({ account: { email: 'ana@example.com' } });

    await importText(phone, text);

    expect(phone.runtime.records.getState().account).toEqual({ email: 'ana@example.com' });
  });

  it('ends a workout that was in progress on an earlier day', async () => {
    const oldPhone = createTestRuntime();
    const { runtime } = oldPhone;
    startWorkout(runtime, getPlanDraft(requirePlan(runtime.records.getState()), '2027-01-13'));
    const text = await exportText(oldPhone);
    const newPhone = createTestRuntime({ scenario: 'first-launch', now: '2027-01-20T09:00' });

    await importText(newPhone, text);

    const { workouts } = newPhone.runtime.records.getState().history.getWeek('2027-01-13');
    expect(workouts).toMatchObject([{ status: 'skipped' }]);
  });
});

describe('exportBackup', () => {
  it('writes no e-mail address, token or entitlement', async () => {
    const phone = createTestRuntime();
    phone.runtime.records.save({ account: { email: 'ana@example.com' } });

    expect(await exportText(phone)).not.toMatch(/@|token|entitlement|productId/i);
  });
});

describe('pickBackup', () => {
  it('refuses a file over the limit without reading it', async () => {
    const file = createPickedFile('{}', MAX_BACKUP_BYTES + 1);

    expect(await pickFile(createTestRuntime(), file)).toEqual({ problem: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('reads a file at the limit', async () => {
    const phone = createTestRuntime();
    const file = createPickedFile(await exportText(phone), MAX_BACKUP_BYTES);

    expect(await pickFile(phone, file)).toHaveProperty('backup');
  });

  it('reports a file that cannot be read', async () => {
    const file = createPickedFile('{}');
    file.readText.mockRejectedValue(new Error('read failed'));

    expect(await pickFile(createTestRuntime(), file)).toEqual({ problem: 'unreadable' });
  });

  it('resolves to undefined when the picker is cancelled', async () => {
    expect(await pickFile(createTestRuntime(), undefined)).toBeUndefined();
  });
});
