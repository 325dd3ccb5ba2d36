import { catalog } from '@/catalog/catalog';
import { showToast } from '@/components/ui/Toast';
import { getExclusion } from '@/engines/exercises/exclusion';
import { useRuntime } from '@/hooks/useRuntime';
import { restoreExercises } from '@/stores/exercises/preferenceActions';
import { formatCount } from '@/text/format';
import type { Exercise } from '@/types/catalog';

import { formatCautions } from './exerciseText';

/** Returns a function that brings exercises back and confirms it, naming any caution that remains. */
export function useRestoreExercises(): (exercises: readonly Exercise[]) => void {
  const runtime = useRuntime();
  return (exercises) => {
    restoreExercises(
      runtime,
      exercises.map(({ id }) => id),
    );
    const { preferences } = runtime.records.getState();
    const cautions = exercises.flatMap(
      (exercise) => getExclusion(exercise, { preferences, catalog }).cautions,
    );
    showToast(
      exercises.length === 1
        ? `${exercises[0]?.name} is back`
        : `${formatCount(exercises.length, 'exercise')} are back`,
      cautions.length > 0
        ? `Your workouts still go easy on your ${formatCautions(cautions).toLowerCase()}.`
        : undefined,
    );
  };
}
