import { MAX_BACKUP_BYTES } from '@/storage/backupFile';
import { tickDay, undoTick } from '@/stores/challenges/challengeActions';
import { setCaution, swapExercise } from '@/stores/exercises/preferenceActions';
import { finishLesson } from '@/stores/lessons/lessonActions';
import { advanceToLastDay } from '@dev/testing/challengeHelpers';
import { createPickedFile } from '@dev/testing/fakeBackupFileStore';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, listNextIds, playExercises } from '@dev/testing/workoutHelpers';

import { exportBackup, importBackup, pickBackup } from '../backupActions';

async function exportText({ runtime, services }) {
  await exportBackup(runtime);
  return services.backupFileStore.shareFile.mock.lastCall[1];
}

function pickFile({ runtime, services }, file) {
  services.backupFileStore.pickFile.mockResolvedValue(file);
  return pickBackup(runtime);
}

async function importText(environment, text, source = 'backup') {
  const { backup } = await pickFile(environment, createPickedFile(text));
  importBackup(environment.runtime, backup.records, source);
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
    expect(readStoredValues(newPhone).summary).toEqual(readStoredValues(oldPhone).summary);
  });

  it('merges lessons and check-ins with those of the phone', async () => {
    const oldPhone = createTestRuntime({ scenario: 'history-six-weeks' });
    finishLesson(oldPhone.runtime, 'breathing');
    const text = await exportText(oldPhone);
    const newPhone = createTestRuntime();
    finishLesson(newPhone.runtime, 'neutral-spine');

    await importText(newPhone, text, 'phone');

    expect(newPhone.runtime.records.getState()).toMatchObject({
      lessons: { finishedIds: ['neutral-spine', 'breathing'] },
      checkIns: { results: [{ seconds: 15 }, { seconds: 19 }] },
    });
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
    playExercises(oldPhone.runtime, 2);
    const text = await exportText(oldPhone);
    const newPhone = createTestRuntime({ scenario: 'first-launch', now: '2027-01-20T09:00' });

    await importText(newPhone, text);

    const { workouts } = newPhone.runtime.records.getState().history.getWeek('2027-01-13');
    expect(workouts).toMatchObject([{ status: 'skipped' }]);
  });

  it('drops a swap for an earlier day', async () => {
    const oldPhone = createTestRuntime();
    const expectedIds = listNextIds(oldPhone.runtime);
    const swap = { exerciseId: expectedIds[0], replacementId: 'knee-stirs', date: '2027-01-13' };
    swapExercise(oldPhone.runtime, swap);
    const text = await exportText(oldPhone);
    const newPhone = createTestRuntime({ scenario: 'first-launch', now: '2027-01-20T09:00' });

    await importText(newPhone, text);

    expect(listNextIds(newPhone.runtime)).toEqual(expectedIds);
  });
});

describe('the last tick of a challenge, undone after an export', () => {
  async function undoLastTick() {
    const phone = createTestRuntime();
    const { id } = advanceToLastDay(phone);
    tickDay(phone.runtime, id, 28);
    const olderText = await exportText(phone);
    undoTick(phone.runtime, id, 28);
    return { phone, id, olderText };
  }

  it('stays undone when that backup is imported', async () => {
    const { phone, olderText } = await undoLastTick();

    await importText(phone, olderText);

    expect(phone.runtime.records.getState().activeEnrollments).toMatchObject([
      { ticks: { length: 27 } },
    ]);
  });

  it('is imported from a phone that ticked it again', async () => {
    const { phone, id } = await undoLastTick();
    const otherPhone = createTestRuntime({ scenario: 'first-launch' });
    await importText(otherPhone, await exportText(phone));
    tickDay(phone.runtime, id, 28);

    await importText(otherPhone, await exportText(phone));

    expect(otherPhone.runtime.records.getState().summary.activeDayCount).toBe(28);
  });
});

describe('an older backup with 18 of the 21 workouts on the phone', () => {
  async function prepareOlderBackup() {
    const phone = createTestRuntime({ scenario: 'history-six-weeks' });
    const text = await exportText(phone);
    for (const dayOffset of [0, 2, 4]) {
      phone.switches.setState({ dayOffset });
      completeWorkout(phone.runtime);
    }
    tickDay(phone.runtime, phone.runtime.records.getState().activeEnrollments[0].id, 11);
    setCaution(phone.runtime, 'neck', true);
    return { phone, text, before: phone.runtime.records.getState() };
  }

  it.each(['phone', 'backup'])(
    'case 48: leaves all workouts and ticks with the settings of the %s',
    async (source) => {
      const { phone, text, before } = await prepareOlderBackup();

      await importText(phone, text, source);

      const { summary, activeEnrollments } = phone.runtime.records.getState();
      expect(summary).toEqual({ ...before.summary, completedWorkoutCount: 21 });
      expect(activeEnrollments).toEqual(before.activeEnrollments);
    },
  );

  it.each([
    ['phone', 21, ['neck']],
    ['backup', 18, []],
  ])(
    'case 48: keeps the plan and settings of the %s',
    async (source, completedWorkoutCount, cautions) => {
      const { phone, text } = await prepareOlderBackup();

      await importText(phone, text, source);

      expect(phone.runtime.records.getState()).toMatchObject({
        plan: { completedWorkoutCount },
        preferences: { cautions },
      });
    },
  );

  it.each(['phone', 'backup'])(
    'changes nothing when it is imported again with the settings of the %s',
    async (source) => {
      const { phone, text } = await prepareOlderBackup();
      await importText(phone, text, source);
      const expected = readStoredValues(phone);

      await importText(phone, text, source);

      expect(readStoredValues(phone)).toEqual(expected);
    },
  );
});

describe('exportBackup', () => {
  it('writes no e-mail address, token or entitlement', async () => {
    const phone = createTestRuntime();
    phone.runtime.records.save({ account: { email: 'ana@example.com' } });

    expect(await exportText(phone)).not.toMatch(/@|token|entitlement|productId/i);
  });
});

describe('pickBackup', () => {
  it.each([MAX_BACKUP_BYTES + 1, 33_000_000, 49_000_000])(
    'case 54: refuses a file of %i bytes without reading it',
    async (byteCount) => {
      const file = createPickedFile('{}', byteCount);

      expect(await pickFile(createTestRuntime(), file)).toEqual({ problem: 'tooLarge' });
      expect(file.readText).not.toHaveBeenCalled();
    },
  );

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
