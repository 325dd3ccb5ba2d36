import { catalog } from '@/catalog/catalog';
import { acceptOffer, dismissOffer, type DifficultyOffer } from '@/engines/plan/difficultyOffers';
import { applyEasierRestart, shouldWelcomeBack } from '@/engines/plan/welcomeBack';
import { requirePlan } from '@/stores/plan/planSelectors';
import type { Runtime } from '@/stores/runtime';
import type { CalendarDate } from '@/types/calendar';
import type { Records } from '@/types/records';

export function isWelcomeBackDue(records: Records, today: CalendarDate): boolean {
  return shouldWelcomeBack({
    today,
    planStartDate: requirePlan(records).plan.startDate,
    lastWorkoutDate: records.summary.lastCompletedWorkoutDate,
    answeredDate: records.progression.welcomeBackAnsweredDate,
  });
}

/** Accepts or declines the easier restart, at most once per break. */
export function answerWelcomeBack(runtime: Runtime, isAccepted: boolean): void {
  const records = runtime.records.getState();
  const today = runtime.services.clock.getToday();
  if (!isWelcomeBackDue(records, today)) return;
  const progression = isAccepted
    ? applyEasierRestart(records.progression, catalog)
    : records.progression;
  runtime.records.save({ progression: { ...progression, welcomeBackAnsweredDate: today } });
}

/** Keeps the rotation: an accepted exercise takes the other's slots when a workout is built. */
export function answerOffer(runtime: Runtime, offer: DifficultyOffer, isAccepted: boolean): void {
  const records = runtime.records.getState();
  runtime.records.save(
    isAccepted
      ? acceptOffer(offer, records)
      : { progression: dismissOffer(records.progression, offer) },
  );
}
