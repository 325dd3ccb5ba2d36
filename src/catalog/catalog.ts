import type { Challenge, Exercise } from '@/types/catalog';
import type { Catalog } from '@/types/catalogInterface';

import challengesJson from './challenges.json';
import { coachCatalog } from './coachCatalog';
import exercisesJson from './exercises.json';

function getEntry<Entry>(entriesById: Map<string, Entry>, id: string): Entry {
  const entry = entriesById.get(id);
  if (entry === undefined) {
    throw new Error(`id must be in the catalog, received "${id}"`);
  }
  return entry;
}

function groupSteps(exercises: readonly Exercise[]): Map<string | undefined, Exercise[]> {
  const stepsByProgressionId = new Map<string, Exercise[]>();
  for (const exercise of exercises) {
    const { progressionId, stepIndex = 0 } = exercise;
    if (progressionId === undefined) continue;
    const steps = stepsByProgressionId.get(progressionId) ?? [];
    steps[stepIndex] = exercise;
    stepsByProgressionId.set(progressionId, steps);
  }
  return stepsByProgressionId;
}

export function createCatalog(exercises: Exercise[], challenges: Challenge[]): Catalog {
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const stepsByProgressionId = groupSteps(exercises);
  const challengesById = new Map(challenges.map((challenge) => [challenge.id, challenge]));
  return {
    exercises,
    challenges,
    coach: coachCatalog,
    findExercise: (exerciseId) => exercisesById.get(exerciseId),
    getExercise: (exerciseId) => getEntry(exercisesById, exerciseId),
    listSteps: (exercise) => stepsByProgressionId.get(exercise.progressionId) ?? [],
    findChallenge: (challengeId) => challengesById.get(challengeId),
    getChallenge: (challengeId) => getEntry(challengesById, challengeId),
  };
}

// JSON imports widen string literals; the catalog's tests validate both files against the types.
export const catalog: Catalog = createCatalog(
  exercisesJson as Exercise[],
  challengesJson as Challenge[],
);
