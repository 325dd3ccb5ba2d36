import { nanoid } from 'nanoid/non-secure';

import {
  findTick,
  getActivationRefusal,
  getDayStatus,
  type ActivationRefusal,
} from '@/engines/challenges/enrollment';
import { getCreditedDate, loadTicks } from '@/engines/challenges/enrollmentHistory';
import { getTickChanges, getUndoChanges, updateEnrollment } from '@/engines/challenges/tickChanges';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import type { Runtime } from '@/stores/runtime';
import { dispatchWorkoutEvent } from '@/stores/workout/workoutActions';
import type { ChallengeEnrollment } from '@/types/challenge';

function findActiveEnrollment(
  runtime: Runtime,
  enrollmentId: string,
): ChallengeEnrollment | undefined {
  return runtime.records.getState().activeEnrollments.find(({ id }) => id === enrollmentId);
}

/** Ends the enrollment's workouts in progress: that of `dayNumber`, or all. */
function abandonWorkouts(runtime: Runtime, enrollmentId: string, dayNumber?: number): void {
  for (const { id, source } of listOpenWorkouts(runtime.records.getState())) {
    if (source.kind !== 'challenge' || source.enrollmentId !== enrollmentId) continue;
    if (dayNumber !== undefined && source.dayNumber !== dayNumber) continue;
    dispatchWorkoutEvent(runtime, id, { type: 'ended', reason: 'abandoned' });
  }
}

/** Starts the challenge today, or changes nothing and returns the refusal. */
export function joinChallenge(
  runtime: Runtime,
  challengeId: string,
): ActivationRefusal | undefined {
  const { activeEnrollments, enrollments } = runtime.records.getState();
  const refusal = getActivationRefusal(activeEnrollments, challengeId);
  if (refusal) return refusal;

  const startDate = runtime.services.clock.getToday();
  runtime.records.save({
    enrollments: [...enrollments, { id: nanoid(), challengeId, startDate, status: 'active' }],
  });
  return undefined;
}

/** The ticks stay in their weeks, so the active days stay. */
export function leaveChallenge(runtime: Runtime, enrollmentId: string): void {
  abandonWorkouts(runtime, enrollmentId);
  if (!findActiveEnrollment(runtime, enrollmentId)) return;
  const { enrollments } = runtime.records.getState();
  runtime.records.save({
    enrollments: updateEnrollment(enrollments, enrollmentId, { status: 'left' }),
  });
}

/** Ticks an unlocked day by hand, which credits `getCreditedDate`. */
export function tickDay(runtime: Runtime, enrollmentId: string, dayNumber: number): void {
  abandonWorkouts(runtime, enrollmentId, dayNumber);
  const today = runtime.services.clock.getToday();
  const enrollment = findActiveEnrollment(runtime, enrollmentId);
  if (!enrollment || getDayStatus(enrollment, dayNumber, today) === 'locked') return;

  const records = runtime.records.getState();
  const tick = { dayNumber, date: getCreditedDate(records, enrollment, dayNumber, today) };
  const week = putWeeklyTarget(records.history.getWeek(tick.date), records.plan);
  runtime.records.save(getTickChanges(records.enrollments, { enrollment, tick, week, today }));
}

/** Removes a tick. Returns the refusal when that would reopen a challenge that cannot be active. */
export function undoTick(
  runtime: Runtime,
  enrollmentId: string,
  dayNumber: number,
): ActivationRefusal | undefined {
  const records = runtime.records.getState();
  const stored = records.enrollments.find(
    ({ id, status }) => id === enrollmentId && status !== 'left',
  );
  const enrollment = stored && loadTicks(records, stored);
  const tick = enrollment && findTick(enrollment, dayNumber);
  if (!enrollment || !tick) return undefined;
  if (enrollment.status === 'completed') {
    const refusal = getActivationRefusal(records.activeEnrollments, enrollment.challengeId);
    if (refusal) return refusal;
  }
  const week = records.history.getWeek(tick.date);
  runtime.records.save(getUndoChanges(records.enrollments, { enrollment, tick, week }));
  return undefined;
}
