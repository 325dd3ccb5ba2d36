import { nanoid } from 'nanoid/non-secure';

import {
  createEnrollment,
  getActivationRefusal,
  getDayStatus,
  getUnlockDate,
  type ActivationRefusal,
} from '@/engines/challenges/enrollment';
import { findFinishedEnrollment } from '@/engines/challenges/finishedChallenges';
import { getTickChanges, getUndoChanges } from '@/engines/challenges/tickChanges';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import type { Runtime } from '@/stores/runtime';
import type { ChallengeEnrollment } from '@/types/challenge';

function findActiveEnrollment(
  runtime: Runtime,
  enrollmentId: string,
): ChallengeEnrollment | undefined {
  return runtime.records.getState().activeEnrollments.find(({ id }) => id === enrollmentId);
}

/** Starts the challenge today, or changes nothing and returns the refusal. */
export function joinChallenge(
  runtime: Runtime,
  challengeId: string,
): ActivationRefusal | undefined {
  const { activeEnrollments } = runtime.records.getState();
  const refusal = getActivationRefusal(activeEnrollments, challengeId);
  if (refusal) return refusal;

  const enrollment = createEnrollment(nanoid(), challengeId, runtime.services.clock.getToday());
  runtime.records.save({ activeEnrollments: [...activeEnrollments, enrollment] });
  return undefined;
}

/** The ticks stay in their weeks, so the active days stay. */
export function leaveChallenge(runtime: Runtime, enrollmentId: string): void {
  const { activeEnrollments, history } = runtime.records.getState();
  const enrollment = findActiveEnrollment(runtime, enrollmentId);
  if (!enrollment) return;
  runtime.records.save({
    activeEnrollments: activeEnrollments.filter((other) => other !== enrollment),
    pastEnrollments: [...history.listPastEnrollments(), { ...enrollment, status: 'left' }],
  });
}

/** Ticks an unlocked day by hand, which credits the day's own date. */
export function tickDay(runtime: Runtime, enrollmentId: string, dayNumber: number): void {
  const { activeEnrollments, history, plan } = runtime.records.getState();
  const enrollment = findActiveEnrollment(runtime, enrollmentId);
  if (!enrollment) return;
  if (getDayStatus(enrollment, dayNumber, runtime.services.clock.getToday()) === 'locked') return;

  const date = getUnlockDate(enrollment, dayNumber);
  const week = putWeeklyTarget(history.getWeek(date), plan);
  const request = { enrollmentId, tick: { dayNumber, date }, week };
  runtime.records.save(getTickChanges(request, activeEnrollments, history));
}

/** Removes a tick. Returns the refusal when that would reopen a challenge that cannot be active. */
export function undoTick(
  runtime: Runtime,
  enrollmentId: string,
  dayNumber: number,
): ActivationRefusal | undefined {
  const { activeEnrollments, history } = runtime.records.getState();
  const enrollment =
    findActiveEnrollment(runtime, enrollmentId) ?? findFinishedEnrollment(history, enrollmentId);
  if (!enrollment) return undefined;
  if (enrollment.status === 'completed') {
    const refusal = getActivationRefusal(activeEnrollments, enrollment.challengeId);
    if (refusal) return refusal;
  }
  runtime.records.save(getUndoChanges(enrollment, dayNumber, activeEnrollments, history));
  return undefined;
}
