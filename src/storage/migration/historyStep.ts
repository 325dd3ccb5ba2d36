import { catalog } from '@/catalog/catalog';
import { mergeEnrollments } from '@/engines/backup/mergeEnrollments';
import { mergeWeeks } from '@/engines/backup/mergeWeeks';
import { getWeekStart } from '@/engines/calendar/dates';
import { getWeeklyTarget } from '@/engines/progress/weekStreak';
import { AREAS, type Area } from '@/types/catalog';
import type { HistoryWeek } from '@/types/history';
import type { RecordChanges } from '@/types/records';
import type { Workout, WorkoutExercise } from '@/types/workout';

import type { Version1Records, Version1Week } from './version1';

// The timing of version 1, which stored no duration and computed it from these.
const REP_SECONDS = 3;
const REST_SECONDS = 20;
const SIDE_SWITCH_SECONDS = 8;

function getVersion1Seconds({ exerciseId, amount, sets }: WorkoutExercise): number {
  const exercise = catalog.findExercise(exerciseId);
  if (!exercise) return 0;
  const sideSeconds = exercise.mode === 'reps' ? amount * REP_SECONDS : amount;
  const switchSeconds = (exercise.sides - 1) * SIDE_SWITCH_SECONDS;
  return sets * (REST_SECONDS + exercise.sides * sideSeconds + switchSeconds);
}

/** A title of version 1 names up to three areas, or is "Full body". */
function parseAreas(title: string): Area[] {
  const areas = AREAS.filter((area) => title.toLowerCase().includes(area));
  return areas.length > 0 ? areas : [...AREAS];
}

export function migrateWorkout({
  title,
  source,
  ...workout
}: Version1Week['workouts'][number]): Workout {
  const finishedExercises = workout.exercises.filter(({ exerciseId }) =>
    workout.finishedExerciseIds.includes(exerciseId),
  );
  return {
    ...workout,
    source: source.kind === 'plan' ? { ...source, areas: parseAreas(title) } : source,
    pace: 'normal',
    skippedExerciseIds: [],
    partialSets: {},
    playedSeconds: finishedExercises.reduce((sum, item) => sum + getVersion1Seconds(item), 0),
    updatedAt: workout.completedAt ?? workout.startedAt,
  };
}

/** Version 1 stored each tick in its week and in its enrollment. Either copy is enough. */
export function migrateHistory(records: Version1Records): RecordChanges {
  const { plan, activeEnrollments = [], pastEnrollments = [] } = records;
  const enrollments = [...pastEnrollments, ...activeEnrollments];
  const tickWeeks = enrollments.flatMap(({ id, challengeId, ticks }) =>
    ticks.map((tick): HistoryWeek => ({
      weekStart: getWeekStart(tick.date),
      workouts: [],
      ticks: [{ ...tick, enrollmentId: id, challengeId }],
    })),
  );
  const weeks = mergeWeeks([
    ...records.weeks.map((week) => ({ ...week, workouts: week.workouts.map(migrateWorkout) })),
    ...tickWeeks,
  ]);
  return {
    weeks: weeks.map((week) =>
      plan ? { ...week, targetDayCount: getWeeklyTarget(week, plan) } : week,
    ),
    enrollments: mergeEnrollments(
      enrollments.map(({ id, challengeId, startDate, status }) => ({
        id,
        challengeId,
        startDate,
        status,
      })),
      weeks,
    ),
  };
}
