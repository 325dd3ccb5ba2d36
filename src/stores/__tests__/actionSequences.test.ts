import fc from 'fast-check';

import { catalog } from '@/catalog/catalog';
import { findNextDayNumber } from '@/engines/challenges/enrollment';
import { summarizeWeeks } from '@/engines/progress/historySummary';
import { listSwapOptions } from '@/engines/swaps/swap';
import { isAllowed } from '@/engines/training/user';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { parseBackup, serializeBackup } from '@/storage/backupFile';
import { createSnapshot } from '@/stores/backup/backupActions';
import {
  joinChallenge,
  leaveChallenge,
  tickDay,
  undoTick,
} from '@/stores/challenges/challengeActions';
import {
  expireDaySwaps,
  hideExercise,
  restoreExercises,
  setCaution,
  swapExercise,
} from '@/stores/exercises/preferenceActions';
import { changePlan } from '@/stores/plan/planActions';
import { getUser } from '@/stores/plan/planSelectors';
import { answerWelcomeBack } from '@/stores/plan/welcomeBackActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { dispatchWorkoutEvent, expireWorkouts } from '@/stores/workout/workoutActions';
import { AREAS, CAUTIONS } from '@/types/catalog';
import { GOALS, LEVELS, SESSION_MINUTES_OPTIONS } from '@/types/profile';
import { RATINGS } from '@/types/workout';
import { getDayDraft } from '@dev/testing/challengeHelpers';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

import { createStepsArbitrary, selectItem } from './randomSteps';

function playDraft(runtime, draft, index) {
  const { id } = playExercises(runtime, selectItem([0, 2, Infinity, Infinity], index), draft);
  const reason = selectItem(['trackEnded', 'left', undefined], index);
  if (reason) dispatchWorkoutEvent(runtime, id, { type: 'ended', reason });
}

/** Each action takes the environment with its current state, and an index that selects its input. */
const ACTIONS = {
  changeDate({ runtime, switches }, index) {
    const dayOffset = switches.getState().dayOffset + selectItem([1, 1, 1, 2, 15, -1], index);
    switches.setState({ dayOffset });
    expireWorkouts(runtime);
    expireDaySwaps(runtime);
  },
  playPlanWorkout: ({ runtime }, index) => playDraft(runtime, getNextPlanDraft(runtime), index),
  playChallengeDay({ runtime, enrollment, today }, index) {
    if (!enrollment) return;
    const dayNumber = findNextDayNumber(enrollment, today);
    playDraft(runtime, getDayDraft(runtime, enrollment, dayNumber), index);
  },
  rateWorkout({ runtime, records }, index) {
    rateWorkout(
      runtime,
      findWorkoutToRate(records)?.id,
      selectItem([...RATINGS, undefined], index),
    );
  },
  joinChallenge: ({ runtime }, index) =>
    joinChallenge(runtime, selectItem(catalog.challenges, index).id),
  leaveChallenge: ({ runtime, enrollment }) => leaveChallenge(runtime, enrollment?.id),
  tickDay: ({ runtime, enrollment }, index) => tickDay(runtime, enrollment?.id, (index % 3) + 1),
  undoTick: ({ runtime, enrollment }, index) => undoTick(runtime, enrollment?.id, (index % 3) + 1),
  setCaution: ({ runtime }, index) =>
    setCaution(runtime, selectItem(CAUTIONS, index), index % 5 > 0),
  hideExercise: ({ runtime, exercises }, index) =>
    hideExercise(runtime, selectItem(exercises, index).exerciseId),
  restoreExercises: ({ runtime, records }) =>
    restoreExercises(runtime, records.preferences.hiddenExerciseIds.slice(0, 1)),
  swapExercise({ runtime, records, exercises, today }, index) {
    const original = catalog.getExercise(selectItem(exercises, index).exerciseId);
    const [option] = listSwapOptions(
      { kind: 'plan' },
      original,
      records.plan,
      getUser(records, today),
    );
    const date = selectItem([today, undefined], index);
    if (option)
      swapExercise(runtime, { exerciseId: original.id, replacementId: option.exerciseId, date });
  },
  answerWelcomeBack: ({ runtime }, index) => answerWelcomeBack(runtime, index % 2 === 0),
  changePlan: ({ runtime }, index) =>
    changePlan(runtime, {
      goal: selectItem(GOALS, index),
      areas: AREAS.filter((_, areaIndex) => ((index % 63) + 1) & (1 << areaIndex)),
      level: selectItem(LEVELS, index),
      sessionMinutes: selectItem(SESSION_MINUTES_OPTIONS, index),
      weekDays: [1, 2, 3, 4, 5, 6].slice(index % 5),
    }),
};

const stepsArbitrary = createStepsArbitrary(Object.keys(ACTIONS), 60);

function runSteps(scenario, steps) {
  const environment = createTestRuntime({ scenario });
  const { runtime, services } = environment;
  for (const [name, index] of steps) {
    jest.setSystemTime(Date.now() + 1000);
    const records = runtime.records.getState();
    const { exercises } = getNextPlanDraft(runtime);
    const enrollment = selectItem(records.activeEnrollments, index);
    const today = services.clock.getToday();

    expect(exercises.length).toBeGreaterThan(0);
    expect(getWorkoutSeconds(exercises, catalog, records.coach.pace)).toBeLessThanOrEqual(
      records.profile.sessionMinutes * 60,
    );
    expect(
      exercises.filter(
        ({ exerciseId }) => !isAllowed(catalog.getExercise(exerciseId), records.preferences),
      ),
    ).toEqual([]);
    ACTIONS[name]({ ...environment, records, exercises, enrollment, today }, index);
  }
  return environment;
}

it.each(['subscribed', 'history-six-weeks', 'last-workout'])(
  'from %s, any sequence of actions leaves records that reload, add up and import',
  (scenario) => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const environment = runSteps(scenario, steps);

      const records = environment.runtime.records.getState();
      const snapshot = createSnapshot(records);
      const backup = { exportedOn: '2027-01-13', records: snapshot };
      expect(createSnapshot(readRecords(environment))).toEqual(snapshot);
      expect(records.summary).toEqual(summarizeWeeks(snapshot.weeks));
      expect(parseBackup(serializeBackup(backup))).toEqual({ backup });
    });

    fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
  },
);
