import { countDaysBetween, DAYS_PER_WEEK } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';

interface GoalProgress {
  /** 0 to `dayCount`. */
  elapsedDayCount: number;
  dayCount: number;
  /** 1 to `weekCount`. */
  weekNumber: number;
  weekCount: number;
}

/** Returns how far `today` lies between the plan's start and its estimated goal date. */
export function getGoalProgress(
  { startDate, estimatedGoalDate }: Pick<Plan, 'startDate' | 'estimatedGoalDate'>,
  today: CalendarDate,
): GoalProgress {
  const dayCount = countDaysBetween(startDate, estimatedGoalDate);
  const elapsedDayCount = Math.min(dayCount, Math.max(0, countDaysBetween(startDate, today)));
  const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK);
  const weekNumber = Math.min(weekCount, Math.floor(elapsedDayCount / DAYS_PER_WEEK) + 1);
  return { elapsedDayCount, dayCount, weekNumber, weekCount };
}
