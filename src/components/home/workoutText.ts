import { findResumeExercise } from '@/engines/workout/workout';
import { formatDate } from '@/text/formatDate';
import type { Workout } from '@/types/workout';

/** Returns "Pick up at exercise 4 of 10". */
export function formatResumePosition(workout: Workout): string {
  const { exercises } = workout;
  const resumeExercise = findResumeExercise(workout);
  const position = resumeExercise ? exercises.indexOf(resumeExercise) + 1 : exercises.length;
  return `Pick up at exercise ${position} of ${exercises.length}`;
}

/** Returns "Wednesday, done", or "Day 3, done" for a challenge, since the plan may still be due. */
export function formatDoneTitle({ source, date }: Workout): string {
  if (source.kind === 'class') return 'Class, done';
  const day = source.kind === 'plan' ? formatDate(date, 'weekday') : `Day ${source.dayNumber}`;
  return `${day}, done`;
}
