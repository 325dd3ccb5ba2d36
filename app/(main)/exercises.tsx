import type { ReactElement } from 'react';

import { LibraryScreen } from '@/components/exercises/LibraryScreen';

export default function ExercisesRoute(): ReactElement {
  return <LibraryScreen />;
}
