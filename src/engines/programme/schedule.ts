import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekDay,
  listDates,
  WEEK_DAYS,
} from '@/engines/calendar/dates';
import type { CalendarDate, WeekDay } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { PlanAnswers } from '@/types/profile';

type GoalAnswers = Pick<PlanAnswers, 'sessionsPerWeek' | 'level'>;
export type Schedule = Pick<Plan, 'startDate' | 'weekDays'>;

function getBaseWeekCount(sessionsPerWeek: number): number {
  if (sessionsPerWeek >= 4) {
    return 8;
  }
  return sessionsPerWeek === 3 ? 10 : 12;
}

export function getGoalWeekCount({ sessionsPerWeek, level }: GoalAnswers): number {
  return getBaseWeekCount(sessionsPerWeek) - (level === 'returning' ? 1 : 0);
}

export function estimateGoalDate(startDate: CalendarDate, answers: GoalAnswers): CalendarDate {
  return addCalendarDays(startDate, getGoalWeekCount(answers) * DAYS_PER_WEEK);
}

/** Returns evenly spaced week days that include the day of `startDate`, Monday first. */
export function spreadWeekDays(startDate: CalendarDate, sessionsPerWeek: number): WeekDay[] {
  const startWeekDay = getWeekDay(startDate);
  const weekDays = Array.from({ length: sessionsPerWeek }, (_, sessionIndex) => {
    const dayOffset = Math.floor((sessionIndex * DAYS_PER_WEEK) / sessionsPerWeek);
    return (startWeekDay + dayOffset) % DAYS_PER_WEEK;
  });
  return WEEK_DAYS.filter((weekDay) => weekDays.includes(weekDay));
}

/** A plan starts on the day that it is made, so a start after `today` comes from a wrong clock. */
export function getStartedSchedule(
  { startDate, weekDays }: Schedule,
  today: CalendarDate,
): Schedule {
  return { startDate: startDate < today ? startDate : today, weekDays };
}

export function isWorkoutDay(plan: Schedule, date: CalendarDate): boolean {
  return date >= plan.startDate && plan.weekDays.includes(getWeekDay(date));
}

/** Returns the first workout day strictly after `afterDate`. */
export function getNextWorkoutDate(plan: Schedule, afterDate: CalendarDate): CalendarDate {
  const firstDate = afterDate < plan.startDate ? plan.startDate : addCalendarDays(afterDate, 1);
  const workoutDate = listDates(firstDate, DAYS_PER_WEEK).find((date) => isWorkoutDay(plan, date));
  if (workoutDate === undefined) {
    throw new Error(`plan.weekDays must include a day 0-6, received [${plan.weekDays.join()}]`);
  }
  return workoutDate;
}
