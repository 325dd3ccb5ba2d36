import type { ReactElement } from 'react';

import { GoalField } from '@/components/fields/GoalField';
import { PlanFormScreen } from '@/components/settings/PlanFormScreen';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export default function GoalSettingsRoute(): ReactElement {
  const { plan } = usePlanRecords();
  const hasReachedGoalDate = useToday() >= plan.estimatedGoalDate;
  return (
    <PlanFormScreen
      title="Goal"
      subtitle={
        hasReachedGoalDate
          ? "You've reached your goal date. Choose a new goal, or carry on with the same one."
          : 'Your goal decides which exercises we favour.'
      }
      actionTitle={hasReachedGoalDate ? 'Set this goal' : undefined}
    >
      <GoalField />
    </PlanFormScreen>
  );
}
