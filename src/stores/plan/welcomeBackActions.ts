import { catalog } from '@/catalog/catalog';
import { findLastActiveDate } from '@/engines/progress/activeDays';
import { applyEasierRestart, shouldWelcomeBack } from '@/engines/training/easierRestart';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';
import type { CalendarDate } from '@/types/calendar';

import { requirePlan } from './planSelectors';

export function isWelcomeBackDue(records: RecordsState, today: CalendarDate): boolean {
  return shouldWelcomeBack({
    today,
    planStartDate: requirePlan(records).plan.startDate,
    lastActiveDate: findLastActiveDate(records.history, today),
    answeredDate: records.training.welcomeBackAnsweredDate,
  });
}

/** Accepts or declines the easier restart, at most once per break. */
export function answerWelcomeBack(runtime: Runtime, isAccepted: boolean): void {
  const records = runtime.records.getState();
  const today = runtime.services.clock.getToday();
  if (!isWelcomeBackDue(records, today)) return;
  const training = isAccepted ? applyEasierRestart(records.training, catalog) : records.training;
  runtime.records.save({ training: { ...training, welcomeBackAnsweredDate: today } });
}
