import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

import { ReadyMadeRows } from './ReadyMadeRows';

export function ReadyMadeScreen(): ReactElement {
  return (
    <Screen header={<TopBar title="Ready-made" />}>
      <ReadyMadeRows />
      <Text variant="caption" color="textMuted" align="center">
        Every class counts as an active day.
      </Text>
    </Screen>
  );
}
