import { mergeWeeks } from '@/engines/backup/mergeWeeks';
import { getWeekStart } from '@/engines/calendar/dates';
import { summarizeWeeks } from '@/engines/progress/historySummary';
import { createEmptyWeek } from '@/engines/progress/historyWeek';
import { putWeeklyTarget } from '@/engines/progress/weekStreak';
import { createWorkout } from '@/engines/workout/lifeCycle';

import { TEN_EXERCISES } from './playerFixtures';

export const EXERCISE_IDS = TEN_EXERCISES.map((item) => item.exerciseId);

/** Returns a plan workout of ten exercises that started on `date`, with nothing played. */
export function createTestWorkout(date, overrides = {}) {
  const source = { kind: 'plan' as const, planId: 'plan', areas: ['belly' as const] };
  const start = { id: date, date, pace: 'normal' as const, startedAt: `${date}T09:00:00.000Z` };
  return { ...createWorkout({ source, exercises: TEN_EXERCISES }, start), ...overrides };
}

/** Returns the history and summary of `workouts`, each week with its target under `plan`. */
export function createHistoryRecords(workouts, plan?) {
  const weeks = mergeWeeks([{ weekStart: '', workouts, ticks: [] }]).map((week) =>
    putWeeklyTarget(week, plan),
  );
  const history = {
    getWeek: jest.fn(
      (date) =>
        weeks.find(({ weekStart }) => weekStart === getWeekStart(date)) ??
        createEmptyWeek(getWeekStart(date)),
    ),
    listWeekStarts: () => weeks.map((week) => week.weekStart),
  };
  return { history, summary: summarizeWeeks(weeks) };
}
