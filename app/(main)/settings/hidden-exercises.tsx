import type { ReactElement } from 'react';

import { HiddenExercisesScreen } from '@/components/exercises/HiddenExercisesScreen';

export default function HiddenExercisesRoute(): ReactElement {
  return <HiddenExercisesScreen />;
}
