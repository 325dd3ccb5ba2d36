import { formatFinishDate } from '@/components/challenges/challengeText';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import { listJustFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { listResumableExtraWorkouts } from '@/engines/workout/openWorkouts';
import { endTrack } from '@dev/scenarios/simulation';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

import { leaveChallenge, tickDay, undoTick } from '../challengeActions';

const JOIN_DATE = '2027-01-10';

let runtime;
let switches;
let enrollment;

beforeEach(() => {
  ({ runtime, switches } = createTestRuntime({ now: `${JOIN_DATE}T09:00` }));
  enrollment = createActiveEnrollment(runtime);
});

function getRecords() {
  return runtime.records.getState();
}

describe('a challenge whose remaining days are ticked on 15 February', () => {
  beforeEach(() => {
    switches.setState({ dayOffset: 36 });
    [...DAY_NUMBERS].reverse().forEach((dayNumber) => tickDay(runtime, enrollment.id, dayNumber));
  });

  it('case 42: is finished on that day', () => {
    expect(formatFinishDate(getRecords().enrollments[0], '2027-02-20')).toBe(
      'Finished 15 February',
    );
  });

  it.each([
    ['2027-02-15', 1],
    ['2027-02-16', 1],
    ['2027-02-17', 0],
  ])('case 42: on %s has %i finished card on Home', (today, expectedCount) => {
    expect(listJustFinishedEnrollments(getRecords().enrollments, today)).toHaveLength(
      expectedCount,
    );
  });
});

it.each([
  ['it is ticked by hand', () => tickDay(runtime, enrollment.id, 1)],
  ['the challenge is left', () => leaveChallenge(runtime, enrollment.id)],
])('case 43: a part-done day is not offered to be resumed once %s', (_, act) => {
  playExercises(runtime, 1, getDayDraft(runtime, enrollment, 1));

  act();

  expect(listResumableExtraWorkouts(getRecords(), JOIN_DATE)).toEqual([]);
});

it('keeps a part-done day resumable when another day is ticked', () => {
  switches.setState({ dayOffset: 1 });
  playExercises(runtime, 1, getDayDraft(runtime, enrollment, 2));

  tickDay(runtime, enrollment.id, 1);

  expect(listResumableExtraWorkouts(getRecords(), '2027-01-11')).toHaveLength(1);
});

it('case 44: a missed day that was played, unticked and ticked by hand is one active day', () => {
  switches.setState({ dayOffset: 3 });
  completeWorkout(runtime, getDayDraft(runtime, enrollment, 1));
  undoTick(runtime, enrollment.id, 1);

  tickDay(runtime, enrollment.id, 1);

  expect(getRecords().summary.activeDayCount).toBe(1);
});

it('case 44: a missed day that was partly played is credited to the date of that workout', () => {
  switches.setState({ dayOffset: 3 });
  playExercises(runtime, 1, getDayDraft(runtime, enrollment, 1));

  tickDay(runtime, enrollment.id, 1);

  expect(getRecords().activeEnrollments[0].ticks).toEqual([{ dayNumber: 1, date: '2027-01-13' }]);
});

it('credits a day that is played past midnight to the date on which it started', () => {
  const workout = playExercises(runtime, Infinity, getDayDraft(runtime, enrollment, 1));
  switches.setState({ dayOffset: 1 });

  endTrack(runtime, workout.id);

  expect(getRecords().activeEnrollments[0].ticks).toEqual([{ dayNumber: 1, date: JOIN_DATE }]);
});
