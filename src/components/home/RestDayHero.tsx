import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';

import { HeroLayout } from './HeroLayout';
import { NextWorkoutRow } from './NextWorkoutRow';

export function RestDayHero(): ReactElement {
  const draft = usePlanDraft();
  const startWorkout = useStartWorkout();
  return (
    <HeroLayout detail="Rest day" title="Time to recover" pictureExerciseId="childs-pose">
      <NextWorkoutRow />
      <Button title="Train anyway" variant="secondary" onPress={() => startWorkout(draft)} />
    </HeroLayout>
  );
}
