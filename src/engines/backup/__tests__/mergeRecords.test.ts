import { listDates } from '@/engines/calendar/dates';
import { DEFAULT_RECORDS } from '@/types/records';
import { createTestWorkout, EXERCISE_IDS } from '@dev/testing/historyFixtures';

import { mergeRecords } from '../mergeRecords';

const MONDAY = '2027-01-04';
const DATES = listDates(MONDAY, 28);

function createSide({ workouts = [], ticks = [], enrollments = [] }) {
  return { ...DEFAULT_RECORDS, weeks: [{ weekStart: MONDAY, workouts, ticks }], enrollments };
}

function createEnrollment(id, overrides = {}) {
  return { id, challengeId: id, startDate: MONDAY, status: 'active', ...overrides };
}

function createTicks(enrollmentId, startIndex, endIndex) {
  return DATES.map((date, index) => ({ enrollmentId, dayNumber: index + 1, date })).slice(
    startIndex,
    endIndex,
  );
}

describe('two states of a workout', () => {
  const partDone = createTestWorkout(MONDAY, { finishedExerciseIds: EXERCISE_IDS.slice(0, 2) });
  const further = { ...partDone, finishedExerciseIds: EXERCISE_IDS.slice(0, 8) };
  const pending = { ...further, status: 'completed', isRatingPending: true };

  it.each([
    ['more finished', partDone, further],
    ['skipped', partDone, { ...partDone, status: 'skipped' }],
    ['completed elsewhere after it expired here', { ...partDone, status: 'skipped' }, pending],
    ['rated', pending, { ...pending, isRatingPending: false, rating: 'tooEasy' }],
  ])('merge to the later one, %s, from either side', (_, earlier, later) => {
    const sides = [createSide({ workouts: [earlier] }), createSide({ workouts: [later] })];

    expect(mergeRecords(...sides).weeks[0].workouts).toEqual([later]);
    expect(mergeRecords(...sides.reverse()).weeks[0].workouts).toEqual([later]);
  });
});

describe('enrollments', () => {
  it('are completed when the merged ticks make 28', () => {
    const enrollments = [createEnrollment('first')];

    const merged = mergeRecords(
      createSide({ enrollments, ticks: createTicks('first', 0, 20) }),
      createSide({ enrollments, ticks: createTicks('first', 10, 28) }),
    );

    expect(merged.enrollments).toMatchObject([{ status: 'completed', finishDate: '2027-01-31' }]);
  });

  it('stay left when an older backup has them active', () => {
    const merged = mergeRecords(
      createSide({ enrollments: [createEnrollment('first', { status: 'left' })] }),
      createSide({ enrollments: [createEnrollment('first')] }),
    );

    expect(merged.enrollments).toMatchObject([{ status: 'left' }]);
  });

  it('of the same challenge keep the one with more ticks active', () => {
    const merged = mergeRecords(
      createSide({ enrollments: [createEnrollment('first')] }),
      createSide({
        enrollments: [createEnrollment('second', { challengeId: 'first' })],
        ticks: createTicks('second', 0, 1),
      }),
    );

    expect(merged.enrollments).toMatchObject([{ status: 'left' }, { status: 'active' }]);
  });

  it('keep at most five active', () => {
    const enrollments = [...'abcdef'].map((id) => createEnrollment(id));

    expect(
      mergeRecords(createSide({ enrollments })).enrollments.filter(
        ({ status }) => status === 'left',
      ),
    ).toMatchObject([{ id: 'f' }]);
  });
});
