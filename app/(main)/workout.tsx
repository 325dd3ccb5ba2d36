import type { ReactElement } from 'react';

import { WorkoutOverviewScreen } from '@/components/exercises/WorkoutOverviewScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useWorkoutTarget } from '@/hooks/useWorkoutTarget';

export default function WorkoutRoute(): ReactElement {
  const target = useWorkoutTarget();

  if (!target) return <NotFoundScreen subject="workout" />;
  return (
    <EntitlementGate>
      <WorkoutOverviewScreen target={target} />
    </EntitlementGate>
  );
}
