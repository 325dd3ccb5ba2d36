import { catalog } from '@/catalog/catalog';
import type { HistorySummary, HistoryWeek } from '@/types/history';
import type { ExercisePreferences, Plan } from '@/types/plan';
import type { RecordChanges } from '@/types/records';
import type { Workout } from '@/types/workout';

function isKnownId(exerciseId: string | undefined): boolean {
  return exerciseId !== undefined && catalog.findExercise(exerciseId) !== undefined;
}

function keepKnownId(exerciseId: string | undefined): string | undefined {
  return isKnownId(exerciseId) ? exerciseId : undefined;
}

function filterKeys<Value>(valuesById: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(Object.entries(valuesById).filter(([id]) => isKnownId(id)));
}

function filterReplacements(replacements: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(replacements).filter((ids) => ids.every(isKnownId)));
}

/** Its status, rating and played seconds stay, so the totals do. */
function filterWorkout(workout: Workout): Workout {
  const { source } = workout;
  if (workout.exercises.every((item) => isKnownId(item.exerciseId))) return workout;
  const exercises = workout.exercises.filter((item) => isKnownId(item.exerciseId));
  return {
    ...workout,
    source:
      source.kind === 'plan'
        ? { ...source, newExerciseId: keepKnownId(source.newExerciseId) }
        : source,
    status: exercises.length === 0 && workout.status === 'inProgress' ? 'skipped' : workout.status,
    exercises,
    finishedExerciseIds: workout.finishedExerciseIds.filter(isKnownId),
    skippedExerciseIds: workout.skippedExerciseIds.filter(isKnownId),
    partialSets: filterKeys(workout.partialSets),
  };
}

export function filterWeek(week: HistoryWeek): HistoryWeek {
  return { ...week, workouts: week.workouts.map(filterWorkout) };
}

/** The next workout's exercises stay: the records store builds one that has an unknown id again. */
function filterPlan({ nextWorkout, previousWorkout, ...plan }: Plan): Plan {
  const { coverExerciseId, exercises, newExerciseId, swappedIn } = nextWorkout;
  return {
    ...plan,
    targetExerciseId: keepKnownId(plan.targetExerciseId),
    learnedExerciseIds: plan.learnedExerciseIds.filter(isKnownId),
    previousWorkout: isKnownId(previousWorkout?.coverExerciseId) ? previousWorkout : undefined,
    nextWorkout: {
      ...nextWorkout,
      coverExerciseId: keepKnownId(coverExerciseId) ?? exercises[0]?.exerciseId ?? coverExerciseId,
      newExerciseId: keepKnownId(newExerciseId),
      swappedIn: swappedIn.filter((item) => isKnownId(item.exerciseId)),
    },
  };
}

function filterPreferences({ daySwaps, ...preferences }: ExercisePreferences): ExercisePreferences {
  return {
    ...preferences,
    hiddenExerciseIds: preferences.hiddenExerciseIds.filter(isKnownId),
    replacements: filterReplacements(preferences.replacements),
    daySwaps: daySwaps && { ...daySwaps, replacements: filterReplacements(daySwaps.replacements) },
  };
}

function filterSummary(summary: HistorySummary): HistorySummary {
  return { ...summary, exercises: filterKeys(summary.exercises) };
}

/** Returns `records` without the entries whose exercise or challenge the catalog lacks. */
export function removeUnknownIds<Values extends RecordChanges>(records: Values): Values {
  const { plan, preferences, summary, enrollments, checkIns, weeks } = records;
  return {
    ...records,
    ...(plan && { plan: filterPlan(plan) }),
    ...(preferences && { preferences: filterPreferences(preferences) }),
    ...(summary && { summary: filterSummary(summary) }),
    ...(enrollments && {
      enrollments: enrollments.filter(({ challengeId }) => catalog.findChallenge(challengeId)),
    }),
    ...(checkIns && {
      checkIns: {
        ...checkIns,
        results: checkIns.results.filter(({ exerciseId }) => isKnownId(exerciseId)),
      },
    }),
    ...(weeks && { weeks: weeks.map(filterWeek) }),
  };
}
