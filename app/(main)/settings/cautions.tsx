import type { ReactElement } from 'react';

import { CautionPicker } from '@/components/exercises/CautionPicker';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

export default function CautionsRoute(): ReactElement {
  return (
    <Screen header={<TopBar title="Go easy on my…" />}>
      <CautionPicker />
      <Text variant="caption" color="textMuted" align="center">
        Changes are saved as you go. They also apply to the rest of a workout you've started.
      </Text>
    </Screen>
  );
}
