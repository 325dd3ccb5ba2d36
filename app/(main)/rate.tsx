import { useState, type ReactElement } from 'react';

import { RateScreen } from '@/components/rating/RateScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { useRuntime } from '@/hooks/useRuntime';

export default function RateRoute(): ReactElement {
  const { records } = useRuntime();
  // Read once, so that the screen stays as it is while it closes after the answer.
  const [workout] = useState(() => findWorkoutToRate(records.getState()));
  return workout ? <RateScreen workout={workout} /> : <NotFoundScreen subject="workout" />;
}
