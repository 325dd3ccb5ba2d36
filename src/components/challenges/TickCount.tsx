import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/theme';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

/** Returns "9 of 28 days", for screen readers. */
export function formatTickCount({ ticks }: ChallengeEnrollment): string {
  return `${ticks.length} of ${CHALLENGE_DAY_COUNT} days`;
}

interface TickCountProps {
  enrollment: ChallengeEnrollment;
  variant: TextVariant;
  totalVariant: TextVariant;
}

/** "9/28", with the count stronger than the total. */
export function TickCount({ enrollment, variant, totalVariant }: TickCountProps): ReactElement {
  return (
    <Text variant={variant}>
      {enrollment.ticks.length}
      <Text variant={totalVariant} color="textMuted">
        /{CHALLENGE_DAY_COUNT}
      </Text>
    </Text>
  );
}

export function TickBar({ enrollment }: { enrollment: ChallengeEnrollment }): ReactElement {
  return (
    <ProgressBar
      label="Days ticked"
      value={enrollment.ticks.length}
      max={CHALLENGE_DAY_COUNT}
      color="success"
    />
  );
}
