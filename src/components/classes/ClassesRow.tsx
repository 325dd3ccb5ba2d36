import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PictureRow } from '@/components/ui/PictureRow';

export function ClassesRow(): ReactElement {
  return (
    <PictureRow
      exerciseId="mermaid"
      pictureWidth={72}
      title="Classes"
      description="Pick one for now, 5 to 30 min"
      onPress={() => router.navigate('/classes')}
    />
  );
}
