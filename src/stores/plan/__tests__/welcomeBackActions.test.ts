import { catalog } from '@/catalog/catalog';
import { getSetSeconds } from '@/engines/workout/durations';
import { tickDay } from '@/stores/challenges/challengeActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { createActiveEnrollment } from '@dev/testing/challengeHelpers';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, createPlanRuntime, getNextPlanDraft } from '@dev/testing/workoutHelpers';

import { answerWelcomeBack, isWelcomeBackDue } from '../welcomeBackActions';

/** Three workouts rated "Too easy", and then 14 days away. */
function returnAfterBreak() {
  const environment = createPlanRuntime({ goal: 'back', areas: ['back'] });
  const { runtime, switches } = environment;
  for (const dayOffset of [0, 2, 4]) {
    switches.setState({ dayOffset });
    rateWorkout(runtime, completeWorkout(runtime).id, 'tooEasy');
  }
  switches.setState({ dayOffset: 18 });
  return environment;
}

function measureWork(runtime) {
  const work = { repetitionCount: 0, mainSeconds: 0 };
  for (const { exerciseId, amount, sets } of getNextPlanDraft(runtime).exercises) {
    const exercise = catalog.getExercise(exerciseId);
    if (exercise.mode === 'reps') work.repetitionCount += amount * sets * exercise.sides;
    if (exercise.role === 'main') work.mainSeconds += sets * getSetSeconds(exercise, amount);
  }
  return work;
}

function isDue({ records, services }) {
  return isWelcomeBackDue(records.getState(), services.clock.getToday());
}

describe('the easier restart', () => {
  it('case 23: gives less work than before', () => {
    const { runtime } = returnAfterBreak();
    const before = measureWork(runtime);

    answerWelcomeBack(runtime, true);

    expect(measureWork(runtime).mainSeconds).toBeLessThan(before.mainSeconds);
    expect(measureWork(runtime).repetitionCount).toBeLessThan(before.repetitionCount);
  });

  it('makes three workouts light', () => {
    const { runtime, switches } = returnAfterBreak();
    answerWelcomeBack(runtime, true);

    const efforts = [18, 20, 22, 24].map((dayOffset) => {
      switches.setState({ dayOffset });
      return completeWorkout(runtime).source.name.effort;
    });

    expect(efforts).toEqual(['light', 'light', 'light', 'normal']);
  });

  it('lowers the amounts once after a double tap', () => {
    const { runtime } = returnAfterBreak();
    answerWelcomeBack(runtime, true);
    const { amounts } = runtime.records.getState().training;

    answerWelcomeBack(runtime, true);

    expect(runtime.records.getState().training.amounts).toEqual(amounts);
  });

  it('is not offered again once declined', () => {
    const { runtime } = returnAfterBreak();

    answerWelcomeBack(runtime, false);

    expect(isDue(runtime)).toBe(false);
  });

  it('case 26: is not offered after 15 days of challenge ticks and no workout', () => {
    const { runtime, switches } = createTestRuntime();
    const enrollment = createActiveEnrollment(runtime);

    for (let dayOffset = 0; dayOffset < 15; dayOffset++) {
      switches.setState({ dayOffset });
      tickDay(runtime, enrollment.id, dayOffset + 1);
    }

    expect(isDue(runtime)).toBe(false);
  });
});
