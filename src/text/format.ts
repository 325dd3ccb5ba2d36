import { getWorkoutSeconds, roundToMinutes } from '@/engines/workout/durations';
import { AREAS, type Area, type Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';
import type { Pace, WorkoutExercise } from '@/types/workout';

import { AREA_LABELS } from './labels';

const MAX_NAMED_AREA_COUNT = 3;

/** Returns "1,200" for an integer. `toLocaleString` would set up an Intl formatter at each call. */
export function formatInteger(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 day" or "1,200 days". */
export function formatCount(count: number, singular: string): string {
  return `${formatInteger(count)} ${singular}${count === 1 ? '' : 's'}`;
}

/** Returns "Neck, wrists and knees". */
export function formatList(labels: readonly string[]): string {
  const words = labels.map((label, index) => (index === 0 ? label : label.toLowerCase()));
  const lastWord = words.pop() ?? '';
  return words.length > 0 ? `${words.join(', ')} and ${lastWord}` : lastWord;
}

/** Returns "Glutes and thighs", or "Full body" for more areas than fit a title. */
export function formatAreas(areas: readonly Area[]): string {
  if (areas.length > MAX_NAMED_AREA_COUNT) return 'Full body';
  return formatList(AREAS.filter((area) => areas.includes(area)).map((area) => AREA_LABELS[area]));
}

/** Returns "13 min", and at least "1 min". */
export function formatMinutes(seconds: number): string {
  return `${Math.max(1, roundToMinutes(seconds))} min`;
}

/** Returns "8 reps" or "20 sec". */
function formatQuantity(exercise: Exercise, amount: number): string {
  return exercise.mode === 'reps' ? formatCount(amount, 'rep') : `${amount} sec`;
}

/** Returns "8 reps" or "20 sec each side". */
export function formatAmount(exercise: Exercise, amount: number): string {
  const quantity = formatQuantity(exercise, amount);
  return exercise.sides === 2 ? `${quantity} each side` : quantity;
}

/** Returns "8 reps" for one set, and "3 sets of 8 reps" for more. */
export function formatSets(
  exercise: Exercise,
  { amount, sets }: Pick<WorkoutExercise, 'amount' | 'sets'>,
): string {
  const amountText = formatAmount(exercise, amount);
  return sets === 1 ? amountText : `${sets} sets of ${amountText}`;
}

/** Returns "13 min · 8 exercises". */
export function formatWorkoutSize(
  exercises: readonly WorkoutExercise[],
  catalog: Catalog,
  pace: Pace,
): string {
  const duration = formatMinutes(getWorkoutSeconds(exercises, catalog, pace));
  return `${duration} · ${formatCount(exercises.length, 'exercise')}`;
}
