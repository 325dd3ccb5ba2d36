import fc from 'fast-check';

import { countDaysBetween } from '@/engines/calendar/dates';
import { countActiveDays } from '@/engines/progress/activeDays';
import { summarizeWeeks } from '@/engines/progress/historySummary';
import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { parseBackup, serializeBackup } from '@/storage/backupFile';
import { createSnapshot, importBackup } from '@/stores/backup/backupActions';
import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { tickDay, undoTick } from '@/stores/challenges/challengeActions';
import { createRuntime } from '@/stores/createRuntime';
import { changeRating, rateWorkout } from '@/stores/workout/ratingActions';
import { dispatchWorkoutEvent, startWorkout } from '@/stores/workout/workoutActions';
import { RATINGS } from '@/types/workout';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { createFailingStore } from '@dev/testing/failingStore';
import { EXERCISE_IDS } from '@dev/testing/historyFixtures';
import { TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { createTestEnvironment } from '@dev/testing/testEnvironment';
import { getNextPlanDraft } from '@dev/testing/workoutHelpers';

import { createStepsArbitrary, selectItem } from './randomSteps';
import * as rules from './recordModel';

const FIRST_DATE = '2027-01-13';
const SECONDS_PER_EXERCISE = 30;
/** Further back than this, the app may take the later records for those of a wrong clock. */
const MAX_DAYS_BACK = 7;

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

function launchApp(harness) {
  harness.stopSync?.();
  harness.runtime = createRuntime(harness.services);
  harness.stopSync = startCalendarSync(harness.runtime);
  rules.setDay(harness.model, harness.switches.getState().dayOffset);
  rules.endWorkouts(harness.model, 'inProgress');
}

function setDay(harness, day) {
  // A timestamp that differs from the previous one orders the workouts of a day.
  jest.setSystemTime(Date.now() + 1000);
  harness.switches.setState({ dayOffset: day });
  rules.setDay(harness.model, day);
}

function playModelledWorkout({ runtime, model, enrollment }, dayNumber, finishedCount, reason) {
  jest.setSystemTime(Date.now() + 1000);
  const draft = dayNumber ? getDayDraft(runtime, enrollment, dayNumber) : getNextPlanDraft(runtime);
  const { id } = startWorkout(runtime, { ...draft, exercises: TEN_EXERCISES });
  dispatchWorkoutEvent(runtime, id, {
    type: 'progressed',
    finishedExerciseIds: EXERCISE_IDS.slice(0, finishedCount),
    skippedExerciseIds: [],
    partialSets: {},
    playedSeconds: finishedCount * SECONDS_PER_EXERCISE,
  });
  const workout = rules.playWorkout(model, dayNumber, finishedCount, SECONDS_PER_EXERCISE);
  if (!reason) return workout;
  dispatchWorkoutEvent(runtime, id, { type: 'ended', reason });
  rules.endWorkouts(
    model,
    reason === 'abandoned' ? 'skipped' : 'inProgress',
    (other) => other === workout,
  );
  return workout;
}

/** Each action changes both the app and the model. `index` selects its input. */
const ACTIONS = {
  play(harness, index) {
    const dayNumber = selectItem([undefined, undefined, 1, 2, 3], index);
    if (dayNumber && !rules.isUnlocked(harness.model, dayNumber)) return;
    const reason = selectItem(['trackEnded', 'left', 'abandoned', undefined], index);
    playModelledWorkout(harness, dayNumber, selectItem([0, 3, 7, 8, 10, 10, 10], index), reason);
  },
  rate({ runtime }, index) {
    rateWorkout(
      runtime,
      findWorkoutToRate(runtime.records.getState())?.id,
      selectItem([...RATINGS, undefined], index),
    );
    if (index % 3 === 0) changeRating(runtime, 'tooHard');
  },
  tick({ runtime, model, enrollment }, index) {
    tickDay(runtime, enrollment.id, (index % 5) + 1);
    rules.tickByHand(model, (index % 5) + 1);
  },
  undo({ runtime, model, enrollment }, index) {
    undoTick(runtime, enrollment.id, (index % 5) + 1);
    rules.undoTick(model, (index % 5) + 1);
  },
  changeDate(harness, index) {
    const day = harness.model.today + selectItem([1, 1, 2, 9, -1, -3], index);
    setDay(
      harness,
      Math.max(
        day,
        rules.getLatestDay(harness.model) - MAX_DAYS_BACK,
        rules.getLatestDay(harness.written) - MAX_DAYS_BACK,
      ),
    );
  },
  playUnderWrongClock(harness) {
    const { today } = harness.model;
    if (rules.getLatestDay(harness.model) > today) return;
    setDay(harness, today + 365);
    playModelledWorkout(harness, undefined, 10, 'trackEnded').day = today;
    setDay(harness, today);
  },
  toggleDiskFault(harness, index) {
    // A commit has at least three writes, so each of these interrupts it.
    harness.successCount = selectItem([0, 1, 2, Infinity, Infinity], index);
  },
  retry: ({ runtime }) => runtime.records.retryWrite(),
  kill(harness) {
    harness.model = cloneJson(harness.written);
    launchApp(harness);
  },
  exportBackup(harness) {
    const records = harness.runtime.records.getState();
    if (
      records.writeStatus !== 'written' ||
      harness.model.workouts.some(({ status }) => status === 'inProgress')
    )
      return;
    const text = serializeBackup({ exportedOn: FIRST_DATE, records: createSnapshot(records) });
    harness.backup = { text, model: cloneJson(harness.model) };
  },
  importBackup({ runtime, model, backup }) {
    if (!backup) return;
    importBackup(runtime, parseBackup(backup.text).backup.records, 'phone');
    rules.importTicks(model, backup.model);
    rules.endWorkouts(model, 'inProgress');
  },
};

function createHarness() {
  const { services, switches } = createTestEnvironment();
  const recordStore = createFailingStore(services.recordStore);
  const model = { today: 0, workouts: [], ticks: {}, undoCounts: {} };
  const harness = {
    services: { ...services, recordStore },
    switches,
    model,
    written: cloneJson(model),
    successCount: Infinity,
  };
  launchApp(harness);
  return Object.assign(harness, { enrollment: createActiveEnrollment(harness.runtime) });
}

function getAppTotals({ records, services }) {
  const state = records.getState();
  const { completedWorkoutCount, playedSeconds, exercises } = state.summary;
  const ticks = state.activeEnrollments[0].ticks.map(({ dayNumber, date }) => [
    dayNumber,
    countDaysBetween(FIRST_DATE, date),
  ]);
  return {
    activeDayCount: countActiveDays(state, services.clock.getToday()),
    completedWorkoutCount,
    planWorkoutCount: state.plan.completedWorkoutCount,
    playedSeconds,
    logCount: Object.values(exercises).reduce((sum, { finishedCount }) => sum + finishedCount, 0),
    ticks: Object.fromEntries(ticks),
  };
}

/** A repeated name is drawn more often. */
const ACTION_NAMES = ['play', 'play', 'changeDate', ...Object.keys(ACTIONS)];

it('loses nothing and miscounts nothing under actions, date changes, failed writes and kills', () => {
  const property = fc.property(createStepsArbitrary(ACTION_NAMES, 40), (steps) => {
    const harness = createHarness();
    for (const [name, index] of steps) {
      harness.services.recordStore.failAfter(harness.successCount);

      ACTIONS[name](harness, index);

      const records = harness.runtime.records.getState();
      if (records.writeStatus === 'written') harness.written = cloneJson(harness.model);
      expect(getAppTotals(harness.runtime)).toEqual(rules.getTotals(harness.model));
      expect(records.summary).toEqual(summarizeWeeks(createSnapshot(records).weeks));
    }
    harness.stopSync();
  });

  fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});
