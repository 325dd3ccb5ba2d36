import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, createPlanRuntime, getNextPlanDraft } from '@dev/testing/workoutHelpers';

describe('the stored workout', () => {
  it('still fits the session length at the relaxed pace', () => {
    const environment = createPlanRuntime({ areas: ['back'] });
    const { records } = environment.runtime;

    records.save({ coach: { ...records.getState().coach, pace: 'relaxed' } });

    const { exercises } = readRecords(environment).plan.nextWorkout;
    expect(getWorkoutSeconds(exercises, catalog, 'relaxed')).toBeLessThanOrEqual(600);
  });

  it('stays when another coach setting changes', () => {
    const { records } = createTestRuntime().runtime;
    const { plan, coach } = records.getState();

    records.save({ coach: { ...coach, voice: 'male' } });

    expect(records.getState().plan).toBe(plan);
  });

  it("has the amounts of a challenge day's rating, which does not advance the programme", () => {
    const { runtime } = createTestRuntime();
    const enrollment = createActiveEnrollment(runtime, 'wake-up-your-glutes');

    rateWorkout(
      runtime,
      completeWorkout(runtime, getDayDraft(runtime, enrollment, 1)).id,
      'tooEasy',
    );

    expect(getNextPlanDraft(runtime).exercises).toContainEqual(
      expect.objectContaining({ exerciseId: 'bridge', amount: 10 }),
    );
    expect(runtime.records.getState().plan.completedWorkoutCount).toBe(0);
  });
});
