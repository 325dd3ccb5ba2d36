import type { Area, Exercise } from '@/types/catalog';

export function isMain(exercise: Exercise): boolean {
  return exercise.role === 'main';
}

/** Returns true for a warm-up or a cool-down. */
export function isMobility(exercise: Exercise): boolean {
  return exercise.role !== 'main';
}

/** Returns true for a main exercise that rounds the spine. A stretch does so without load. */
export function isLoadedFlexion(exercise: Exercise): boolean {
  return exercise.role === 'main' && exercise.spine === 'flexion';
}

export function isExtension(exercise: Exercise): boolean {
  return exercise.spine === 'extension';
}

export function hasAnyArea(exercise: Exercise, areas: readonly Area[]): boolean {
  return exercise.areas.some((area) => areas.includes(area));
}

export function listUncoveredAreas(exercises: readonly Exercise[], areas: readonly Area[]): Area[] {
  return areas.filter((area) => !exercises.some((exercise) => exercise.areas.includes(area)));
}

/** An exercise lists the area that it works most first. */
export function hasFirstArea({ areas: [firstArea] }: Exercise, areas: readonly Area[]): boolean {
  return firstArea !== undefined && areas.includes(firstArea);
}
