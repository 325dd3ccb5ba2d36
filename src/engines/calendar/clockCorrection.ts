import { mergeWeeks } from '@/engines/backup/mergeWeeks';
import { addEmptiedWeeks } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import type { CalendarDate } from '@/types/calendar';
import type { History, HistoryWeek } from '@/types/history';
import type { Plan } from '@/types/plan';
import type { RecordChanges, Records } from '@/types/records';

import { addCalendarDays, countDaysBetween, getWeekStart, toCalendarDate } from './dates';

/** Future dates are moved only when all lie further ahead than this, and this close together. */
const MIN_OFFSET_DAY_COUNT = 7;
const MAX_SPAN_DAY_COUNT = 7;

type DatedRecords = Pick<Records, 'profile' | 'plan' | 'training' | 'enrollments' | 'checkIns'> & {
  history: History;
};
type DateShift = (date: CalendarDate) => CalendarDate;

function listWeeksFrom(history: History, firstDate: CalendarDate): HistoryWeek[] {
  const firstWeekStart = getWeekStart(firstDate);
  return history
    .listWeekStarts()
    .filter((weekStart) => weekStart >= firstWeekStart)
    .map(history.getWeek);
}

/** Returns the days after `today` on which the clock said that the user started something. */
function listFutureDates(
  { plan, enrollments, checkIns, history }: DatedRecords,
  today: CalendarDate,
): CalendarDate[] {
  const workouts = listWeeksFrom(history, today).flatMap((week) => week.workouts);
  return [
    plan?.startDate ?? today,
    ...enrollments.flatMap(({ startDate, finishDate = today }) => [startDate, finishDate]),
    ...[...workouts, ...checkIns.results].map((entry) => entry.date),
  ]
    .filter((date) => date > today)
    .sort();
}

/**
 * Records from the future mean that the clock was ahead, or that it is behind now. Only a short
 * burst of them, far ahead and after the profile was created, points to the first.
 */
function findDateShift(records: DatedRecords, today: CalendarDate): DateShift | undefined {
  const { profile } = records;
  if (!profile || toCalendarDate(new Date(profile.createdAt)) > today) return undefined;
  const dates = listFutureDates(records, today);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return undefined;
  if (countDaysBetween(today, firstDate) <= MIN_OFFSET_DAY_COUNT) return undefined;
  if (countDaysBetween(firstDate, lastDate) > MAX_SPAN_DAY_COUNT) return undefined;

  const dayCount = countDaysBetween(lastDate, today);
  return (date) => (date >= firstDate ? addCalendarDays(date, dayCount) : date);
}

function shiftWeek(week: HistoryWeek, shiftDate: DateShift): HistoryWeek {
  return {
    ...week,
    workouts: week.workouts.map((workout) => {
      const date = shiftDate(workout.date);
      return date === workout.date ? workout : { ...workout, date, isRedated: true };
    }),
    ticks: week.ticks.map((tick) => ({ ...tick, date: shiftDate(tick.date) })),
  };
}

/** `previousWorkout` keeps its date: with today's, today's day swaps would skip the next workout. */
function shiftPlan(plan: Plan, shiftDate: DateShift): Plan {
  const startDate = shiftDate(plan.startDate);
  return {
    ...plan,
    startDate,
    estimatedGoalDate: addCalendarDays(
      plan.estimatedGoalDate,
      countDaysBetween(plan.startDate, startDate),
    ),
  };
}

/** Returns the changes that move what was recorded under a clock set ahead so that it ends today. */
export function getClockCorrection(
  records: DatedRecords,
  today: CalendarDate,
): RecordChanges | undefined {
  const shiftDate = findDateShift(records, today);
  if (!shiftDate) return undefined;

  const plan = records.plan && shiftPlan(records.plan, shiftDate);
  const storedWeeks = listWeeksFrom(records.history, addCalendarDays(today, -MAX_SPAN_DAY_COUNT));
  const weeks = mergeWeeks(storedWeeks.map((week) => shiftWeek(week, shiftDate)));
  return {
    plan,
    training: { ...records.training, welcomeBackAnsweredDate: undefined },
    enrollments: records.enrollments.map((enrollment) => ({
      ...enrollment,
      startDate: shiftDate(enrollment.startDate),
      finishDate: enrollment.finishDate && shiftDate(enrollment.finishDate),
    })),
    checkIns: {
      ...records.checkIns,
      results: records.checkIns.results.map((result) => ({
        ...result,
        date: shiftDate(result.date),
      })),
    },
    weeks: addEmptiedWeeks(
      weeks.map((week) => putWeeklyTarget(week, plan)),
      storedWeeks.map((week) => week.weekStart),
    ),
    lastRating: undefined,
  };
}
