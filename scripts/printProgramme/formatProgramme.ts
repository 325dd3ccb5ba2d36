import { catalog } from '@/catalog/catalog';
import { formatShortfall } from '@/components/exercises/exerciseText';
import type { Recap } from '@/engines/programme/recap';
import type { Cue } from '@/engines/script/cue';
import { formatSets } from '@/text/format';
import { formatWorkoutName, PHASE_LABELS } from '@/text/workoutNames';
import type { ExerciseRole } from '@/types/catalog';

import type { PrintOptions } from './options';
import type { PrintedProgramme, PrintedWorkout } from './runProgramme';

const ROLE_LABELS: Record<ExerciseRole, string> = {
  warmUp: 'warm-up',
  main: 'main',
  coolDown: 'cool-down',
};

/** Returns "9:05.0" for 545. */
function formatTime(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

function listWorkoutLines({ position, planned, shortfall, timeline }: PrintedWorkout): string[] {
  const heading = [
    `Workout ${position.completedCount + 1}: ${formatWorkoutName(planned.name)}`,
    `week ${position.weekNumber}, ${PHASE_LABELS[position.phase]}`,
    `${planned.name.effort} effort`,
    formatTime(timeline.durationSeconds).replace(/\.0$/, ''),
  ].join(' · ');
  const rows = planned.exercises.map((item) => {
    const exercise = catalog.getExercise(item.exerciseId);
    const name = exercise.id === planned.newExerciseId ? `${exercise.name} (new)` : exercise.name;
    return `  ${ROLE_LABELS[exercise.role].padEnd(11)}${name.padEnd(34)}${formatSets(exercise, item)}`;
  });
  const note = shortfall && formatShortfall(shortfall);
  return [heading, ...rows, ...(note ? [`  ${note.title}. ${note.text}`] : []), ''];
}

/** A tone has no text. */
function listSpokenCues({ timeline }: PrintedWorkout): Cue[] {
  return timeline.cues.filter((cue) => cue.text !== '');
}

function listScriptLines(workout: PrintedWorkout): string[] {
  return listSpokenCues(workout).map(
    ({ startSeconds, text }) => `${formatTime(startSeconds).padStart(7)}  ${text}`,
  );
}

function formatRecap({ completedCount, learnedExercises, target, isTargetReached }: Recap): string {
  const outcome =
    target && ` Target: ${target.name}, ${isTargetReached ? 'reached' : 'not reached'}.`;
  return `${completedCount} workouts, ${learnedExercises.length} exercises learned.${outcome ?? ''}`;
}

function roundToMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

function formatJson(workouts: readonly PrintedWorkout[]): string {
  return JSON.stringify(
    workouts.map((workout) => ({
      durationSeconds: workout.timeline.durationSeconds,
      exercises: workout.planned.exercises,
      cues: listSpokenCues(workout).map(({ startSeconds, endSeconds, text, exerciseId }) => ({
        startSeconds: roundToMilliseconds(startSeconds),
        endSeconds: roundToMilliseconds(endSeconds),
        text,
        exerciseId,
      })),
    })),
  );
}

/** The JSON has every workout's script, so `scriptNumber` does not apply to it. */
export function formatProgramme(
  { workouts, recap }: PrintedProgramme,
  options: PrintOptions,
): string {
  if (options.isJson) return formatJson(workouts);
  const scripted = options.scriptNumber && workouts[options.scriptNumber - 1];
  const lines = scripted
    ? [...listWorkoutLines(scripted), ...listScriptLines(scripted)]
    : [...workouts.flatMap(listWorkoutLines), formatRecap(recap)];
  return lines.join('\n');
}
