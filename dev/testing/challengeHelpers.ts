import { catalog } from '@/catalog/catalog';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import { getChallengeDraft } from '@/engines/workout/workoutDrafts';
import { joinChallenge, tickDay } from '@/stores/challenges/challengeActions';
import { requirePlan } from '@/stores/plan/planSelectors';

/** Joins today and returns the enrollment. */
export function createActiveEnrollment(runtime, challengeId = 'core-foundations') {
  joinChallenge(runtime, challengeId);
  return runtime.records.getState().activeEnrollments.at(-1);
}

/** Joins, moves the clock to day 28, and ticks the days before it. */
export function advanceToLastDay({ runtime, switches }) {
  const enrollment = createActiveEnrollment(runtime);
  switches.setState({ dayOffset: 27 });
  DAY_NUMBERS.slice(0, -1).forEach((dayNumber) => tickDay(runtime, enrollment.id, dayNumber));
  return enrollment;
}

export function getDayDraft(runtime, enrollment, dayNumber) {
  const records = requirePlan(runtime.records.getState());
  return getChallengeDraft(
    records,
    enrollment,
    dayNumber,
    runtime.services.clock.getToday(),
    catalog,
  );
}
