import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

// TO BE WRITTEN
export default function Route(): ReactElement {
  return (
    <Screen>
      <Text variant="display">index</Text>
    </Screen>
  );
}
