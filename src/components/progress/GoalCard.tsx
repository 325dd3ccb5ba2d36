import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getGoalProgress } from '@/engines/progress/goalProgress';
import { formatDate } from '@/engines/text/formatDate';
import { GOAL_LABELS } from '@/engines/text/labels';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function GoalCard(): ReactElement {
  const { plan, profile } = usePlanRecords();
  const { elapsedDayCount, dayCount, weekNumber, weekCount } = getGoalProgress(plan, useToday());
  const isReached = elapsedDayCount === dayCount;
  const goalDate = formatDate(plan.estimatedGoalDate, 'dayMonthYear');
  return (
    <Card>
      <SectionHeader
        title={GOAL_LABELS[profile.goal]}
        variant="label"
        detail={isReached ? 'Goal date reached' : `Week ${weekNumber} of ${weekCount}`}
        detailColor="success"
      />
      <ProgressBar label="Days to your goal date" value={elapsedDayCount} max={dayCount} />
      <Text variant="caption" color="textMuted">
        {isReached
          ? `Your goal date was ${goalDate}. Your plan carries on.`
          : `Estimated goal date: ${goalDate}`}
      </Text>
    </Card>
  );
}
