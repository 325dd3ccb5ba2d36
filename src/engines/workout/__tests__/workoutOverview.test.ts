import { catalog } from '@/catalog/catalog';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { completeWorkout, createPlanRuntime } from '@dev/testing/workoutHelpers';

import { getWorkoutOverview } from '../workoutOverview';

it('names the cap on sets as the reason for a shorter workout after "Too hard"', () => {
  const { runtime } = createPlanRuntime({ areas: ['arms'], level: 'new', sessionMinutes: 20 });
  for (let index = 0; index < 6; index++) {
    rateWorkout(runtime, completeWorkout(runtime).id, 'tooHard');
  }
  const today = runtime.services.clock.getToday();

  const overview = getWorkoutOverview(runtime.records.getState(), { kind: 'plan' }, today, catalog);

  expect(overview.shortfall).toMatchObject({ isShorter: true, reason: 'cappedSets' });
});
