import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PathSteps } from '@/components/programme/PathSteps';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { getProgressionPath } from '@/engines/programme/path';
import { useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import type { Exercise } from '@/types/catalog';

/** The steps that lead to and from `exercise`, with hers marked. A stretch has none. */
export function ProgressionCard({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { steps, stepNumber } = getProgressionPath(exercise, useUser());
  const targetExerciseId = useRecords((records) => records.plan?.targetExerciseId);
  if (steps.length < 2) return null;

  function openStep(exerciseId: string): void {
    if (exerciseId !== exercise.id) router.push(`/exercise/${exerciseId}`);
  }

  return (
    <Card>
      <CardHeading
        title="Progression"
        text={
          stepNumber > 0
            ? `You're on step ${stepNumber} of ${steps.length}.`
            : `${steps.length} steps, easiest first. You haven't begun them yet.`
        }
      />
      <PathSteps steps={steps} targetExerciseId={targetExerciseId} onPress={openStep} />
    </Card>
  );
}
