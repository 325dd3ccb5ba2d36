import { catalog } from '@/catalog/catalog';
import { listFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { countWeekStreak } from '@/engines/progress/weekStreak';
import {
  advanceToLastDay,
  createActiveEnrollment,
  getDayDraft,
} from '@dev/testing/challengeHelpers';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout } from '@dev/testing/workoutHelpers';

import { joinChallenge, leaveChallenge, tickDay, undoTick } from '../challengeActions';

let environment;
let runtime;

beforeEach(() => {
  environment = createTestRuntime({ now: '2027-01-13T09:00' });
  runtime = environment.runtime;
});

function getRecords() {
  return runtime.records.getState();
}

function joinFiveOtherChallenges() {
  catalog.challenges.slice(1, 6).forEach(({ id }) => joinChallenge(runtime, id));
}

function finishChallenge() {
  const enrollment = advanceToLastDay(environment);
  tickDay(runtime, enrollment.id, 28);
  return enrollment;
}

describe('joinChallenge', () => {
  it('case 20: enrolls once when it is called twice', () => {
    joinChallenge(runtime, 'core-foundations');

    expect(joinChallenge(runtime, 'core-foundations')).toBe('alreadyActive');
    expect(getRecords().activeEnrollments).toHaveLength(1);
  });

  it('changes nothing for a sixth challenge', () => {
    joinFiveOtherChallenges();
    const recordsBefore = getRecords();

    expect(joinChallenge(runtime, 'core-foundations')).toBe('limitReached');
    expect(getRecords()).toBe(recordsBefore);
  });

  it('starts without ticks after leaving', () => {
    const { id } = createActiveEnrollment(runtime);
    tickDay(runtime, id, 1);
    leaveChallenge(runtime, id);

    expect(createActiveEnrollment(runtime).ticks).toEqual([]);
  });
});

describe('leaveChallenge', () => {
  it('keeps the active days', () => {
    const { id } = createActiveEnrollment(runtime);
    tickDay(runtime, id, 1);

    leaveChallenge(runtime, id);

    expect(getRecords()).toMatchObject({ activeEnrollments: [], summary: { activeDayCount: 1 } });
  });

  it('does not list the challenge as finished', () => {
    leaveChallenge(runtime, createActiveEnrollment(runtime).id);

    expect(listFinishedEnrollments(getRecords().enrollments)).toEqual([]);
  });
});

describe('tickDay', () => {
  it('ignores a locked day', () => {
    tickDay(runtime, createActiveEnrollment(runtime).id, 2);

    expect(getRecords().activeEnrollments[0].ticks).toEqual([]);
  });

  it('ticks a day once', () => {
    const { id } = createActiveEnrollment(runtime);

    tickDay(runtime, id, 1);
    tickDay(runtime, id, 1);

    expect(getRecords().history.getWeek('2027-01-13').ticks).toHaveLength(1);
  });

  it("credits a missed day's own date, also long after day 28", () => {
    const { id } = createActiveEnrollment(runtime);
    environment.switches.setState({ dayOffset: 60 });

    tickDay(runtime, id, 2);

    expect(getRecords().history.getWeek('2027-01-14').ticks).toMatchObject([
      { date: '2027-01-14' },
    ]);
  });

  it('case 10: adds one active day for a workout and a tick on the same day', () => {
    completeWorkout(runtime);
    tickDay(runtime, createActiveEnrollment(runtime).id, 1);

    expect(getRecords().summary.activeDayCount).toBe(1);
  });

  it('finishes the challenge with the 28th tick', () => {
    const { id } = finishChallenge();

    expect(getRecords().activeEnrollments).toEqual([]);
    expect(listFinishedEnrollments(getRecords().enrollments)).toMatchObject([{ id }]);
  });
});

describe('undoTick', () => {
  it('removes the active day of a tick by hand', () => {
    const { id } = createActiveEnrollment(runtime);
    tickDay(runtime, id, 1);

    undoTick(runtime, id, 1);

    expect(getRecords().activeEnrollments[0].ticks).toEqual([]);
    expect(getRecords().summary.activeDayCount).toBe(0);
  });

  it("keeps another challenge's tick of the same day", () => {
    const first = createActiveEnrollment(runtime);
    const second = createActiveEnrollment(runtime, 'easy-arms');
    tickDay(runtime, first.id, 1);
    tickDay(runtime, second.id, 1);

    undoTick(runtime, first.id, 1);

    expect(getRecords().history.getWeek('2027-01-13').ticks).toMatchObject([
      { enrollmentId: second.id },
    ]);
  });

  it('removes a played tick from the week in which it was played, and keeps the workout', () => {
    const enrollment = createActiveEnrollment(runtime);
    environment.switches.setState({ dayOffset: 7 });
    completeWorkout(runtime, getDayDraft(runtime, enrollment, 1));

    undoTick(runtime, enrollment.id, 1);

    expect(getRecords().history.getWeek('2027-01-20')).toMatchObject({
      ticks: [],
      workouts: [{ status: 'completed' }],
    });
  });

  it('reopens a finished challenge', () => {
    const { id } = finishChallenge();

    undoTick(runtime, id, 28);

    expect(getRecords().activeEnrollments).toMatchObject([{ id, status: 'active' }]);
    expect(listFinishedEnrollments(getRecords().enrollments)).toEqual([]);
  });

  it.each([
    ['limitReached', joinFiveOtherChallenges],
    ['alreadyActive', () => joinChallenge(runtime, 'core-foundations')],
  ])('refuses to reopen a finished challenge with %s', (expectedRefusal, prepare) => {
    const { id } = finishChallenge();
    prepare();
    const recordsBefore = getRecords();

    expect(undoTick(runtime, id, 28)).toBe(expectedRefusal);
    expect(getRecords()).toBe(recordsBefore);
  });
});

describe('the stored weekly target', () => {
  it('keeps the weeks in a row after a relaunch with a more demanding plan', () => {
    for (const dayOffset of [0, 2, 4]) {
      environment.switches.setState({ dayOffset });
      completeWorkout(runtime);
    }
    const plan = { ...getRecords().plan, startDate: '2027-01-18', weekDays: [1, 2, 3, 4, 5, 6] };

    const records = readRecords(environment);

    expect(countWeekStreak(records, plan, '2027-01-18')).toBe(1);
  });
});
