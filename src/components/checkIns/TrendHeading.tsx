import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import type { Trend } from '@/engines/checkIns/results';

/** A card's title, with a badge only for a gain. */
export function TrendHeading({ title, trend }: { title: string; trend: Trend }): ReactElement {
  return (
    <SplitRow>
      <Text variant="label">{title}</Text>
      {trend.kind === 'higher' && (
        <Badge title={`Up ${trend.gainSeconds} sec`} icon="arrow-up" tone="success" />
      )}
    </SplitRow>
  );
}
